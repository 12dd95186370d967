import { Banner } from "components/kit/Banner";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showProblem, useAccountActivity } from "utils/accountActivity";

/** How the last sign-in, link or change of server went wrong. `except`: codes that a field shows. */
export function AccountProblem({
  except = [],
}: {
  except?: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const problem = useAccountActivity((activity) => activity.problem);
  if (problem === null || except.includes(problem)) return null;
  return (
    <Banner
      tone={problem === "link_cancelled" ? "muted" : "danger"}
      message={errorText(problem)}
      action={{ label: t("common.close"), onPress: () => showProblem(null) }}
      testID="account-problem"
    />
  );
}
