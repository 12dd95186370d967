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

/** The last answer is too old to go by. A known outage stays until the server answers. */
export function noteDoubt(): void {
  useReach.setState(({ reach }) => ({
    reach: reach === "online" ? "connecting" : reach,
  }));
}

export function noteSilence(): Outage {
  const reach = onlineManager.isOnline() ? "server_unreachable" : "offline";
  useReach.setState({ reach });
  return reach;
}
