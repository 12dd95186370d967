import { onlineManager } from "@tanstack/react-query";

/** In a browser React Query follows later changes by itself, but assumes a network at the start. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
