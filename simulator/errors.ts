/** A request that cannot be met; Fastify answers it with `statusCode`. */
export class RequestError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}
