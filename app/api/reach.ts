import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

export type Outage = "offline" | "server_unreachable";

/** Whether the server answered last time. The phone's own word only names the cause. */
export const useReach = create<{ reach: "connecting" | "online" | Outage }>(
  () => ({ reach: "connecting" }),
);

export function noteAnswer(): void {
  useReach.setState({ reach: "online" });
}

export function noteSilence(): Outage {
  const reach = onlineManager.isOnline() ? "server_unreachable" : "offline";
  useReach.setState({ reach });
  return reach;
}
