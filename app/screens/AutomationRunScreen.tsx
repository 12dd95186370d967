import { SavedAutomation } from "components/automations/SavedAutomation";
import { TestRun } from "components/automations/TestRun";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";

export function AutomationRunScreen({
  route,
}: ScreenProps<"AutomationRun">): ReactElement {
  return (
    <SavedAutomation id={route.params.automationId}>
      {(automation) => <TestRun automation={automation} />}
    </SavedAutomation>
  );
}
