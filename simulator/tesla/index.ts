import type { FastifyInstance } from "fastify";
import { region, type Region } from "../fleet";
import { API_PREFIXES, PROXY_PREFIX, type World } from "../world";
import { addAccountRoutes } from "./accountRoutes";
import { Api } from "./api";
import { addCommandRoutes } from "./commandRoutes";
import { addConsentPages } from "./consent";
import { addTelemetryRoutes } from "./telemetryRoutes";
import { addTokenRoute } from "./tokenRoute";
import { addVehicleRoutes } from "./vehicleRoutes";

export function addTesla(app: FastifyInstance, world: World): void {
  const addHost = (prefix: string, served: Region | null): void => {
    app.register(
      async (host) => {
        const api = new Api(host, world, served);
        addAccountRoutes(api);
        addVehicleRoutes(api);
        addCommandRoutes(api);
        addTelemetryRoutes(api);
      },
      { prefix },
    );
  };
  for (const each of region.options) addHost(API_PREFIXES[each], each);
  addHost(PROXY_PREFIX, null);
  app.get(`${PROXY_PREFIX}/health`, () => "OK");
  addConsentPages(app, world);
  addTokenRoute(app, world);
}
