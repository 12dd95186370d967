import { distanceKm, latSchema, lonSchema } from "@companion/core/geo";
import type { Route } from "@companion/core/station";
import { z } from "zod";
import { queryNumber } from "../http/queryNumber";
import type { Services } from "../services";
import { roadRoute } from "./osrm";

const querystring = z.object({
  fromLat: queryNumber(latSchema),
  fromLon: queryNumber(lonSchema),
  toLat: queryNumber(latSchema),
  toLon: queryNumber(lonSchema),
});

export function installRouting(services: Services): void {
  services.http.get(
    "/route",
    { schema: { querystring } },
    async ({ query }): Promise<Route> => {
      const from = { lat: query.fromLat, lon: query.fromLon };
      const to = { lat: query.toLat, lon: query.toLon };
      return (
        (await roadRoute(services, from, to)) ?? {
          kind: "straight",
          path: [
            [from.lat, from.lon],
            [to.lat, to.lon],
          ],
          distanceKm: distanceKm(from, to),
          minutes: null,
        }
      );
    },
  );
}
