import type { CommandLog } from "@companion/core/command";
import Check from "@material-symbols/svg-400/rounded/check.svg";
import Cross from "@material-symbols/svg-400/rounded/close.svg";
import Waiting from "@material-symbols/svg-400/rounded/hourglass.svg";
import Question from "@material-symbols/svg-400/rounded/question_mark.svg";
import Replaced from "@material-symbols/svg-400/rounded/swap_horiz.svg";
import { Card } from "components/kit/Card";
import type { Glyph } from "components/kit/Icon";
import { IconCircle } from "components/kit/IconCircle";
import { Txt } from "components/kit/Txt";
import { useCommandText } from "hooks/useCommandText";
import { useFormat } from "hooks/useFormat";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "utils/theme";

function lookOf({ status, errorCode }: CommandLog): {
  icon: Glyph;
  tone: Tone;
} {
  if (status === "pending") return { icon: Waiting, tone: "muted" };
  if (status === "ok") return { icon: Check, tone: "green" };
  if (errorCode === "superseded") return { icon: Replaced, tone: "muted" };
  return errorCode === "outcome_unknown"
    ? { icon: Question, tone: "warning" }
    : { icon: Cross, tone: "danger" };
}

function senderOf(
  { source, sourceName, mine }: CommandLog,
  t: TFunction,
): string {
  if (source === "user")
    return t(mine ? "commands.history.you" : "commands.history.otherDriver");
  if (!mine) return t("commands.history.otherAutomation");
  return t("commands.history.automation", {
    name: sourceName ?? t("common.unknown"),
  });
}

export function HistoryRow({
  row,
  timeZone,
}: {
  row: CommandLog;
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const text = useCommandText();
  const format = useFormat();
  const look = lookOf(row);
  const facts = [
    format.time(row.at, timeZone),
    senderOf(row, t),
    ...(row.woke ? [t("commands.history.woke")] : []),
  ];

  return (
    <Card style={styles.card} testID="history-row">
      <IconCircle {...look} />
      <View style={styles.words}>
        <Txt variant="strong">{text.summary(row.command, row.params)}</Txt>
        <Txt variant="caption" tone={look.tone}>
          {text.status(row)}
        </Txt>
        <Txt variant="caption" tone="muted">
          {facts.join(t("common.factSeparator"))}
        </Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: 2 },
});
