import { api } from "api/client";
import { Button } from "components/kit/Button";
import { Screen } from "components/kit/Screen";
import { TextField } from "components/kit/TextField";
import { Txt } from "components/kit/Txt";
import { useApiMutation } from "hooks/useApiMutation";
import { useUnsavedGuard } from "hooks/useUnsavedGuard";
import { useVehicle } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { parseTimeZone, phoneTimeZone } from "utils/timeZone";

export function TimeZoneScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useVehicle();
  const [typed, setTyped] = useState(vehicle.timeZone);
  const [unknown, setUnknown] = useState(false);
  const leave = useUnsavedGuard(typed !== vehicle.timeZone);
  const save = useApiMutation(
    (timeZone: string) => api.patch(`/vehicles/${vehicle.id}`, { timeZone }),
    {
      invalidates: ["/vehicles"],
      onSuccess: () => leave(),
    },
  );

  const submit = (): void => {
    const timeZone = parseTimeZone(typed);
    setUnknown(timeZone === null);
    if (timeZone !== null) save.mutate(timeZone);
  };
  const problem = unknown ? "time_zone_unknown" : save.error;

  return (
    <Screen
      title={t("shell.timeZone.title")}
      leave="close"
      footer={
        <Button
          label={t("common.save")}
          busy={save.isPending}
          onPress={submit}
          testID="save-time-zone"
        />
      }
    >
      <Txt tone="muted">{t("shell.timeZone.message")}</Txt>
      <TextField
        ltr
        label={t("shell.timeZone.title")}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={problem ? errorText(problem) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        testID="time-zone-name"
      />
      <Button
        variant="secondary"
        label={t("shell.timeZone.usePhone")}
        onPress={() => setTyped(phoneTimeZone())}
      />
    </Screen>
  );
}
