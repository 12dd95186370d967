import type { Position } from "@companion/core/geo";
import type { Route } from "@companion/core/station";
import polyline from "@mapbox/polyline";
import { z } from "zod";
import type { Services } from "../services";

/** Unbounded, OSRM would move a point outside its map to the nearest road that it has, however far. */
const SNAP_METRES = 1000;
const TIMEOUT_MS = 5000;

const replySchema = z.object({
  routes: z
    .array(
      z.object({
        geometry: z.string().min(1),
        distance: z.number(),
        duration: z.number(),
      }),
    )
    .default([]),
});

/** Null where there is no routing server, no road, or no answer. */
export async function roadRoute(
  { clock, config, log, send }: Services,
  from: Position,
  to: Position,
): Promise<Route | null> {
  if (!config.ROUTING_URL) return null;
  const ends = [from, to]
    .map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)}`)
    .join(";");
  const abort = new AbortController();
  const cancel = clock.after(TIMEOUT_MS, () => abort.abort());
  try {
    const { text } = await send({
      method: "GET",
      url: `${config.ROUTING_URL}/route/v1/driving/${ends}?radiuses=${SNAP_METRES};${SNAP_METRES}&overview=full&geometries=polyline6`,
      signal: abort.signal,
    });
    const [route] = replySchema.parse(JSON.parse(text)).routes;
    if (!route) return null;
    return {
      kind: "road",
      path: polyline.decode(route.geometry, 6),
      distanceKm: route.distance / 1000,
      minutes: route.duration / 60,
    };
  } catch {
    // The error itself may repeat the positions.
    log.warn("ROUTING_URL gave no usable answer");
    return null;
  } finally {
    cancel();
  }
}
