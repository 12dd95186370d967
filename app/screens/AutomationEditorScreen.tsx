import { AutomationEditor } from "components/automations/AutomationEditor";
import { SavedAutomation } from "components/automations/SavedAutomation";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";

export function AutomationEditorScreen({
  route,
}: ScreenProps<"AutomationEditor">): ReactElement {
  const id = route.params?.automationId;
  return id ? (
    <SavedAutomation id={id}>
      {(automation) => <AutomationEditor saved={automation} />}
    </SavedAutomation>
  ) : (
    <AutomationEditor />
  );
}
