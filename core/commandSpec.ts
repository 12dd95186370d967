import type { CommandParams, ParamSpec, ParamSpecs } from "./commandParams";
import type { Reading, Snapshot } from "./snapshot";
import type { Equipment } from "./vehicle";

export const commandGroups = [
  "access",
  "climate",
  "charging",
  "other",
] as const;
export type CommandGroup = (typeof commandGroups)[number];

/** The folds that keep Controls' rarer commands tidy, each under its group. */
export const commandFolds = {
  moreAccess: "access",
  moreClimate: "climate",
  moreCharging: "charging",
  media: "other",
  restrictions: "other",
  system: "other",
} as const satisfies Record<string, CommandGroup>;
export type CommandFold = keyof typeof commandFolds;

export interface CommandSpec<Params = CommandParams> {
  group: CommandGroup;
  /** Where Controls lists it. Absent if it has a control of its own, there or on another screen. */
  fold?: CommandFold;
  params: ParamSpecs;
  /** The charging scope is enough for it; `vehicle_cmds` covers every command. */
  chargingScope?: true;
  ownerOnly?: true;
  /** Absent from cars that take unsigned commands. */
  signedOnly?: true;
  /** Tesla takes it unsigned on every car. */
  neverSigned?: true;
  /** `null` while Tesla has not said; the car then decides. */
  fitted?(equipment: Equipment, params: Partial<Params>): boolean | null;
  /** Doing it twice differs from doing it once, so it is never sent again. */
  once?: true;
  /** Its effect depends on the state before, so that state has to be fresh. */
  toggles?(params: Params): boolean;
  /** It opens the car, lets it drive or lifts a protection. */
  asksFirst?(params: Params): boolean;
  needsClimate?(params: Params): boolean;
  /** Names the value that it sets. A newer command for that value replaces one that still waits. */
  setting?(params: Params): string;
  /** Tesla reports success for values that the car ignores, so this field is read back first. */
  verifies?: "chargeLimitPct" | "chargeCurrentRequestA";
  /** How the snapshot shows that it worked; `null` where it cannot. */
  shows?(params: Params, before: Snapshot): Reading | null;
}

type ValueOf<Spec extends ParamSpec> = Spec extends { kind: "switch" }
  ? boolean
  : Spec extends { kind: "number" }
    ? number
    : Spec extends { options: Record<string, infer Option> }
      ? Option
      : string;

/** Types an entry's functions by its own parameters. */
export function command<const Specs extends ParamSpecs = Record<never, never>>(
  spec: Omit<
    CommandSpec<{ [Name in keyof Specs]: ValueOf<Specs[Name]> }>,
    "params"
  > & { params?: Specs },
): CommandSpec {
  return { params: {}, ...spec } as CommandSpec;
}
