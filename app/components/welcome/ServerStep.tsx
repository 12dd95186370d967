import Dns from "@material-symbols/svg-400/rounded/dns.svg";
import { useSession } from "api/session";
import { Button } from "components/kit/Button";
import { TextField } from "components/kit/TextField";
import { errorText } from "i18n/errorText";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  runAccountStep,
  showProblem,
  useAccountActivity,
} from "utils/accountActivity";
import { changeServer } from "utils/changeServer";
import { LanguageButton } from "./LanguageButton";
import { WelcomeLayout } from "./WelcomeLayout";

export function ServerStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  const { running, problem } = useAccountActivity();
  const [address, setAddress] = useState(serverUrl ?? "");

  const connect = (): Promise<void> =>
    runAccountStep(async () => {
      await changeServer(address, "typed");
      onDone();
    });
  const cancel = (): void => {
    showProblem(null);
    onDone();
  };

  return (
    <WelcomeLayout
      icon={Dns}
      title={t("shell.server.title")}
      message={t("shell.server.message")}
      action={<LanguageButton />}
      buttons={
        <>
          <Button
            label={t("shell.server.use")}
            busy={running > 0}
            onPress={connect}
            testID="use-server"
          />
          {serverUrl !== null && (
            <Button
              variant="quiet"
              label={t("common.cancel")}
              onPress={cancel}
            />
          )}
        </>
      }
    >
      <TextField
        ltr
        label={t("shell.server.address")}
        placeholder="https://"
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={connect}
        error={problem === null ? undefined : errorText(problem)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        testID="server-address"
      />
    </WelcomeLayout>
  );
}
