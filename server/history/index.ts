import { HOUR } from "@companion/core/time";
import type { Services } from "../services";
import { historyObserver } from "./observer";
import { installParkingRoutes } from "./parkingRoutes";
import { eraseUnseen, pruneSamples } from "./retention";
import { installSessionRoutes } from "./sessionRoutes";
import { installTripRoutes } from "./tripRoutes";

export function installHistory(services: Services): void {
  const { db, clock, fleet, links, live } = services;
  fleet.observe(historyObserver(live));
  links.farewells.push(({ vin }, staying) => eraseUnseen(db, vin, staying));
  clock.every(HOUR, () => pruneSamples(db, clock.now()));
  installTripRoutes(services);
  installSessionRoutes(services);
  installParkingRoutes(services);
}
