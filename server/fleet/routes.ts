import { emptySnapshot, snapshotViewSchema } from "@companion/core/snapshot";
import type { FastifyReply } from "fastify";
import type { Services } from "../services";
import type { CarState } from "./car";
import { snapshotViewJson } from "./snapshotView";

export function installSnapshotRoute({ http, fleet, clock }: Services): void {
  http.get(
    "/vehicles/:id/snapshot",
    // Answered from memory, which costs less than counting the request would.
    {
      config: { rateLimit: false },
      schema: { response: { 200: snapshotViewSchema } },
    },
    ({ link }, reply: FastifyReply) => {
      const answer = (car: CarState | undefined): void =>
        void reply
          .type("application/json; charset=utf-8")
          .send(
            snapshotViewJson(link, car?.snapshot ?? emptySnapshot, clock.now()),
          );
      const held = fleet.car(link.vin);
      if (held) answer(held);
      else fleet.read(link.vin).then(answer, (error) => reply.send(error));
    },
  );
}
