import ElectricCar from "@material-symbols/svg-400/rounded/electric_car.svg";
import { useSession } from "api/session";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { TextField } from "components/kit/TextField";
import { useServerInfo } from "hooks/useServerInfo";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useAccountActivity } from "utils/accountActivity";
import { signInWithInvite } from "utils/signIn";
import { AccountProblem } from "./AccountProblem";
import { AppleButton } from "./AppleButton";
import { LanguageButton } from "./LanguageButton";
import { SimulatedNotice } from "./SimulatedNotice";
import { WelcomeLayout } from "./WelcomeLayout";

const INVITE_PROBLEMS = [
  "invite_required",
  "invite_invalid",
  "invite_not_alone",
];

export function SignInStep({
  onChangeServer,
}: {
  onChangeServer: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  const { data: server, error, refetch } = useServerInfo();
  const { running, problem, invite } = useAccountActivity();
  const busy = running > 0;
  const hasInvite = invite.trim() !== "";
  const asksInvite =
    server &&
    (server.signup === "invite" || server.appleWeb === null || hasInvite);

  return (
    <WelcomeLayout
      icon={ElectricCar}
      title={t("shell.welcome.title")}
      message={t("shell.welcome.message")}
      action={<LanguageButton />}
      buttons={
        <>
          {server && <AppleButton server={server} busy={busy} />}
          {asksInvite && (
            <Button
              variant="secondary"
              label={t("shell.welcome.withInvite")}
              disabled={busy || !hasInvite}
              onPress={signInWithInvite}
              testID="sign-in-invite"
            />
          )}
          {/* A browser talks to the server that it was loaded from. */}
          {Platform.OS !== "web" && (
            <Button
              variant="quiet"
              label={t("shell.server.current", { serverUrl })}
              onPress={onChangeServer}
              testID="change-server"
            />
          )}
        </>
      }
    >
      {error && !server && (
        <Banner
          tone="danger"
          message={errorText(error)}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
          testID="server-problem"
        />
      )}
      <AccountProblem except={asksInvite ? INVITE_PROBLEMS : []} />
      <SimulatedNotice />
      {asksInvite && (
        <TextField
          ltr
          label={t("shell.welcome.invite")}
          hint={t("shell.welcome.inviteHint")}
          value={invite}
          onChangeText={(typed) =>
            useAccountActivity.setState({ invite: typed })
          }
          error={
            problem !== null && INVITE_PROBLEMS.includes(problem)
              ? errorText(problem)
              : undefined
          }
          maxLength={100}
          autoCapitalize="characters"
          autoCorrect={false}
          testID="invite"
        />
      )}
    </WelcomeLayout>
  );
}
