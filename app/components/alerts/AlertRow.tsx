import type { AlertEvent } from "@companion/core/alert";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { Card } from "components/kit/Card";
import { IconCircle } from "components/kit/IconCircle";
import { Txt } from "components/kit/Txt";
import { useAlertWords } from "hooks/useAlertWords";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";
import { alertIcons, alertTone } from "./alertLook";

interface AlertRowProps {
  alert: AlertEvent;
  /** For a user with several cars. */
  namesCar: boolean;
}

export function AlertRow({ alert, namesCar }: AlertRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { title, body } = useAlertWords(alert);
  const queryClient = useQueryClient();
  const open = (): void => {
    // So that it opens at once, and without a network.
    queryClient.setQueryData([`/alerts/${alert.id}`], alert);
    navigation.navigate("Alert", { alertId: alert.id });
  };
  const footnotes = [
    namesCar && t("alerts.inbox.car", { name: alert.vehicleName }),
    alert.suppressed > 0 &&
      t("alerts.inbox.repeats", { count: alert.suppressed }),
  ].filter(Boolean);

  return (
    <Card onPress={open} style={styles.row} testID="alert-row">
      <IconCircle
        icon={alertIcons[alert.type]}
        tone={alert.read ? "muted" : alertTone(alert)}
      />
      <View style={styles.words}>
        <Txt variant={alert.read ? "body" : "strong"}>{title}</Txt>
        <Txt variant="caption" tone="muted" numberOfLines={3}>
          {body}
        </Txt>
        {footnotes.length > 0 && (
          <Txt variant="caption">
            {footnotes.join(t("common.factSeparator"))}
          </Txt>
        )}
      </View>
      <View style={styles.margin}>
        <Txt variant="caption" tone="muted">
          {format.time(alert.at)}
        </Txt>
        {!alert.read && (
          <View
            role="img"
            aria-label={t("alerts.inbox.unreadMark")}
            style={styles.dot}
            testID="alert-unread"
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1, gap: 2 },
  margin: {
    alignSelf: "stretch",
    alignItems: "flex-end",
    gap: space.s,
    paddingTop: 2,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.green,
  },
}));
