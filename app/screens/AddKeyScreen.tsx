import Key from "@material-symbols/svg-400/rounded/key.svg";
import Check from "@material-symbols/svg-400/rounded/check.svg";
import { api } from "api/client";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Hero } from "components/kit/Hero";
import { Screen } from "components/kit/Screen";
import { useApiMutation } from "hooks/useApiMutation";
import { useServerInfo } from "hooks/useServerInfo";
import { useVehicle } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

export function AddKeyScreen({
  navigation,
}: ScreenProps<"AddKey">): ReactElement {
  const { t } = useTranslation();
  const { vin, equipment } = useVehicle();
  const server = useServerInfo();
  // Tesla does not tell the server when the key has been added.
  const check = useApiMutation(() => api.post("/vehicles/refresh"), {
    invalidates: ["/vehicles"],
  });
  const error = check.error ?? server.error;

  if (equipment.keyPaired)
    return (
      <Screen
        title={t("commands.key.title")}
        leave="close"
        footer={
          <Button
            label={t("common.done")}
            onPress={navigation.goBack}
            testID="key-done"
          />
        }
      >
        <Hero
          icon={Check}
          title={t("commands.key.addedTitle")}
          message={t("commands.key.addedMessage")}
        />
      </Screen>
    );

  return (
    <Screen
      title={t("commands.key.title")}
      leave="close"
      footer={
        <>
          <Button
            label={t("commands.key.open")}
            disabled={!server.data}
            onPress={() =>
              void Linking.openURL(`${server.data?.keyPairingUrl}?vin=${vin}`)
            }
            testID="key-open"
          />
          <Button
            variant="secondary"
            label={t("commands.key.check")}
            busy={check.isPending}
            onPress={() => check.mutate()}
            testID="key-check"
          />
        </>
      }
    >
      <Hero
        icon={Key}
        title={t("commands.key.heading")}
        message={t("commands.key.message")}
      />
      {error ? (
        <Banner tone="danger" message={errorText(error)} />
      ) : (
        <Banner
          tone={check.isSuccess ? "warning" : "muted"}
          message={t(
            check.isSuccess ? "commands.key.notYet" : "commands.key.steps",
          )}
          testID="key-note"
        />
      )}
    </Screen>
  );
}
