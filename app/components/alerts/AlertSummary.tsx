import type { AlertEvent } from "@companion/core/alert";
import { SILENCE_MS } from "@companion/core/alertRule";
import { Banner } from "components/kit/Banner";
import Paused from "@material-symbols/svg-400/rounded/notifications_paused.svg";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { IconCircle } from "components/kit/IconCircle";
import { Txt } from "components/kit/Txt";
import { useAlertWords } from "hooks/useAlertWords";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { alertIcons, alertTone } from "./alertLook";

export function AlertSummary({ alert }: { alert: AlertEvent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, body } = useAlertWords(alert);
  return (
    <>
      <View style={styles.head}>
        <IconCircle
          icon={alertIcons[alert.type]}
          tone={alertTone(alert)}
          size={88}
        />
        <Txt variant="title" align="center" testID="alert-title">
          {title}
        </Txt>
        <Txt tone="muted" align="center" testID="alert-body">
          {body}
        </Txt>
      </View>
      <Card>
        <FigureRow>
          <Figure label={t("alerts.detail.car")} value={alert.vehicleName} />
          <Figure
            label={t("alerts.detail.when")}
            value={format.dateTime(alert.at)}
          />
        </FigureRow>
      </Card>
      {alert.suppressed > 0 && (
        <Banner
          icon={Paused}
          message={t("alerts.detail.suppressed", {
            count: alert.suppressed,
            time: format.time(Date.parse(alert.at) + SILENCE_MS),
          })}
          testID="alert-suppressed"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: space.s, paddingBottom: space.s },
});
