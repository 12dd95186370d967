import { energyAdded } from "@companion/core/chargeSession";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Txt } from "components/kit/Txt";
import { useChargeView } from "hooks/useChargeView";
import { useCurrentCharge } from "hooks/useCurrentCharge";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** What comes through the cable, or why nothing does. */
export function FlowFigures(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { stage, type, powerKW, flowingA } = useChargeView();
  const counterKWh = useSnapshot((snapshot) => snapshot.chargeCounterKWh);
  const charge = useCurrentCharge();
  if (
    stage === "disconnected" ||
    stage === "scheduled" ||
    (stage === "stopped" && !charge)
  )
    return null;
  if (stage === "unknown" || stage === "noPower")
    return <Txt testID="charge-advice">{t(`charging.advice.${stage}`)}</Txt>;

  // Before a charge has run, the car's counter may be left over from the last one.
  const countedKWh =
    stage === "complete" && counterKWh !== null
      ? energyAdded(counterKWh, type)
      : null;
  return (
    <FigureRow>
      <Figure
        label={t("charging.figures.power")}
        {...format.parts("power", powerKW, Number.isInteger(powerKW) ? 0 : 1)}
        testID="charge-power"
      />
      {type !== "DC" && (
        <Figure
          label={t("charging.figures.current")}
          {...format.parts("current", flowingA)}
          testID="charge-current"
        />
      )}
      <Figure
        label={t("charging.figures.added")}
        {...format.parts("energy", charge?.energyAddedKWh ?? countedKWh)}
        testID="charge-added"
      />
    </FigureRow>
  );
}
