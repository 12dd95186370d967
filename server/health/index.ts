import { healthSchema } from "@companion/core/health";
import type { Services } from "../services";
import { HealthReader } from "./estimate";

export function installHealth(services: Services): void {
  services.http.get(
    "/vehicles/:id/health",
    { schema: { response: { 200: healthSchema } } },
    async ({ link }) => (await HealthReader.of(services, link)).withTrend(),
  );
}
