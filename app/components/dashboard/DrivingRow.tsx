import Speed from "@material-symbols/svg-400/rounded/speed.svg";
import { useNavigation } from "@react-navigation/native";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function DrivingRow(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const drive = useSnapshot(({ state, speedKmh, routeDestination }) =>
    state === "driving" ? { speedKmh, routeDestination } : null,
  );
  if (drive === null) return null;
  return (
    <Card flush>
      <Row
        icon={Speed}
        tone="green"
        title={t("shell.dashboard.followDrive")}
        subtitle={drive.routeDestination ?? undefined}
        value={format.speed(drive.speedKmh)}
        onPress={() => navigation.navigate("Driving")}
        testID="tile-Driving"
      />
    </Card>
  );
}
