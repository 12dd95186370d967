import { isDeepStrictEqual } from "node:util";
import type { Link } from "../fleet/link";
import type { ListedCar } from "../tesla/listedCar";
import { modelName } from "../tesla/models";

/** The part of a link that follows Tesla. */
export type LinkFacts = Pick<
  Link,
  | "vin"
  | "makerVehicleId"
  | "displayName"
  | "accessType"
  | "hidePrivate"
  | "scopes"
  | "cutOff"
>;

export interface AccountFacts {
  relinkRequired: boolean;
  scopes: string[];
  unlinkedVins: string[];
  /** Absent when only the grant has changed. */
  listed?: ListedCar[];
}

export interface LinkPlan {
  added: LinkFacts[];
  changed: Link[];
}

function cutOffOf(
  before: Link["cutOff"],
  { relinkRequired, listed }: AccountFacts,
  car: ListedCar | undefined,
): Link["cutOff"] {
  if (listed ? !car : before === "access") return "access";
  if (relinkRequired) return "relink";
  // New tokens alone restore nothing: they may be those of another Tesla account.
  return car ? null : before;
}

function listedFacts(
  car: ListedCar,
  knownName: string,
): Omit<LinkFacts, "scopes" | "cutOff"> {
  const { vin, makerVehicleId, accessType, hidePrivate } = car;
  return {
    vin,
    makerVehicleId,
    accessType,
    hidePrivate,
    displayName: car.displayName ?? knownName,
  };
}

/** What must be written so that a user's links agree with their Tesla account. */
export function planLinks(links: Link[], account: AccountFacts): LinkPlan {
  const { scopes, listed = [], unlinkedVins } = account;
  const changed = links.flatMap((link) => {
    const car = listed.find(({ vin }) => vin === link.vin);
    const cutOff = cutOffOf(link.cutOff, account, car);
    const after = {
      ...link,
      ...(car && listedFacts(car, link.displayName)),
      // A grant says nothing about a car that it does not cover.
      scopes: cutOff === null ? scopes : link.scopes,
      cutOff,
    };
    return isDeepStrictEqual(after, link) ? [] : after;
  });
  const known = new Set([...unlinkedVins, ...links.map(({ vin }) => vin)]);
  const added = listed
    .filter(({ vin }) => !known.has(vin))
    .map((car) => ({
      ...listedFacts(car, modelName(car.vin, {})),
      scopes,
      cutOff: cutOffOf(null, account, car),
    }));
  return { added, changed };
}
