import type { LiveMessage } from "@companion/core/live";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { api } from "./client";
import { LiveChannel } from "./LiveChannel";
import { emitLiveMessage, emitResync } from "./liveMessages";
import { snapshotKey } from "./queries";
import { invalidatePath, queryClient } from "./queryClient";
import { noteAnswer, noteDoubt, useReach } from "./reach";
import { useSession } from "./session";

function receive(message: LiveMessage): void {
  if (message.type === "snapshot") {
    const queryKey = snapshotKey(message.snapshot.vehicleId);
    // A read that is still under way would bring older values.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, message.snapshot);
  }
  if (message.type === "changed") void invalidatePath(message.path);
  emitLiveMessage(message);
}

function resync(): void {
  void queryClient.invalidateQueries();
  emitResync();
}

/**
 * A plain call tells a lost server from a lost socket, and finds a revoked token. Where a proxy
 * blocks WebSockets, it also keeps the screen current at the pace of the retries.
 */
function probe(): void {
  if (focusManager.isFocused()) api.get("/me").then(resync, () => undefined);
}

/** Keeps the query cache in step with the server until the returned function is called. */
export function followServer(serverUrl: string, token: string): () => void {
  const channel = new LiveChannel({
    serverUrl,
    token,
    watched: () =>
      focusManager.isFocused() ? useSession.getState().activeVehicleId : null,
    onConnect: () => {
      noteAnswer();
      resync();
    },
    onMessage: (message) => {
      // One call failed while the socket stayed up: fetch again what it was for.
      if (useReach.getState().reach !== "online") {
        noteAnswer();
        resync();
      }
      receive(message);
    },
    onDrop: probe,
  });

  const subscriptions = [
    focusManager.subscribe(() => {
      if (focusManager.isFocused() && !channel.isCurrent) noteDoubt();
      channel.nudge();
    }),
    onlineManager.subscribe(() => channel.reconnect()),
    useSession.subscribe(({ activeVehicleId }, before) => {
      if (activeVehicleId !== before.activeVehicleId) channel.nudge();
    }),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    channel.close();
  };
}
