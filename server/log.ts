import { type DestinationStream, type Logger, destination, pino } from "pino";

const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** Only these members: a database's error also carries the row that it refused. */
function describeError(error: NodeJS.ErrnoException | undefined): object {
  return { message: error?.message, code: error?.code, stack: error?.stack };
}

function standardOutput(): DestinationStream {
  // A full disk under the log must not end the server.
  return destination({ dest: 1, maxLength: MAX_UNWRITTEN_BYTES }).on(
    "error",
    () => {},
  );
}

export function createLog(
  level: string,
  stream: DestinationStream = standardOutput(),
): Logger {
  return pino(
    { level, base: null, serializers: { err: describeError } },
    stream,
  );
}
