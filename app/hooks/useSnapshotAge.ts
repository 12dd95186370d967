import { SECOND } from "@companion/core/time";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { snapshotQuery } from "api/queries";
import { useEffect, useState } from "react";
import { useVehicle } from "./useVehicle";

const TICK_MS = 10 * SECOND;

/** Seconds since the car reported: the server's figure plus the time since, so a wrong phone clock does no harm. */
export function useSnapshotAge(): number | null {
  const showing = useIsFocused();
  const [, setTicks] = useState(0);
  const { data: ageSeconds = null, dataUpdatedAt } = useQuery({
    ...snapshotQuery(useVehicle().id),
    select: (snapshot) => snapshot.ageSeconds,
    subscribed: showing,
  });

  useEffect(() => {
    if (!showing) return;
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), TICK_MS);
    return () => clearInterval(timer);
  }, [showing]);

  return ageSeconds === null
    ? null
    : ageSeconds + Math.max(0, Date.now() - dataUpdatedAt) / SECOND;
}
