import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { VINS } from ".";
import { sharedFile } from "../testing/shared";
import { rig } from "./testing/rig";

const REAL = [
  "model3_stopped_route_set",
  "model3_2019_supercharging",
  "model3_complete_no_location",
  "models_2013_parked_nulls",
  "models_2016_ac_1phase",
  "modelx_zero_filled",
];

/** "block.key type" for each value of a reply. */
function shapes(reply) {
  return Object.entries(reply).flatMap(([block, content]) =>
    content?.constructor === Object
      ? Object.entries(content)
          .filter(([, value]) => value !== null)
          .map(([key, value]) => `${block}.${key} ${typeof value}`)
      : [`${block} ${typeof content}`],
  );
}

test("every key of vehicle_data occurs, with the same type, in a real reply", async () => {
  const real = new Set(
    REAL.flatMap((name) =>
      shapes(
        JSON.parse(
          readFileSync(
            sharedFile(`payloads/vehicle_data_${name}.json`),
            "utf8",
          ),
        ).response,
      ),
    ),
  );
  const { sim, car, read } = await rig();
  car.drive();
  sim.car(VINS.modelS).plugIn();
  const replies = await Promise.all(
    Object.values(VINS).map((vin) => read(vin)),
  );
  const unseen = new Set(
    replies
      .flatMap(({ response }) => shapes(response))
      .filter((shape) => !real.has(shape)),
  );
  // Documented, but none of the real replies was taken on the move.
  expect([...unseen].sort()).toEqual([
    "drive_state.active_route_energy_at_arrival number",
    "drive_state.shift_state string",
  ]);
});
