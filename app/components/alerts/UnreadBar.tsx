import { type Unread, UNREAD_CAP } from "@companion/core/alert";
import DoneAll from "@material-symbols/svg-400/rounded/done_all.svg";
import { api } from "api/client";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Txt } from "components/kit/Txt";
import { useApi } from "hooks/useApi";
import { useApiMutation } from "hooks/useApiMutation";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

export function UnreadBar(): ReactElement | null {
  const { t } = useTranslation();
  const { count = 0, through } = useApi<Unread>("/alerts/unread").data ?? {};
  // Up to the newest one counted here, so that an alert which arrives meanwhile stays unread.
  const readAll = useApiMutation(() => api.post("/alerts/read", { through }), {
    invalidates: ["/alerts"],
  });
  if (count === 0) return null;

  return (
    <>
      <View style={styles.bar}>
        <Txt variant="strong" style={styles.count} testID="unread-count">
          {count < UNREAD_CAP
            ? t("alerts.inbox.unread", { count })
            : t("alerts.inbox.manyUnread", { least: UNREAD_CAP })}
        </Txt>
        <Button
          variant="quiet"
          compact
          icon={DoneAll}
          label={t("alerts.inbox.readAll")}
          busy={readAll.isPending}
          onPress={readAll.mutate}
          testID="read-all"
        />
      </View>
      {readAll.error && (
        <Banner tone="danger" message={errorText(readAll.error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginVertical: -space.s,
    marginEnd: -space.l,
  },
  count: { flexGrow: 1 },
});
