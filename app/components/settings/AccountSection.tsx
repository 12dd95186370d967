import type { User } from "@companion/core/account";
import Delete from "@material-symbols/svg-400/rounded/delete.svg";
import Dns from "@material-symbols/svg-400/rounded/dns.svg";
import Logout from "@material-symbols/svg-400/rounded/logout.svg";
import { useSession } from "api/session";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { Section } from "components/kit/Section";
import { useApi } from "hooks/useApi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { deleteAccount, signOut } from "utils/signOut";
import { ConfirmedRow } from "./ConfirmedRow";

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  const user = useApi<User>("/me").data;
  return (
    <Section
      title={t("shell.settings.account")}
      note={user?.email ?? undefined}
    >
      <Card flush>
        <Row
          icon={Dns}
          title={t("shell.server.address")}
          subtitle={serverUrl ?? undefined}
        />
        <ConfirmedRow
          icon={Logout}
          label={t("shell.settings.signOut")}
          question={t("shell.settings.signOutQuestion")}
          consequence={t(
            user?.appleSub === null
              ? "shell.settings.signOutWithoutApple"
              : "shell.settings.signOutConsequence",
          )}
          act={signOut}
          testID="sign-out"
        />
        <ConfirmedRow
          destructive
          icon={Delete}
          label={t("shell.settings.deleteAccount")}
          question={t("shell.settings.deleteQuestion")}
          consequence={t("shell.settings.deleteConsequence")}
          act={deleteAccount}
          testID="delete-account"
        />
      </Card>
    </Section>
  );
}
