import Hourglass from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import { Banner } from "components/kit/Banner";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function BudgetNotice(): ReactElement | null {
  const { t } = useTranslation();
  const delayed = useSnapshot((snapshot) => snapshot.budgetDelayed);
  if (!delayed) return null;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title={t("shell.connection.budget.title")}
      message={t("shell.connection.budget.message")}
      testID="budget-notice"
    />
  );
}
