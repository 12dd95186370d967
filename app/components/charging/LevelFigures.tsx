import { minutesWith, rangeAt } from "@companion/core/charging";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { useChargeClock } from "hooks/useChargeClock";
import { useChargeView } from "hooks/useChargeView";
import { useFormat } from "hooks/useFormat";
import { useLastChargePace } from "hooks/useLastChargePace";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Above the bar, where a dragging finger does not hide the preview. */
export function LevelFigures({
  wantedPct,
}: {
  wantedPct: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useChargeClock();
  const view = useChargeView();
  const { nominalCapacityKWh } = useVehicle();
  const lastPace = useLastChargePace();
  const limitPct = wantedPct ?? view.limitPct;
  const rangeKm = rangeAt(view, limitPct);

  function time(): { label: string; minutes: number | null; note?: string } {
    const label = t(
      view.flowing && wantedPct === null
        ? "charging.figures.left"
        : "charging.figures.needed",
    );
    const points =
      limitPct === null || view.levelPct === null
        ? 0
        : limitPct - view.levelPct;
    if (!view.flowing) {
      const guessable =
        lastPace !== null &&
        points > 0 &&
        view.type !== "DC" &&
        view.stage !== "complete";
      return guessable
        ? {
            label,
            minutes: lastPace * points,
            note: t("charging.notes.lastPace"),
          }
        : { label, minutes: null };
    }
    const minutes =
      wantedPct === null
        ? view.minutesLeft
        : minutesWith(view, nominalCapacityKWh, { limitPct });
    if (minutes === null) return { label, minutes };
    // A fast charge slows as the battery fills, by more than we can tell.
    const tapers =
      view.type === "DC" && (wantedPct ?? 0) > (view.limitPct ?? 0);
    const note =
      wantedPct === null ? "until" : tapers ? "notBefore" : "untilAbout";
    return {
      label,
      minutes,
      note: t(`charging.notes.${note}`, { time: clock.after(minutes) }),
    };
  }

  const { minutes, ...words } = time();
  return (
    <FigureRow>
      <Figure
        large
        label={t("charging.figures.level")}
        {...format.parts("percent", view.levelPct)}
        note={view.rangeKm === null ? undefined : format.distance(view.rangeKm)}
        testID="charge-level"
      />
      {(view.flowing || minutes !== null) && (
        <Figure
          {...words}
          value={format.duration(minutes)}
          testID="charge-time"
        />
      )}
      <Figure
        large
        label={t(
          wantedPct === null
            ? "charging.figures.limit"
            : "charging.figures.newLimit",
        )}
        {...format.parts("percent", limitPct)}
        tone={wantedPct === null && limitPct !== null ? "green" : "muted"}
        note={
          rangeKm === null
            ? undefined
            : t("charging.notes.about", { amount: format.distance(rangeKm) })
        }
        testID="limit-value"
      />
    </FigureRow>
  );
}
