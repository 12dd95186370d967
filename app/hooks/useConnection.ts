import type { Feed } from "@companion/core/snapshot";
import type { VehicleLink } from "@companion/core/vehicle";
import { useReach, type Outage } from "api/reach";
import { useTranslation } from "react-i18next";
import { useSnapshotFields } from "./useSnapshot";
import { useVehicle } from "./useVehicle";

type CarProblem = "tesla_unreachable" | "relink_required" | "access_lost";

interface Connection {
  problem: Outage | CarProblem | null;
  /** Our own server answers. */
  online: boolean;
  stale: boolean;
  /** True for a car that is asleep, or that Tesla lists as offline: a command wakes it. */
  canCommand: boolean;
  /** Why no command can be sent, in the user's language. */
  reason: string | null;
}

function carProblem(
  vehicle: VehicleLink,
  feedProblem: Feed["feedProblem"],
): CarProblem | null {
  if (vehicle.relinkRequired) return "relink_required";
  if (!vehicle.active) return "access_lost";
  // A billing or rate limit makes data stale too, yet a person's command may still be tried.
  return feedProblem === "tesla_unreachable" ? feedProblem : null;
}

export function useConnection(): Connection {
  const { t } = useTranslation();
  const vehicle = useVehicle();
  const reach = useReach((state) => state.reach);
  const { stale, feedProblem } = useSnapshotFields("stale", "feedProblem");

  const problem =
    reach === "online" || reach === "connecting"
      ? carProblem(vehicle, feedProblem)
      : reach;
  const obstacle = problem ?? (reach === "connecting" ? reach : null);
  return {
    problem,
    online: reach === "online",
    stale: stale || problem !== null,
    canCommand: obstacle === null,
    reason: obstacle && t(`shell.connection.${obstacle}.title`),
  };
}
