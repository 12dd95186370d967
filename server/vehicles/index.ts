import { isDeepStrictEqual } from "node:util";
import type { Equipment } from "@companion/core/vehicle";
import { getsNewData } from "../fleet/access";
import type { Car } from "../fleet/observer";
import type { Services } from "../services";
import { startRechecks } from "./recheck";
import { reconcileLinks } from "./reconcile";
import { addVehicleRoutes } from "./routes";
import { Vehicles } from "./vehicles";

declare module "../services" {
  interface Services {
    vehicles: Vehicles;
  }
}

/** The vehicle list also shows what the car itself reports: its equipment and its highest current. */
function announceCarNews({ fleet, live }: Services): void {
  const announced = new WeakMap<Readonly<Car>, Equipment>();
  function announce(car: Readonly<Car>): void {
    for (const { userId } of car.links.filter(getsNewData))
      live.changed(userId, "/vehicles");
  }
  fleet.on("adopted", (car) => announced.set(car, car.equipment));
  fleet.on("refreshed", (car) => {
    if (!isDeepStrictEqual(announced.get(car), car.equipment)) announce(car);
    announced.set(car, car.equipment);
  });
  fleet.on("reported", ({ car, before, after }) => {
    if (before.maxCurrentA !== after.maxCurrentA) announce(car);
  });
}

export function installVehicles(services: Services): void {
  services.vehicles = new Vehicles(services);
  services.grants.onChange = (userId) => reconcileLinks(services, userId);
  addVehicleRoutes(services);
  announceCarNews(services);
  startRechecks(services);
}
