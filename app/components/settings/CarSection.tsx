import LinkOff from "@material-symbols/svg-400/rounded/link_off.svg";
import Schedule from "@material-symbols/svg-400/rounded/schedule.svg";
import { useNavigation } from "@react-navigation/native";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { Section } from "components/kit/Section";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { unlinkVehicle } from "utils/signOut";
import { ConfirmedRow } from "./ConfirmedRow";

export function CarSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, displayName, timeZone } = useVehicle();
  return (
    <Section title={displayName}>
      <Card flush>
        <Row
          icon={Schedule}
          title={t("shell.timeZone.title")}
          subtitle={timeZone}
          onPress={() => navigation.navigate("TimeZone")}
          testID="time-zone"
        />
        <ConfirmedRow
          destructive
          icon={LinkOff}
          label={t("shell.settings.unlink")}
          question={t("shell.settings.unlinkQuestion", { name: displayName })}
          consequence={t("shell.settings.unlinkConsequence")}
          act={() => unlinkVehicle(id)}
          testID="unlink"
        />
      </Card>
    </Section>
  );
}
