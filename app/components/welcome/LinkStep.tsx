import Link from "@material-symbols/svg-400/rounded/link.svg";
import { Button } from "components/kit/Button";
import { SettingsButton } from "components/settings/SettingsButton";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAccountActivity } from "utils/accountActivity";
import { linkAccount } from "utils/linkAccount";
import { AccountProblem } from "./AccountProblem";
import { SimulatedNotice } from "./SimulatedNotice";
import { WelcomeLayout } from "./WelcomeLayout";

export function LinkStep(): ReactElement {
  const { t } = useTranslation();
  const busy = useAccountActivity(({ running }) => running > 0);
  return (
    <WelcomeLayout
      icon={Link}
      title={t("shell.link.title")}
      message={t("shell.link.message")}
      action={<SettingsButton />}
      buttons={
        <Button
          label={t("shell.link.start")}
          busy={busy}
          onPress={linkAccount}
          testID="link-account"
        />
      }
    >
      <AccountProblem />
      <SimulatedNotice />
    </WelcomeLayout>
  );
}
