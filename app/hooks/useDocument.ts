import type { UseMutationResult } from "@tanstack/react-query";
import { useApiMutation } from "hooks/useApiMutation";
import { useVehicle } from "hooks/useVehicle";
import type { DocumentRequest } from "utils/documents/shareDocument";

/** Makes a PDF of the active car and offers it for sharing. The code for that is loaded at the first use. */
export function useDocument(): UseMutationResult<void, Error, DocumentRequest> {
  const vehicle = useVehicle();
  return useApiMutation(async (request: DocumentRequest) =>
    (await import("utils/documents/shareDocument")).shareDocument(
      vehicle,
      request,
    ),
  );
}
