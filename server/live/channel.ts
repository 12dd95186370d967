import { randomUUID } from "node:crypto";
import {
  LIVE_UNAUTHORIZED,
  type LiveRequest,
  liveRequestSchema,
  WATCH_REPEAT_MS,
} from "@companion/core/live";
import { SECOND } from "@companion/core/time";
import type { WebSocket } from "ws";
import { getsNewData } from "../fleet/access";
import type { Link } from "../fleet/link";
import { snapshotViewJson } from "../fleet/snapshotView";
import { hashSecret, type SignIn } from "../http/signIns";
import type { Services } from "../services";
import { Turns } from "../turns";
import { Groups } from "./groups";

interface Client {
  id: string;
  socket: WebSocket;
  signIn?: SignIn;
  watched?: Link;
}

const HELLO_WAIT_MS = 10 * SECOND;
const WATCH_LASTS_MS = 2.5 * WATCH_REPEAT_MS;
const MAX_SOCKETS_PER_USER = 20;
const MAX_MESSAGES_PER_WINDOW = 100;
const MAX_UNSENT_BYTES = 512 * 1024;
const POLICY_VIOLATION = 1008;
const READY = JSON.stringify({ type: "ready" });

function parseRequest(text: string): LiveRequest | undefined {
  try {
    return liveRequestSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** A client that does not read is dropped; it catches up when it reconnects. */
function push({ socket }: Client, json: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(json);
}

/** The WebSocket at `/live`. */
export function installLiveChannel({
  http,
  cluster,
  clock,
  fleet,
  links,
  signIns,
  log,
}: Services): void {
  const byUser = new Groups<Client>();
  const byCar = new Groups<Client>();
  const turns = new Turns();

  function pushSnapshot(
    vin: string,
    clients: Client[],
  ): Promise<void> | undefined {
    if (clients.length === 0) return undefined;
    return turns.take(vin, async () => {
      const car = await fleet.read(vin);
      for (const client of clients) {
        const link =
          client.watched?.vin === vin
            ? await links.byId.get(client.watched.id)
            : undefined;
        if (car && link)
          push(
            client,
            `{"type":"snapshot","snapshot":${snapshotViewJson(link, car.snapshot, clock.now())}}`,
          );
      }
    });
  }

  function setWatched(client: Client, link: Link | undefined): void {
    const { watched, id: watcher } = client;
    client.watched = link;
    if (watched && watched.vin !== link?.vin) {
      byCar.remove(watched.vin, client);
      cluster.publish("watch", { vin: watched.vin, watcher, until: 0 });
    }
    if (!link) return;
    byCar.add(link.vin, client);
    if (getsNewData(link))
      cluster.publish("watch", {
        vin: link.vin,
        watcher,
        until: clock.now() + WATCH_LASTS_MS,
      });
  }

  async function answer(
    client: Client,
    request: LiveRequest | undefined,
  ): Promise<void> {
    const { socket } = client;
    if (!request) return socket.close(POLICY_VIOLATION, "invalid_request");
    const tokenHash =
      client.signIn?.tokenHash ??
      (request.type === "hello" ? hashSecret(request.token) : "");
    const signIn = await signIns.byHash.get(tokenHash);
    if (!signIn) return socket.close(LIVE_UNAUTHORIZED, "unauthorized");
    if (
      !client.signIn &&
      byUser.of(signIn.userId).length >= MAX_SOCKETS_PER_USER
    ) {
      return socket.close(POLICY_VIOLATION, "too_many_connections");
    }
    client.signIn = signIn;
    byUser.add(signIn.userId, client);
    if (request.type === "watch") {
      const found =
        request.vehicleId === null
          ? undefined
          : await links.byId.get(request.vehicleId);
      const link = found?.userId === signIn.userId ? found : undefined;
      setWatched(client, link);
      if (link) await pushSnapshot(link.vin, [client]);
    }
    push(client, READY);
  }

  http.get(
    "/live",
    { websocket: true, config: { open: true }, schema: { hide: true } },
    (socket) => {
      const client: Client = { id: randomUUID(), socket };
      // These two guard a real connection, so they run on real time.
      let silence = setTimeout(() => socket.terminate(), HELLO_WAIT_MS);
      let messages = 0;
      const window = setInterval(() => (messages = 0), WATCH_REPEAT_MS);

      socket.on("message", (data) => {
        if (++messages > MAX_MESSAGES_PER_WINDOW)
          return socket.close(POLICY_VIOLATION, "too_many_requests");
        clearTimeout(silence);
        silence = setTimeout(() => socket.terminate(), 3 * WATCH_REPEAT_MS);
        turns
          .take(client.id, () => answer(client, parseRequest(String(data))))
          .catch((err: unknown) => {
            log.error({ err }, "live request failed");
            socket.terminate();
          });
      });
      socket.on("close", () => {
        clearTimeout(silence);
        clearInterval(window);
        void turns.take(client.id, async () => {
          setWatched(client, undefined);
          if (client.signIn) byUser.remove(client.signIn.userId, client);
        });
      });
    },
  );

  cluster.subscribe("snapshot", ({ vin }) => pushSnapshot(vin, byCar.of(vin)));
  cluster.subscribe("car", ({ vin }) => pushSnapshot(vin, byCar.of(vin)));
  cluster.subscribe("user", ({ userId, message }) => {
    for (const client of byUser.of(userId))
      push(client, JSON.stringify(message));
  });
  cluster.subscribe("signedOut", async ({ userId }) => {
    for (const { signIn, socket } of byUser.of(userId)) {
      if (signIn && !(await signIns.byHash.get(signIn.tokenHash)))
        socket.close(LIVE_UNAUTHORIZED, "unauthorized");
    }
  });
}
