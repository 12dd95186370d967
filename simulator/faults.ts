import { z } from "zod";

const callKind = z.enum([
  "token",
  "list",
  "state",
  "data",
  "wake",
  "command",
  "status",
  "telemetry",
  "sites",
  "account",
]);
export type CallKind = z.infer<typeof callKind>;

const fault = z.strictObject({
  effect: z.enum([
    "refuse",
    "ignore",
    "timeout",
    "hang",
    "error",
    "lostReply",
    "unavailable",
    "rateLimit",
    "billing",
    "outage",
    "slow",
    "stale",
    "zeroFilled",
  ]),
  on: z.union([callKind, z.array(callKind)]).optional(),
  vin: z.string().optional(),
  command: z.string().optional(),
  /** How many calls it hits; without it, all of them until it is cleared. */
  times: z.int().positive().optional(),
  /** Whether the call takes effect although its reply says otherwise. */
  acts: z.boolean().optional(),
  status: z.int().min(400).max(599).optional(),
  reason: z.string().optional(),
  seconds: z.number().min(0).optional(),
});
export type Fault = z.infer<typeof fault>;

const API_CALLS = callKind.options.filter((kind) => kind !== "token");
const SUITED_CALLS: Partial<Record<Fault["effect"], CallKind[]>> = {
  refuse: ["command"],
  ignore: ["command"],
  stale: ["data"],
  zeroFilled: ["data"],
  unavailable: ["data", "command", "sites"],
  outage: callKind.options,
};

export class Faults {
  private readonly armed = new Set<Fault>();

  /** Returns a function that clears this fault. */
  add(input: Fault): () => void {
    const parsed = fault.parse(input);
    this.armed.add(parsed);
    return () => void this.armed.delete(parsed);
  }

  clear(vin?: string): void {
    for (const each of this.armed) {
      if (vin === undefined || each.vin === vin) this.armed.delete(each);
    }
  }

  list(): Fault[] {
    return [...this.armed];
  }

  /** The oldest fault that fits this call, counted as used. */
  take(kind: CallKind, name: string, vin?: string): Fault | undefined {
    for (const each of this.armed) {
      const kinds = [each.on ?? SUITED_CALLS[each.effect] ?? API_CALLS].flat();
      const fits =
        kinds.includes(kind) &&
        (each.vin ?? vin) === vin &&
        (each.command ?? name) === name;
      if (!fits) continue;
      if (each.times !== undefined && --each.times === 0)
        this.armed.delete(each);
      return each;
    }
    return undefined;
  }
}
