import {
  heatedSeats,
  MAX_SEAT_LEVEL,
  type CommandName,
} from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import { Card } from "components/kit/Card";
import { Field } from "components/kit/Field";
import { Segmented } from "components/kit/Segmented";
import { Txt } from "components/kit/Txt";
import { useCommand } from "hooks/useCommand";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import { useVehicle } from "hooks/useVehicle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CabinPicture, type HeatedPart } from "./CabinPicture";
import { CommandFailure } from "./CommandFailure";
import { CommandStatus } from "./CommandStatus";

const parts = ["wheel", ...Object.keys(heatedSeats)] as HeatedPart[];
const seatLevels = Array.from(
  { length: MAX_SEAT_LEVEL + 1 },
  (_, level) => level,
);

function commandFor(part: HeatedPart, level = 0): [CommandName, CommandParams] {
  return part === "wheel"
    ? ["remote_steering_wheel_heater_request", { on: level > 0 }]
    : [
        "remote_seat_heater_request",
        { seat_position: heatedSeats[part], level },
      ];
}

/** A seat's failure must show even when the user has moved on to another seat. */
function PartFailure({ part }: { part: HeatedPart }): ReactElement {
  return <CommandFailure control={useCommand(...commandFor(part))} />;
}

export function HeatCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rightHandDrive } = useVehicle().equipment;
  const [part, setPart] = useState<HeatedPart>(
    rightHandDrive ? "frontRight" : "frontLeft",
  );
  const control = useCommand(...commandFor(part));
  const level = useSnapshot(({ seatHeat, wheelHeatOn }) => {
    if (part !== "wheel") return seatHeat[part];
    return wheelHeatOn === null ? null : Number(wheelHeatOn);
  });

  const isWheel = part === "wheel";
  const label = isWheel
    ? t("commands.names.remote_steering_wheel_heater_request")
    : t("commands.withDetails", {
        name: t("commands.names.remote_seat_heater_request"),
        details: t(`commands.options.${part}`),
      });
  const options = (isWheel ? [0, 1] : seatLevels).map((value) => ({
    value,
    label:
      value === 0
        ? t("common.off")
        : isWheel
          ? t("common.on")
          : format.number(value),
  }));

  return (
    <Card>
      <CabinPicture chosen={part} onChoose={setPart} />
      <Field label={label}>
        {control.bar === "not_available" ? (
          <Txt tone="muted" testID="heat-unavailable">
            {t("commands.errors.not_available")}
          </Txt>
        ) : (
          <Segmented
            label={label}
            options={options}
            value={level}
            onChange={(chosen) =>
              void control.send(...commandFor(part, chosen))
            }
            disabled={control.disabled}
            testID="heat"
          />
        )}
      </Field>
      <CommandStatus control={control} testID="heat-status" />
      {parts.map(
        (other) => other !== part && <PartFailure key={other} part={other} />,
      )}
    </Card>
  );
}
