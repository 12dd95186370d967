import { emptySnapshot, type SnapshotView } from "@companion/core/snapshot";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { snapshotQuery } from "api/queries";
import { useVehicle } from "./useVehicle";

/** Part of the active car's snapshot. The caller redraws only when that part changes. */
export function useSnapshot<Part>(
  select: (snapshot: SnapshotView) => Part,
): Part {
  const { id } = useVehicle();
  const { data } = useQuery({
    ...snapshotQuery(id),
    select,
    subscribed: useIsFocused(),
  });
  return data === undefined
    ? select({
        ...emptySnapshot,
        vehicleId: id,
        ageSeconds: null,
        stale: false,
      })
    : data;
}

export function useSnapshotFields<Field extends keyof SnapshotView>(
  ...fields: Field[]
): Pick<SnapshotView, Field> {
  return useSnapshot(
    (snapshot) =>
      Object.fromEntries(
        fields.map((field) => [field, snapshot[field]]),
      ) as Pick<SnapshotView, Field>,
  );
}
