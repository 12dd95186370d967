import { z } from "zod";
import { pageQuerySchema } from "./page";

export const tripSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  distanceKm: z.number(),
  /** Taken from the battery; negative after a long descent. */
  energyKWh: z.number().nullable(),
  whPerKm: z.number().nullable(),
  /** How much of the drive the server saw. The times of an unseen start or end are estimates. */
  seen: z.enum(["all", "part", "none"]),
  /** `[lat, lon]` pairs; `null` without the right to see positions, or when not asked for. */
  path: z.array(z.tuple([z.number(), z.number()])).nullable(),
  /** Indexes of the points in `path` that the car reached by an unknown way. */
  unseenLegs: z.array(z.int()),
});
export type Trip = z.infer<typeof tripSchema>;

export const tripsQuerySchema = pageQuerySchema.extend({
  paths: z.stringbool().default(true),
});

/** Below this, one step of the battery gauge outweighs the drive itself. */
const SHORTEST_RATED_KM = 1;

export function whPerKm(
  energyKWh: number | null,
  distanceKm: number,
): number | null {
  return energyKWh === null || distanceKm < SHORTEST_RATED_KM
    ? null
    : Math.round((energyKWh * 1000) / distanceKm);
}
