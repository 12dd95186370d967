import type { ChargePlace } from "@companion/core/chargeSession";
import { distanceKm, positionOf } from "@companion/core/geo";
import { toIso } from "@companion/core/time";
import type { Database } from "../db/tables";
import { maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import { SAME_PLACE_KM } from "./drive";
import { visibleSessions } from "./visible";

const LATEST_SESSIONS = 500;

/** Where the car has charged, latest first. */
export async function readChargePlaces(
  db: Database,
  link: Link,
): Promise<ChargePlace[]> {
  if (!maySeePosition(link)) return [];
  const sessions = await visibleSessions(db, link)
    .select(["id", "lat", "lon", "type", "startAt"])
    .orderBy("startAt", "desc")
    .limit(LATEST_SESSIONS)
    .execute();
  const places: ChargePlace[] = [];
  for (const session of sessions) {
    const position = positionOf(session);
    if (!position) continue;
    const { id, type, startAt } = session;
    const known = places.find(
      (place) => distanceKm(place, position) <= SAME_PLACE_KM,
    );
    if (known) known.sessions++;
    else
      places.push({
        id,
        ...position,
        type,
        sessions: 1,
        lastAt: toIso(startAt),
      });
  }
  return places;
}
