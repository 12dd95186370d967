import { pageQuerySchema, pageSchema } from "@companion/core/page";
import {
  newParkingSchema,
  parkingPatchSchema,
  parkingSpotSchema,
} from "@companion/core/parking";
import { emptySnapshot } from "@companion/core/snapshot";
import { z } from "zod";
import { visibleSnapshot } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { ParkingBook } from "./parkingBook";
import { recordId } from "./visible";

const SPOTS = "/vehicles/:id/parking";
const SPOT = `${SPOTS}/:spotId`;
const params = z.object({ id: z.string(), spotId: recordId });
const response = { 200: parkingSpotSchema };

export function installParkingRoutes(services: Services): void {
  const { http, db, fleet, links, live, clock } = services;

  async function edit<Result>(
    link: Link,
    task: (book: ParkingBook) => Promise<Result>,
  ): Promise<Result> {
    const result = await db
      .transaction()
      .execute((transaction) => task(new ParkingBook(transaction, link)));
    live.changed(link.userId, `/vehicles/${link.id}/parking`);
    return result;
  }

  http.get(
    SPOTS,
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageSchema(parkingSpotSchema) },
      },
    },
    ({ link, query }) => new ParkingBook(db, link).page(query),
  );

  http.post(
    SPOTS,
    { schema: { body: newParkingSchema, response } },
    async ({ link, body: { lat, lon, ...details } }) => {
      const car = await fleet.read(link.vin);
      const seen = visibleSnapshot(link, car?.snapshot ?? emptySnapshot);
      const place = { lat: lat ?? seen.lat, lon: lon ?? seen.lon };
      return edit(link, (book) =>
        book.add({ ...place, at: clock.now() }, details),
      );
    },
  );

  http.get(SPOT, { schema: { params, response } }, ({ link, params }) =>
    new ParkingBook(db, link).read(params.spotId),
  );

  http.patch(
    SPOT,
    { schema: { params, body: parkingPatchSchema, response } },
    ({ link, params, body }) =>
      edit(link, (book) => book.change(params.spotId, body)),
  );

  http.delete(SPOT, { schema: { params } }, async ({ link, params }, reply) => {
    const isShared = (await links.ofCar(link.vin)).length > 1;
    await edit(link, (book) => book.remove(params.spotId, isShared));
    return reply.status(204).send();
  });
}
