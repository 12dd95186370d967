import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import { showsEffect } from "@companion/core/commandEffect";
import type {
  CommandParams,
  ParamSpec,
  ParamValue,
} from "@companion/core/commandParams";
import { emptySnapshot, type Snapshot } from "@companion/core/snapshot";

export function askedParams(command: CommandName): [string, ParamSpec][] {
  return Object.entries(catalogue[command].params).filter(
    ([, spec]) => !spec.optional,
  );
}

function valuesOf(spec: ParamSpec): ParamValue[] {
  if (spec.kind === "switch") return [false, true];
  if (spec.kind === "choice") return Object.values(spec.options);
  if (spec.kind !== "number") return [""];
  const { min, max, step = 1 } = spec;
  return Array.from(
    { length: (max - min) / step + 1 },
    (_, index) => min + index * step,
  );
}

/** The parameters that would leave the car as it is; `null` where the snapshot does not tell. */
export function presentParams(
  command: CommandName,
  snapshot: Snapshot,
): CommandParams | null {
  const { shows, once } = catalogue[command];
  if (!shows || once) return null;
  const candidates = askedParams(command).reduce<CommandParams[]>(
    (partial, [param, spec]) =>
      partial.flatMap((params) =>
        valuesOf(spec).map((value) => ({ ...params, [param]: value })),
      ),
    [{}],
  );
  return (
    candidates.find((params) =>
      showsEffect(shows(params, snapshot) ?? {}, snapshot),
    ) ?? null
  );
}

function neutralValue(
  param: string,
  spec: ParamSpec,
  snapshot: Snapshot,
): ParamValue {
  if (param === "lat" || param === "lon") return snapshot[param] ?? "";
  if (spec.kind === "switch") return param !== "fan_only";
  if (spec.kind === "choice") return Object.values(spec.options)[0]!;
  if (spec.kind !== "number") return "";
  const { min, max, step = 1, unit } = spec;
  return unit === "s" ? min : min + Math.round((max - min) / 2 / step) * step;
}

/** What a command's form starts with. */
export function defaultParams(
  command: CommandName,
  snapshot: Snapshot = emptySnapshot,
): CommandParams {
  return (
    presentParams(command, snapshot) ??
    Object.fromEntries(
      askedParams(command).map(([param, spec]) => [
        param,
        neutralValue(param, spec, snapshot),
      ]),
    )
  );
}
