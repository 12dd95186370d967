import { vehicleLinkSchema, vehiclePatchSchema } from "@companion/core/vehicle";
import { z } from "zod";
import { notFound } from "../http/errors";
import { rethrowAsRefusal } from "../maker/refusal";
import type { Services } from "../services";

export function addVehicleRoutes({ http, vehicles, config }: Services): void {
  const schema = { response: { 200: z.array(vehicleLinkSchema) } };

  // Each refresh is a call to Tesla.
  const rateLimit = { max: Math.ceil(config.RATE_LIMIT_PER_MINUTE / 40) };

  http.get("/vehicles", { schema }, ({ userId }) => vehicles.list(userId));

  http.post(
    "/vehicles/refresh",
    { schema, config: { rateLimit } },
    async ({ userId }) => {
      await vehicles.refresh(userId).catch(rethrowAsRefusal);
      return vehicles.list(userId);
    },
  );

  http.patch(
    "/vehicles/:id",
    {
      schema: {
        body: vehiclePatchSchema,
        response: { 200: vehicleLinkSchema },
      },
    },
    async ({ link, body }) => {
      await vehicles.update(link, body);
      const vehicle = (await vehicles.list(link.userId)).find(
        ({ id }) => id === link.id,
      );
      if (!vehicle) throw notFound("vehicle");
      return vehicle;
    },
  );

  http.delete("/vehicles/:id", async ({ link }, reply) => {
    await vehicles.unlink(link);
    return reply.status(204).send();
  });
}
