import { HOUR } from "@companion/core/time";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import { useSnapshotAge } from "hooks/useSnapshotAge";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { explainFreshness } from "utils/freshness";

/** Beyond this a time of day alone could mean today or yesterday. */
const TIME_ALONE_MS = 18 * HOUR;

/** How old the data is, and why. */
export function DataAge({ current }: { current: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const ageSeconds = useSnapshotAge();
  const freshness = useSnapshot((snapshot) =>
    explainFreshness(snapshot, current),
  );

  const lines: string[] = [];
  if ("since" in freshness && freshness.since !== null) {
    const { kind, since } = freshness;
    const recent = Date.now() - Date.parse(since) < TIME_ALONE_MS;
    const time = recent
      ? format.time(since, timeZone)
      : format.dateTime(since, timeZone);
    lines.push(t(`shell.freshness.${kind}`, { time }));
  } else if (freshness.kind === "resting" || freshness.kind === "live") {
    lines.push(t(`shell.freshness.${freshness.kind}`));
  }
  if (freshness.kind !== "live") {
    lines.push(
      ageSeconds === null
        ? t("shell.freshness.never")
        : t("shell.freshness.updated", { age: format.age(ageSeconds) }),
    );
  }

  return (
    <View testID="data-age">
      {lines.map((line, index) => (
        <Txt key={line} variant={index === 0 ? "body" : "caption"} tone="muted">
          {line}
        </Txt>
      ))}
    </View>
  );
}
