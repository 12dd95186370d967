import {
  type Automation,
  type AutomationInput,
  automationInputSchema,
} from "@companion/core/automation";
import { api } from "api/client";
import { useState } from "react";
import { useApiMutation } from "./useApiMutation";
import { useAutomationText } from "./useAutomationText";
import { useUnsavedGuard } from "./useUnsavedGuard";
import { useVehiclePath } from "./useVehicle";

interface AutomationDraft {
  draft: AutomationInput;
  dirty: boolean;
  change(part: Partial<AutomationInput>): void;
  /** The paths of what is invalid, such as `actions.1.params.text`. Empty until the user tries to save. */
  faults: string[];
  save(): Promise<void>;
  remove(): void;
  saving: boolean;
  removing: boolean;
  error: Error | null;
}

export function useAutomationDraft(saved?: Automation): AutomationDraft {
  const text = useAutomationText();
  const list = useVehiclePath("/automations");
  const [initial] = useState<AutomationInput>({
    name: saved?.name ?? "",
    enabled: saved?.enabled ?? true,
    conditions: saved?.conditions ?? [],
    actions: saved?.actions ?? [],
  });
  const [draft, setDraft] = useState(initial);
  const [tried, setTried] = useState(false);
  const dirty = JSON.stringify(draft) !== JSON.stringify(initial);
  const leave = useUnsavedGuard(dirty);
  const parsed = automationInputSchema.safeParse(draft);

  const options = { invalidates: [list], onSuccess: leave };
  const saving = useApiMutation(
    (input: AutomationInput) =>
      saved ? api.put(`${list}/${saved.id}`, input) : api.post(list, input),
    options,
  );
  const removing = useApiMutation(
    () => api.delete(`${list}/${saved?.id}`),
    options,
  );

  return {
    draft,
    dirty,
    change: (part) => setDraft((before) => ({ ...before, ...part })),
    faults:
      tried && parsed.error
        ? parsed.error.issues.map(({ path }) => path.join("."))
        : [],
    async save() {
      setTried(true);
      if (parsed.success && (await text.consent(parsed.data.actions)))
        saving.mutate(parsed.data);
    },
    remove: () => removing.mutate(),
    saving: saving.isPending,
    removing: removing.isPending,
    error: saving.error ?? removing.error,
  };
}
