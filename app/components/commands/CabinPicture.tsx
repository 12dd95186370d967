import { heatedSeats, type HeatedSeat } from "@companion/core/commandCatalogue";
import Wheel from "@material-symbols/svg-400/rounded/steering_wheel_heat.svg";
import { Directed } from "components/kit/Directed";
import { IconCircle } from "components/kit/IconCircle";
import { Touchable } from "components/kit/Touchable";
import { useCommandBar } from "hooks/useCommandBar";
import { useSnapshot } from "hooks/useSnapshot";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";
import { Seat } from "./Seat";

export type HeatedPart = HeatedSeat | "wheel";

const rows: HeatedSeat[][] = [
  ["frontLeft", "frontRight"],
  ["rearLeft", "rearCenter", "rearRight"],
  ["thirdLeft", "thirdRight"],
];

interface CabinPictureProps {
  chosen: HeatedPart;
  onChoose: (part: HeatedPart) => void;
}

/** This car's heated seats from above. Left is the car's left in every language. */
export function CabinPicture({
  chosen,
  onChoose,
}: CabinPictureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const barOf = useCommandBar();
  const { rightHandDrive, thirdRowSeats } = useVehicle().equipment;
  const heat = useSnapshot(({ seatHeat, wheelHeatOn }) => ({
    ...seatHeat,
    wheelHeatOn,
  }));
  const fittedRows = rows.slice(0, thirdRowSeats ? 3 : 2).filter(
    ([seat]) =>
      barOf("remote_seat_heater_request", {
        seat_position: heatedSeats[seat!],
      }) !== "not_available",
  );
  const wheelState =
    heat.wheelHeatOn === null ? "unknown" : heat.wheelHeatOn ? "on" : "off";

  return (
    <Directed
      direction="ltr"
      role="radiogroup"
      aria-label={t("commands.climate.heat")}
      style={styles.cabin}
      testID="cabin"
    >
      <View style={[styles.dash, rightHandDrive && styles.rightHanded]}>
        <Touchable
          role="radio"
          aria-checked={chosen === "wheel"}
          aria-label={t("commands.setting", {
            label: t("commands.names.remote_steering_wheel_heater_request"),
            value: t(`common.${wheelState}`),
          })}
          onPress={() => onChoose("wheel")}
          style={[styles.wheel, chosen === "wheel" && styles.chosen]}
          testID="seat-wheel"
        >
          <IconCircle
            icon={Wheel}
            tone={heat.wheelHeatOn ? "danger" : "muted"}
          />
        </Touchable>
      </View>
      {fittedRows.map((seats) => (
        <View key={seats[0]} style={styles.row}>
          {seats.map((seat) => (
            <Seat
              key={seat}
              label={t(`commands.options.${seat}`)}
              level={heat[seat]}
              chosen={seat === chosen}
              onPress={() => onChoose(seat)}
              testID={`seat-${seat}`}
            />
          ))}
        </View>
      ))}
    </Directed>
  );
}

const useStyles = themedStyles((palette) => ({
  cabin: {
    alignSelf: "center",
    width: 240,
    gap: space.s,
    padding: space.l,
    paddingTop: space.xl,
    borderTopStartRadius: 64,
    borderTopEndRadius: 64,
    borderBottomStartRadius: 32,
    borderBottomEndRadius: 32,
    backgroundColor: palette.page,
  },
  dash: { flexDirection: "row", paddingHorizontal: 20 },
  rightHanded: { justifyContent: "flex-end" },
  wheel: {
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: palette.page,
  },
  chosen: { borderColor: palette.green },
  row: {
    flexDirection: "row",
    justifyContent: "space-around",
    paddingBottom: space.xs,
  },
}));
