import Automation from "@material-symbols/svg-400/rounded/automation.svg";
import BarChart from "@material-symbols/svg-400/rounded/bar_chart.svg";
import Bolt from "@material-symbols/svg-400/rounded/bolt.svg";
import Heart from "@material-symbols/svg-400/rounded/ecg_heart.svg";
import EvStation from "@material-symbols/svg-400/rounded/ev_station.svg";
import Parking from "@material-symbols/svg-400/rounded/local_parking.svg";
import Notifications from "@material-symbols/svg-400/rounded/notifications.svg";
import Route from "@material-symbols/svg-400/rounded/route.svg";
import Tune from "@material-symbols/svg-400/rounded/tune.svg";
import { useNavigation } from "@react-navigation/native";
import { useUnreadAlerts } from "hooks/useUnreadAlerts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { Tile } from "./Tile";

const TILES = [
  { route: "Controls", icon: Tune },
  { route: "Charging", icon: Bolt },
  { route: "AlertInbox", icon: Notifications },
  { route: "BatteryHealth", icon: Heart },
  { route: "Stations", icon: EvStation },
  { route: "Automations", icon: Automation },
  { route: "Trips", icon: Route },
  { route: "Parking", icon: Parking },
  { route: "Analytics", icon: BarChart },
] as const;

export function Tiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadAlerts();
  return (
    <View style={styles.grid}>
      {TILES.map(({ route, icon }) => (
        <Tile
          key={route}
          icon={icon}
          label={t(`shell.tiles.${route}`)}
          unread={route === "AlertInbox" ? unread : 0}
          onPress={() => navigation.navigate(route)}
          testID={`tile-${route}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
});
