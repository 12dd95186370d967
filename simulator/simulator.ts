import type { AddressInfo } from "node:net";
import formbody from "@fastify/formbody";
import Fastify, { type FastifyError, type FastifyInstance } from "fastify";
import { z } from "zod";
import { APPLE_APP_ID, APPLE_WEB_ID } from "./apple/identity";
import {
  APPLE_AUTHORIZE_PATH,
  APPLE_KEYS_PATH,
  addApple,
} from "./apple/routes";
import { addControls } from "./control/routes";
import { Controls } from "./controls";
import { addTesla } from "./tesla";
import { AUTHORIZE_PATH } from "./tesla/consent";
import { NOT_FOUND, failure } from "./tesla/replies";
import { TOKEN_PATH } from "./tesla/tokenRoute";
import { CLIENT } from "./tesla/tokens";
import { PROXY_PREFIX, type SimulatorOptions } from "./world";

interface Address {
  host?: string;
  port?: number;
  /** Where others reach the simulator, if not at its host and port. */
  publicUrl?: string;
}

function buildApp(sim: Controls): FastifyInstance {
  const app = Fastify({ forceCloseConnections: true });
  app.register(formbody);
  // Tesla takes a JSON content type with no body, which Fastify would refuse.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => parseJson(request, text || "{}", done),
  );
  app.setNotFoundHandler((_request, http) =>
    http.code(404).send(NOT_FOUND.body),
  );
  app.setErrorHandler<FastifyError>((error, _request, http) => {
    const { status, body } =
      error instanceof z.ZodError
        ? failure(400, z.prettifyError(error))
        : failure(error.statusCode ?? 500, error.message);
    return http.code(status).send(body);
  });
  addTesla(app, sim);
  addApple(app, sim.clock);
  addControls(app, sim);
  return app;
}

export class Simulator extends Controls {
  private app?: FastifyInstance;

  /** The environment that points a server at this simulator. */
  get serverSettings(): Record<string, string> {
    return {
      TESLA_CLIENT_ID: CLIENT.id,
      TESLA_CLIENT_SECRET: CLIENT.secret,
      TESLA_AUTHORIZE_URL: this.url + AUTHORIZE_PATH,
      TESLA_TOKEN_URL: this.url + TOKEN_PATH,
      TESLA_API_URL: this.apiUrl("eu"),
      TESLA_PROXY_URL: this.url + PROXY_PREFIX,
      APPLE_CLIENT_IDS: `${APPLE_APP_ID},${APPLE_WEB_ID}`,
      APPLE_JWKS_URL: this.url + APPLE_KEYS_PATH,
      APPLE_AUTHORIZE_URL: this.url + APPLE_AUTHORIZE_PATH,
      APPLE_WEB_CLIENT_ID: APPLE_WEB_ID,
    };
  }

  async listen({
    host = "127.0.0.1",
    port = 0,
    publicUrl,
  }: Address = {}): Promise<string> {
    this.app = buildApp(this);
    await this.app.listen({ host, port });
    this.url =
      publicUrl ??
      `http://${host}:${(this.app.server.address() as AddressInfo).port}`;
    return this.url;
  }

  async close(): Promise<void> {
    await this.app?.close();
    for (const car of this.fleet.cars.values()) car.stopTimer();
  }
}

export function createSimulator(options: SimulatorOptions = {}): Simulator {
  return new Simulator(options);
}
