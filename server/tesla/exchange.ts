import type { Clock } from "../clock";
import type { Incoming, Outgoing, Send } from "../send";
import { TeslaError } from "./errors";
import { blockOf } from "./wire";

export interface Reply {
  status: number;
  headers: Incoming["headers"];
  /** Parsed JSON, or the text where it is not JSON. */
  body: unknown;
}

/** Failures that come before the first byte of the request has left. */
const NEVER_CONNECTED =
  /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$|CERT|^UNABLE_TO_/;

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function networkError(error: unknown): TeslaError {
  const code = String(blockOf(error).code ?? "no reply");
  return new TeslaError("unreachable", `Tesla cannot be reached (${code})`, {
    mayHaveActed: !NEVER_CONNECTED.test(code),
  });
}

/** One request and its reply, whatever the status. */
export async function exchange(
  { send, clock }: { send: Send; clock: Clock },
  {
    timeoutMs,
    signal: cancelled,
    ...outgoing
  }: Outgoing & { timeoutMs: number },
): Promise<Reply> {
  if (cancelled?.aborted) {
    throw new TeslaError("timeout", "The time ran out before sending");
  }
  const deadline = new AbortController();
  const cancelTimer = clock.after(timeoutMs, () => deadline.abort());
  const signal = cancelled
    ? AbortSignal.any([cancelled, deadline.signal])
    : deadline.signal;
  try {
    const { status, headers, text } = await send({ ...outgoing, signal });
    return { status, headers, body: parse(text) };
  } catch (error) {
    if (!signal.aborted) throw networkError(error);
    throw new TeslaError("timeout", "Tesla did not answer in time", {
      mayHaveActed: true,
    });
  } finally {
    cancelTimer();
  }
}
