import type { CommandLog } from "@companion/core/command";
import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams, ParamSpec } from "@companion/core/commandParams";
import { toIso } from "@companion/core/time";
import type { Link } from "../fleet/link";
import { errorWords } from "./ending";
import type { CommandRow } from "./tables";

export function paramsWithout(
  command: CommandName,
  params: CommandParams,
  unwanted: (spec: ParamSpec) => unknown,
): CommandParams {
  const specs = catalogue[command].params;
  return Object.fromEntries(
    Object.entries(params).filter(
      ([name]) => specs[name] && !unwanted(specs[name]),
    ),
  );
}

function errorOf({ errorCode, refusal, carValue }: CommandRow): string | null {
  if (errorCode === null) return null;
  const detail =
    carValue ?? (refusal === "other" ? null : refusal?.replaceAll("_", " "));
  return detail === null || detail === undefined
    ? errorWords[errorCode]
    : `${errorWords[errorCode]}: ${detail}`;
}

/** A row as one of the car's drivers sees it. Another's places and automation names stay theirs. */
export function commandLogOf(
  row: CommandRow,
  viewer: Pick<Link, "id">,
): CommandLog {
  const mine = row.linkId === viewer.id;
  return {
    id: row.id,
    vehicleId: viewer.id,
    command: row.command,
    params: paramsWithout(
      row.command,
      JSON.parse(row.params),
      ({ place }) => place && !mine,
    ),
    source: row.source,
    sourceName: mine ? row.sourceName : null,
    mine,
    status: row.status,
    phase: row.phase,
    error: errorOf(row),
    errorCode: row.errorCode,
    refusal: row.refusal,
    carValue: row.carValue,
    alreadySo: row.alreadySo === 1,
    climateStarted: row.climateStarted === 1,
    woke: row.woke === 1,
    at: toIso(row.at),
    finishedAt: row.finishedAt === null ? null : toIso(row.finishedAt),
  };
}
