import { type AlertRule, hasThreshold } from "@companion/core/alertRule";
import Paused from "@material-symbols/svg-400/rounded/notifications_paused.svg";
import { Badge } from "components/kit/Badge";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { ToggleRow } from "components/kit/ToggleRow";
import { Txt } from "components/kit/Txt";
import { useConnection } from "hooks/useConnection";
import { useFormat } from "hooks/useFormat";
import { useRuleEditor } from "hooks/useRuleEditor";
import { useVehicle } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { alertIcons } from "./alertLook";
import { PresentValue } from "./PresentValue";
import { ThresholdStepper } from "./ThresholdStepper";

export function RuleCard({ rule }: { rule: AlertRule }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { online } = useConnection();
  const { locationVisible } = useVehicle();
  const editor = useRuleEditor(rule);
  const { type, caveat, silences } = rule;
  const testID = `rule-${type}`;
  const heading = { icon: alertIcons[type], title: t(`alerts.types.${type}`) };

  if (caveat === "not_available") {
    return (
      <Card flush testID={testID}>
        <Row {...heading} tone="muted" subtitle={t("common.notAvailable")} />
      </Card>
    );
  }

  const notes = [
    caveat === "not_reported" && t("alerts.caveat.notReported"),
    caveat === "polled" &&
      t(`alerts.caveat.${type === "speed" ? "polledSpeed" : "polledSentry"}`),
    type === "sentry" && !locationVisible && t("alerts.caveat.noLocation"),
  ].filter(Boolean);

  return (
    <Card style={styles.card} testID={testID}>
      <ToggleRow
        {...heading}
        subtitle={t(editor.enabled ? `alerts.${type}.when` : "common.off")}
        tone={editor.enabled ? "green" : "muted"}
        value={editor.enabled}
        onChange={editor.toggle}
        disabled={!online}
        testID={`${testID}-toggle`}
      />
      {editor.enabled && (
        <View style={styles.body}>
          {hasThreshold(type) && editor.threshold !== null && (
            <ThresholdStepper
              type={type}
              value={editor.threshold}
              onChange={editor.setThreshold}
              disabled={!online}
            />
          )}
          <View style={styles.badges}>
            <PresentValue type={type} />
            {silences.map(({ subject, until }) => (
              <Badge
                key={subject ?? type}
                tone="warning"
                icon={Paused}
                label={t(
                  `alerts.settings.${subject ? "subjectSilenced" : "silenced"}`,
                  {
                    time: format.time(until),
                    subject: subject && t(`alerts.subjects.${subject}`),
                  },
                )}
                testID={`${testID}-silence`}
              />
            ))}
          </View>
          {notes.length > 0 && (
            <Txt variant="caption" tone="muted" testID={`${testID}-caveat`}>
              {notes.join(" ")}
            </Txt>
          )}
        </View>
      )}
      {editor.error && (
        <View style={styles.body}>
          <Banner
            tone="danger"
            title={t("alerts.settings.notSaved")}
            message={errorText(editor.error)}
            action={{ label: t("common.retry"), onPress: editor.retry }}
            testID={`${testID}-error`}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.l },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.s,
  },
});
