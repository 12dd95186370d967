import { errorSchema } from "@companion/core/page";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import websocket from "@fastify/websocket";
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";
import { version } from "../../package.json";
import type { Config } from "../config";
import { notFound, replyWithError } from "./errors";
import { limitInput, MAX_BODY_BYTES, MAX_REQUEST_MS } from "./limits";

export type Http = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export async function createHttp(
  config: Config,
  log: FastifyBaseLogger,
): Promise<Http> {
  const http = Fastify({
    loggerInstance: log,
    // URLs hold positions and OAuth codes.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_REQUEST_MS,
    http: { headersTimeout: MAX_REQUEST_MS, connectionsCheckingInterval: 1000 },
    forceCloseConnections: true,
    trustProxy: (_address, hop) => hop < config.TRUSTED_PROXIES,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  http
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(replyWithError).setNotFoundHandler(() => {
    throw notFound("route");
  });
  limitInput(http);

  await http.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    keyGenerator: (request) => request.userId || request.ip,
  });
  await http.register(websocket, {
    options: { maxPayload: 1024 },
    // A polite close waits 30 s for a client that has stopped reading.
    async preClose() {
      for (const client of http.websocketServer.clients) client.terminate();
    },
  });
  await http.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tesla Owner Companion", version },
      components: {
        securitySchemes: { signIn: { type: "http", scheme: "bearer" } },
      },
    },
    transform({ schema = {}, ...rest }) {
      const response = { ...(schema.response as object), "4xx": errorSchema };
      const security = rest.route.config?.open ? [] : [{ signIn: [] }];
      return jsonSchemaTransform({
        ...rest,
        schema: { ...schema, response, security },
      });
    },
  });
  return http;
}
