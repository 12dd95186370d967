import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Car } from "../car/car";
import type { Controls } from "../controls";
import { RequestError } from "../errors";
import type { Fault } from "../faults";
import { sendPage } from "../page";
import { CONTROL_PAGE } from "./page";

// Options that are not parsed here are checked by the method that takes them.
type Body = Record<string, unknown>;
type Request = FastifyRequest<{
  Body: Body | undefined;
  Params: { id: string; action: string };
  Querystring: { vin?: string; quietly?: string };
}>;
type Actions<Target> = Record<string, (target: Target, body: Body) => void>;

function field<Value>(
  body: Body,
  key: string,
  schema: z.ZodType<Value>,
): Value {
  return z.object({ [key]: schema }).parse(body)[key] as Value;
}

function perform<Target>(
  actions: Actions<Target>,
  target: Target,
  request: Request,
): void {
  const { action } = request.params;
  if (!Object.hasOwn(actions, action)) {
    throw new RequestError(
      404,
      `The actions are ${Object.keys(actions).join(", ")}`,
    );
  }
  actions[action]?.(target, request.body ?? {});
}

function summary(car: Car): object {
  const { vin, state, listedAs, totals, billing, telemetryConfig } = car;
  return { vin, state, listedAs, totals, billing, telemetryConfig };
}

function details(car: Car): object {
  return {
    ...summary(car),
    calls: car.calls,
    wakes: car.wakes,
    commands: car.commands,
  };
}

export function addControls(app: FastifyInstance, sim: Controls): void {
  const scopes = z.array(z.string());
  const carActions: Actions<Car> = {
    sleep: (car) => car.sleep(),
    wake: (car) => car.wake(),
    drive: (car, body) => car.drive(body),
    setSpeed: (car, body) =>
      car.setSpeed(field(body, "kmh", z.number().min(0))),
    park: (car, body) =>
      car.park({ locked: field(body, "locked", z.boolean().optional()) }),
    plugIn: (car, body) => car.plugIn(body),
    unplug: (car) => car.unplug(),
    startCharging: (car) => car.startCharging(),
    stopCharging: (car) => car.stopCharging(),
    dropOut: (car, body) => car.dropOut(field(body, "ms", z.number().min(0))),
    sentryEvent: (car, body) =>
      car.sentryEvent(
        field(body, "level", z.enum(["aware", "panic"]).optional()),
      ),
    clearLog: (car) => car.clearLog(),
    deleteTelemetryConfig: (car) => car.deleteTelemetryConfig(),
    share: (car, body) =>
      sim.share(car.vin, field(body, "account", z.string()), body),
    unshare: (car, body) =>
      sim.unshare(car.vin, field(body, "account", z.string())),
  };
  const accountActions: Actions<string> = {
    revoke: (id) => sim.revoke(id),
    expire: (id) => sim.expireAccessTokens(id),
    scopes: (id, body) => sim.setScopes(id, field(body, "scopes", scopes)),
  };
  const billingActions: Actions<Controls> = {
    exceed: (target) => target.exceedBillingLimit(),
    restore: (target) => target.restoreBilling(),
  };
  const consentRequest = z.object({
    url: z.url(),
    account: z.string().optional(),
    scopes: scopes.optional(),
    cancel: z.boolean().optional(),
  });

  app.get("/", (_request, http) =>
    sendPage(http, "Simulated cars", CONTROL_PAGE),
  );

  app.post("/control/accounts", (request: Request) =>
    sim.addAccount(request.body),
  );
  app.post("/control/accounts/:id/:action", (request: Request) => {
    perform(accountActions, request.params.id, request);
    return {};
  });
  app.post("/control/consent", (request) => {
    const { url, ...choice } = consentRequest.parse(request.body);
    return sim.consent(url, choice);
  });
  app.post("/control/apple-token", async (request: Request) => ({
    identityToken: await sim.appleToken(request.body),
  }));

  app.get("/control/cars", () => [...sim.fleet.cars.values()].map(summary));
  app.post("/control/cars", (request: Request) =>
    details(sim.addCar(request.body)),
  );
  app.get("/control/cars/:id", (request: Request) =>
    details(sim.car(request.params.id)),
  );
  app.patch("/control/cars/:id", (request: Request) => {
    const car = sim.car(request.params.id);
    car.set(request.body ?? {}, { quietly: request.query.quietly === "true" });
    return summary(car);
  });
  app.post("/control/cars/:id/:action", (request: Request) => {
    const car = sim.car(request.params.id);
    perform(carActions, car, request);
    return summary(car);
  });

  app.get("/control/faults", () => sim.faults.list());
  app.post<{ Body: Fault }>("/control/faults", (request) => {
    sim.fault(request.body);
    return sim.faults.list();
  });
  app.delete("/control/faults", (request: Request) => {
    sim.clearFaults(request.query.vin);
    return sim.faults.list();
  });

  app.get("/control/billing", () => sim.billing);
  app.post("/control/billing/:action", (request: Request) => {
    perform(billingActions, sim, request);
    return sim.billing;
  });
}
