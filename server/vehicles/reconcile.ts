import { randomUUID } from "node:crypto";
import { emptySnapshot } from "@companion/core/snapshot";
import { type Tables, toFlag } from "../db/tables";
import { getsNewData } from "../fleet/access";
import { newCarRow } from "../fleet/car";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import type { ListedCar } from "../tesla/listedCar";
import { type LinkFacts, type LinkPlan, planLinks } from "./planLinks";

type LinkRow = Tables["links"];

/** One user's links are written by one task at a time. No call to Tesla belongs inside. */
export function withLinksLocked<Result>(
  { cluster }: Services,
  userId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return cluster.exclusive(`links:${userId}`, task);
}

/** Tells the fleet and the user's open apps that these cars' links have been written. */
export async function announceLinks(
  { fleet, live }: Services,
  userId: string,
  vins: string[],
): Promise<void> {
  await Promise.all(vins.map((vin) => fleet.refresh(vin)));
  live.changed(userId, "/vehicles");
}

/** `null` when there is nothing to write. */
async function plan(
  { db, links }: Services,
  userId: string,
  listed?: ListedCar[],
): Promise<(LinkPlan & { timeZone: string }) | null> {
  const account = await db
    .selectFrom("makerAccounts")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!account) return null;
  const unlinked = await db
    .selectFrom("unlinkedCars")
    .select("vin")
    .where("userId", "=", userId)
    .execute();
  const { added, changed } = planLinks(await links.ofUser(userId), {
    relinkRequired: account.sealedTokens === null,
    scopes: account.scopes.split(" "),
    unlinkedVins: unlinked.map(({ vin }) => vin),
    listed,
  });
  return added.length + changed.length > 0
    ? { added, changed, timeZone: account.timeZone }
    : null;
}

function columnsOf(facts: LinkFacts): Pick<LinkRow, keyof LinkFacts> {
  const { vin, makerVehicleId, displayName, accessType, cutOff } = facts;
  return {
    vin,
    makerVehicleId,
    displayName,
    accessType,
    cutOff,
    scopes: facts.scopes.join(" "),
    hidePrivate: toFlag(facts.hidePrivate),
  };
}

/** A link that stops getting data keeps the snapshot of that moment. */
async function freezeOf(
  { fleet, clock }: Services,
  link: Link,
): Promise<Partial<LinkRow>> {
  if (getsNewData(link)) return { cutOffAt: null, lastSnapshot: null };
  if (link.cutOffAt !== null) return {};
  const snapshot = (await fleet.read(link.vin))?.snapshot ?? emptySnapshot;
  return { cutOffAt: clock.now(), lastSnapshot: JSON.stringify(snapshot) };
}

async function write(
  services: Services,
  userId: string,
  { added, changed, timeZone }: LinkPlan & { timeZone: string },
): Promise<void> {
  const freezes = await Promise.all(
    changed.map((link) => freezeOf(services, link)),
  );
  await services.db.transaction().execute(async (transaction) => {
    for (const facts of added) {
      await transaction
        .insertInto("cars")
        .values(newCarRow(facts.vin))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const own = {
        id: randomUUID(),
        userId,
        timeZone,
        linkedAt: services.clock.now(),
      };
      await transaction
        .insertInto("links")
        .values({ ...own, ...columnsOf(facts) })
        .execute();
    }
    for (const [index, link] of changed.entries()) {
      await transaction
        .updateTable("links")
        .set({ ...columnsOf(link), ...freezes[index] })
        .where("id", "=", link.id)
        .execute();
    }
  });
}

/** Brings a user's links in line with their grant and, if given, with Tesla's list of their cars. */
export async function reconcileLinks(
  services: Services,
  userId: string,
  listed?: ListedCar[],
): Promise<void> {
  // Nearly every recheck finds nothing new, and then takes no lock.
  if (!(await plan(services, userId, listed))) return;
  const written = await withLinksLocked(services, userId, async () => {
    const work = await plan(services, userId, listed);
    if (work) await write(services, userId, work);
    return work ? [...work.added, ...work.changed] : [];
  });
  await announceLinks(
    services,
    userId,
    written.map(({ vin }) => vin),
  );
}
