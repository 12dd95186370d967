import type { ParkingSpot } from "@companion/core/parking";
import Parking from "@material-symbols/svg-400/rounded/local_parking.svg";
import { useNavigation } from "@react-navigation/native";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface ParkingRowProps {
  spot: ParkingSpot;
  timeZone: string;
}

const PREVIEW_LENGTH = 70;

function preview(note: string): string {
  const letters = [...note.replace(/\s+/g, " ")];
  const rest = letters.length > PREVIEW_LENGTH ? "…" : "";
  return letters.slice(0, PREVIEW_LENGTH).join("") + rest;
}

export function ParkingRow({ spot, timeZone }: ParkingRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { floor, photos } = spot;
  const time = format.time(spot.at, timeZone);
  const lines = [
    preview(spot.note),
    photos.length > 0 && t("history.photos.count", { count: photos.length }),
  ];
  return (
    <Card flush>
      <Row
        icon={Parking}
        title={
          floor
            ? t("history.parking.atFloor", { time, floor })
            : t("history.parking.at", { time })
        }
        subtitle={lines.filter(Boolean).join("\n")}
        onPress={() => navigation.navigate("ParkingSpot", { spotId: spot.id })}
        testID="parking-row"
      />
    </Card>
  );
}
