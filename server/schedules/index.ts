import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { ScheduleBook } from "./book";
import { Courier } from "./courier";
import { DueLimits } from "./dueLimits";
import { installScheduleRoutes } from "./routes";

export function installSchedules(services: Services): void {
  const courier = new Courier(services);
  const bookOf = (link: Link): ScheduleBook =>
    new ScheduleBook(services, courier, link);
  installScheduleRoutes(services, bookOf);
  services.fleet.observe(new DueLimits(services));
  services.links.farewells.push((link) => bookOf(link).removeAll());
}
