import type { AlertEvent } from "@companion/core/alert";
import { type AlertWords, wordAlert } from "utils/alertWords";
import { usePreferences } from "utils/preferences";

export function useAlertWords(alert: AlertEvent): AlertWords {
  return wordAlert(alert, usePreferences());
}
