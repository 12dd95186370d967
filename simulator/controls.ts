import { mintIdentityToken, type Identity } from "./apple/identity";
import type { Car } from "./car/car";
import type { Fault } from "./faults";
import type { AccountSpec, CarSpec, Sharing } from "./fleet";
import { consent, type Choice, type Consent } from "./tesla/consent";
import { ALL_SCOPES, type TokenReply } from "./tesla/tokens";
import { World } from "./world";

/** What tests and the control API can do to the simulated world. */
export class Controls extends World {
  car(vin: string): Car {
    return this.fleet.car(vin);
  }

  addAccount(spec?: AccountSpec): { id: string; vins: string[] } {
    return this.fleet.addAccount(spec);
  }

  addCar(spec?: CarSpec): Car {
    return this.fleet.addCar(spec);
  }

  share(vin: string, accountId: string, terms?: Sharing): void {
    this.fleet.share(vin, accountId, terms);
  }

  unshare(vin: string, accountId: string): void {
    this.fleet.unshare(vin, accountId);
  }

  appleToken(identity?: Identity): Promise<string> {
    return mintIdentityToken(this.clock, identity);
  }

  consent(authorizeUrl: string, choice?: Choice): Consent {
    return consent(this, authorizeUrl, choice);
  }

  issueTokens(accountId: string, scopes = ALL_SCOPES): Promise<TokenReply> {
    return this.tokens.issue(this.fleet.account(accountId), scopes);
  }

  revoke(accountId: string): void {
    this.tokens.revoke(this.fleet.account(accountId));
  }

  expireAccessTokens(accountId: string): void {
    this.tokens.expireAccessTokens(this.fleet.account(accountId));
  }

  setScopes(accountId: string, scopes: string[]): void {
    this.tokens.setScopes(this.fleet.account(accountId), scopes);
  }

  refreshCount(accountId: string): number {
    return this.tokens.refreshCounts.get(accountId) ?? 0;
  }

  /** Returns a function that clears the fault. */
  fault(fault: Fault): () => void {
    return this.faults.add(fault);
  }

  clearFaults(vin?: string): void {
    this.faults.clear(vin);
  }

  /** As at Tesla, this also deletes every telemetry configuration for good. */
  exceedBillingLimit(): void {
    this.overBillingLimit = true;
    for (const car of this.fleet.cars.values()) car.deleteTelemetryConfig();
  }

  restoreBilling(): void {
    this.overBillingLimit = false;
  }
}
