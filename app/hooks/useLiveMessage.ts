import type { LiveMessage } from "@companion/core/live";
import { onLiveMessage, type LiveMessageOf } from "api/liveMessages";
import { useEffect, useEffectEvent } from "react";

export function useLiveMessage<Type extends LiveMessage["type"]>(
  type: Type,
  handler: (message: LiveMessageOf<Type>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onLiveMessage(type, (message) => handle(message)), [type]);
}
