import { SessionList } from "components/health/SessionList";
import { Screen } from "components/kit/Screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("insights.sessions.title")} scroll={false} padded={false}>
      <SessionList />
    </Screen>
  );
}
