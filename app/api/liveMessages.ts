import type { LiveMessage } from "@companion/core/live";

export type LiveMessageOf<Type extends LiveMessage["type"]> = Extract<
  LiveMessage,
  { type: Type }
>;

const messageHandlers = new Set<(message: LiveMessage) => void>();
const resyncHandlers = new Set<() => void>();

export function onLiveMessage<Type extends LiveMessage["type"]>(
  type: Type,
  handler: (message: LiveMessageOf<Type>) => void,
): () => void {
  const filtered = (message: LiveMessage): void => {
    if (message.type === type) handler(message as LiveMessageOf<Type>);
  };
  messageHandlers.add(filtered);
  return () => void messageHandlers.delete(filtered);
}

/** Runs after each connect: messages sent while the channel was down are not repeated. */
export function onResync(handler: () => void): () => void {
  resyncHandlers.add(handler);
  return () => void resyncHandlers.delete(handler);
}

export function emitLiveMessage(message: LiveMessage): void {
  for (const handler of messageHandlers) handler(message);
}

export function emitResync(): void {
  for (const handler of resyncHandlers) handler();
}
