import type { AlertRule, RuleChange } from "@companion/core/alertRule";
import { api } from "api/client";
import { useEffect, useRef, useState } from "react";
import { useApiMutation } from "./useApiMutation";

type Choice = Required<RuleChange>;

interface RuleEditor extends Choice {
  toggle(enabled: boolean): void;
  setThreshold(threshold: number): void;
  /** Why what is shown has not been saved. */
  error: Error | null;
  retry(): void;
}

/** A threshold that is only passed on the way to another must not raise an alert. */
const SETTLE_MS = 700;

/** Shows a change at once, and saves it. A change that fails stays on screen to be tried again. */
export function useRuleEditor(rule: AlertRule): RuleEditor {
  const path = `/vehicles/${rule.vehicleId}/rules`;
  const [draft, setDraft] = useState<Choice | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const unsent = useRef<(() => void) | null>(null);
  const { mutate, error, isSuccess, variables } = useApiMutation(
    (choice: Choice) => api.put<AlertRule>(`${path}/${rule.type}`, choice),
    {
      invalidates: [path],
      scope: { id: rule.id },
    },
  );
  useEffect(() => () => unsent.current?.(), []);

  const isSaved = isSuccess && variables === draft;
  const { enabled, threshold } = isSaved ? rule : (draft ?? rule);

  function change(choice: Choice, { settle = false } = {}): void {
    const send = (): void => {
      clearTimeout(timer.current);
      unsent.current = null;
      mutate(choice);
    };
    setDraft(choice);
    if (!settle) return send();
    clearTimeout(timer.current);
    unsent.current = send;
    timer.current = setTimeout(send, SETTLE_MS);
  }

  return {
    enabled,
    threshold,
    error,
    toggle: (value) => change({ enabled: value, threshold }),
    setThreshold: (value) =>
      change({ enabled, threshold: value }, { settle: true }),
    retry: () => change({ enabled, threshold }),
  };
}
