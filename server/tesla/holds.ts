import type { Clock } from "../clock";
import { TeslaError } from "./errors";

/** The waits that Tesla has asked for. Calls are refused here until they are over, since a refusal is billed too. */
export class Holds {
  private readonly rateLimits = new Map<string, TeslaError>();
  private billing: TeslaError | undefined;

  constructor(private readonly clock: Clock) {}

  check(bucket: string, byPerson: boolean): void {
    const rateLimit = this.rateLimits.get(bucket);
    const hold = [rateLimit, byPerson ? undefined : this.billing].find(
      (error) => error && error.retryAt! > this.clock.now(),
    );
    if (hold) {
      throw new TeslaError(hold.kind, hold.message, { retryAt: hold.retryAt });
    }
    this.rateLimits.delete(bucket);
  }

  noteFailure(bucket: string, error: TeslaError): void {
    if (error.kind === "rate_limited") this.rateLimits.set(bucket, error);
    if (error.kind === "billing_limit") this.billing = error;
  }

  /** A billed call went through, so the limit has been raised. */
  endBillingPause(): void {
    this.billing = undefined;
  }
}
