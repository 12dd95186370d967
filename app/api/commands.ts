import type { CommandLog } from "@companion/core/command";
import { MINUTE, SECOND } from "@companion/core/time";
import { ApiError } from "./ApiError";
import { api } from "./client";
import { onLiveMessage } from "./liveMessages";

/** The live channel usually tells first; this is for when it is down. */
const POLL_MS = 2 * SECOND;
/** The server ends every command sooner than this. */
const GIVE_UP_MS = 2 * MINUTE;

const LONGEST_TURN_MS = 10 * SECOND;

let lastPost: Promise<unknown> = Promise.resolve();

/** On a slow network an older value could overtake a newer one. A tap that has waited long is dropped, never sent late. */
function inTurn(post: () => Promise<CommandLog>): Promise<CommandLog> {
  const dropAt = Date.now() + LONGEST_TURN_MS;
  const reply = lastPost.then(() => {
    if (Date.now() > dropAt) throw new ApiError("expired", 408);
    return post();
  });
  lastPost = reply.catch(() => {});
  return reply;
}

/**
 * Posts a command once, and follows its row to the end. Throws if the post fails.
 * Gives `null` if the server took the command and then stayed out of reach.
 */
export async function postCommand(
  vehicleId: string,
  request: Pick<CommandLog, "command" | "params">,
  idempotencyKey: string,
  onProgress: (row: CommandLog) => void,
): Promise<CommandLog | null> {
  const car = `/vehicles/${vehicleId}`;
  const headers = { "Idempotency-Key": idempotencyKey };
  // A quick command's end can arrive before the reply that names it.
  const heard = new Map<string, CommandLog>();
  let nudge = (): void => {};
  function hear(row: CommandLog): void {
    const known = heard.get(row.id);
    if (!known || known.status === "pending") heard.set(row.id, row);
    nudge();
  }

  const stopListening = onLiveMessage("command", (message) =>
    hear(message.command),
  );
  let poll: ReturnType<typeof setInterval> | undefined;
  try {
    const accepted = await inTurn(() =>
      request.command === "wake_up"
        ? api.post<CommandLog>(`${car}/wake`, {}, headers)
        : api.post<CommandLog>(`${car}/commands`, request, headers),
    );
    const giveUpAt = Date.now() + GIVE_UP_MS;
    return await new Promise((resolve) => {
      nudge = () => {
        const row = heard.get(accepted.id) ?? accepted;
        if (row.status === "pending") onProgress(row);
        else resolve(row);
      };
      poll = setInterval(() => {
        api.get<CommandLog>(`${car}/commands/${accepted.id}`).then(hear, () => {
          if (Date.now() > giveUpAt) resolve(null);
        });
      }, POLL_MS);
      nudge();
    });
  } finally {
    nudge = () => {};
    clearInterval(poll);
    stopListening();
  }
}
