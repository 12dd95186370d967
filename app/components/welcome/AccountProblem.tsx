import { Banner } from "components/kit/Banner";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showProblem, useAccountActivity } from "utils/accountActivity";

interface Props {
  /** Codes that a field shows beside itself. */
  except?: string[];
  /** For screens where no next try would clear it. */
  dismissible?: boolean;
}

/** How the last sign-in, link or change of server went wrong. */
export function AccountProblem({
  except = [],
  dismissible,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const problem = useAccountActivity((activity) => activity.problem);
  if (problem === null || except.includes(problem)) return null;
  return (
    <Banner
      tone={problem === "link_cancelled" ? "muted" : "danger"}
      message={errorText(problem)}
      action={
        dismissible
          ? { label: t("common.close"), onPress: () => showProblem(null) }
          : undefined
      }
      testID="account-problem"
    />
  );
}
