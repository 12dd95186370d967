import CloudOff from "@material-symbols/svg-400/rounded/cloud_off.svg";
import LinkOff from "@material-symbols/svg-400/rounded/link_off.svg";
import { Badge } from "components/kit/Badge";
import { Button } from "components/kit/Button";
import { Icon } from "components/kit/Icon";
import { Txt } from "components/kit/Txt";
import { useConnection } from "hooks/useConnection";
import { useSnapshot } from "hooks/useSnapshot";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAccountActivity } from "utils/accountActivity";
import { linkAccount } from "utils/linkAccount";
import { radius, space, themedStyles } from "utils/theme";

/** Says that a car screen's data is stale, and why. Nothing while all is well. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stale, problem } = useConnection();
  const feedProblem = useSnapshot((snapshot) => snapshot.feedProblem);
  const linking = useAccountActivity(({ running }) => running > 0);
  const mayRead = useVehicle().scopes.includes("vehicle_device_data");
  if (!stale) return null;

  const cause =
    problem ??
    (mayRead ? (feedProblem ?? "tesla_unreachable") : "no_data_scope");
  const linkHelps = cause === "relink_required" || cause === "no_data_scope";
  return (
    <View style={styles.banner} role="alert" testID="connection-banner">
      <View style={styles.heading}>
        <Icon icon={linkHelps ? LinkOff : CloudOff} tone="warning" />
        <Txt variant="strong" style={styles.title} testID="connection-title">
          {t(`shell.connection.${cause}.title`)}
        </Txt>
        <Badge
          label={t("shell.connection.stale")}
          tone="warning"
          testID="stale-badge"
        />
      </View>
      <Txt>{t(`shell.connection.${cause}.message`)}</Txt>
      {linkHelps && (
        <Button
          compact
          label={t("shell.connection.relink")}
          busy={linking}
          onPress={linkAccount}
          testID="relink"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.warning,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: space.s },
  title: { flex: 1 },
}));
