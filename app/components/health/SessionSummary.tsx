import type { ChargeSession } from "@companion/core/chargeSession";
import { Badge } from "components/kit/Badge";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

export function SessionSummary({
  session,
}: {
  session: ChargeSession;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const { type, rejectReason } = session;

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <Txt variant="strong">
          {t("insights.sessions.levels", {
            start: format.percent(session.startPct),
            end: format.percent(session.endPct),
          })}
        </Txt>
        <Txt variant="strong">{format.energy(session.energyAddedKWh)}</Txt>
      </View>
      <View style={styles.line}>
        <Txt variant="caption" tone="muted">
          {format.list([
            format.time(session.start, timeZone),
            ...(type ? [t(`insights.sessions.type.${type}`)] : []),
          ])}
        </Txt>
        <Badge
          tone={rejectReason ? "muted" : "green"}
          label={
            rejectReason
              ? t("insights.sessions.rejected", {
                  reason: t(`insights.sessions.reasons.${rejectReason}`),
                })
              : t("insights.sessions.eligible")
          }
          testID="session-verdict"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.s },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.s,
  },
});
