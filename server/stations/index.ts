import { latSchema, lonSchema } from "@companion/core/geo";
import { connectorTypes, radiusRange } from "@companion/core/station";
import { z } from "zod";
import { queryNumber } from "../http/queryNumber";
import type { Services } from "../services";
import { searchStations } from "./search";
import { teslaSites } from "./teslaSites";

const querystring = z.object({
  lat: queryNumber(latSchema),
  lon: queryNumber(lonSchema),
  radiusKm: queryNumber(
    z.number().min(radiusRange.min).max(radiusRange.max),
  ).default(25),
  connector: z.enum(["", ...connectorTypes]).optional(),
  minKW: z.coerce.number().min(0).max(10_000).default(0),
});

export function installStations(services: Services): void {
  const { db, http } = services;
  const sitesAround = teslaSites(services);
  http.get("/stations", { schema: { querystring } }, async ({ query }) => ({
    items: await searchStations(db, query),
  }));
  http.get("/vehicles/:id/nearby-sites", async ({ link }) => ({
    items: await sitesAround(link),
  }));
}
