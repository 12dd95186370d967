import type { Automation } from "@companion/core/automation";
import { Banner } from "components/kit/Banner";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useAutomations } from "hooks/useAutomations";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface SavedAutomationProps {
  id: string;
  children: (automation: Automation) => ReactElement;
}

/** Shows a sheet once its automation is at hand. */
export function SavedAutomation({
  id,
  children,
}: SavedAutomationProps): ReactElement {
  const { t } = useTranslation();
  const query = useAutomations();
  const listed = query.data?.find((automation) => automation.id === id);
  // An editor outlives the deletion of its automation, so that it can close itself.
  const [latest, setLatest] = useState(listed);
  if (listed && listed !== latest) setLatest(listed);

  if (latest) return children(latest);
  return (
    <Screen title={t("automations.one")} leave="close">
      <QueryView query={query}>
        {() => <Banner message={t("automations.gone")} />}
      </QueryView>
    </Screen>
  );
}
