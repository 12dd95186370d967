import {
  noParkingDetails,
  type ParkingDetails,
  type ParkingSpot,
} from "@companion/core/parking";
import type { UseMutationResult } from "@tanstack/react-query";
import { isApiError } from "api/ApiError";
import { api } from "api/client";
import { useEffect, useRef, useState } from "react";
import { removePhotos } from "utils/parkingPhotos";
import { useApiMutation } from "./useApiMutation";
import { useUnsavedGuard } from "./useUnsavedGuard";
import { useVehicle, useVehiclePath } from "./useVehicle";

interface ParkingDraft {
  draft: ParkingDetails;
  change(values: Partial<ParkingDetails>): void;
  /** Takes charge of a photo that has just been stored. */
  attach(name: string): void;
  save: UseMutationResult<unknown, Error, void>;
  remove: UseMutationResult<unknown, Error, void>;
}

/** Edits a spot, or a new one. When the editor closes, the only photo files left are those of the stored spot. */
export function useParkingDraft(spot?: ParkingSpot): ParkingDraft {
  const vehicleId = useVehicle().id;
  const listPath = useVehiclePath("/parking");
  const spotPath = `${listPath}/${spot?.id}`;
  const [changes, setChanges] = useState<Partial<ParkingDetails>>({});
  const { note, floor, photos } = spot ?? noParkingDetails;
  const stored = { note, floor, photos };
  const draft = { ...stored, ...changes };
  const leave = useUnsavedGuard(
    JSON.stringify(draft) !== JSON.stringify(stored),
  );

  const unsaved = useRef<string[]>([]);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      void removePhotos(vehicleId, unsaved.current);
    };
  }, [vehicleId]);

  async function keepOnly(kept: string[]): Promise<void> {
    const all = [...photos, ...unsaved.current];
    unsaved.current = [];
    await removePhotos(
      vehicleId,
      all.filter((name) => !kept.includes(name)),
    );
  }

  const closing = { invalidates: [listPath], onSuccess: leave };
  const save = useApiMutation(async () => {
    await (spot ? api.patch(spotPath, changes) : api.post(listPath, draft));
    await keepOnly(draft.photos);
  }, closing);
  const remove = useApiMutation(async () => {
    await api.delete(spotPath).catch((error: unknown) => {
      if (!isApiError(error, "not_found")) throw error;
    });
    await keepOnly([]);
  }, closing);

  return {
    draft,
    change: (values) => setChanges((before) => ({ ...before, ...values })),
    attach(name) {
      if (!isOpen.current) return void removePhotos(vehicleId, [name]);
      unsaved.current.push(name);
      setChanges((before) => ({
        ...before,
        photos: [...(before.photos ?? photos), name],
      }));
    },
    save,
    remove,
  };
}
