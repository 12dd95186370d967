import Power from "@material-symbols/svg-400/rounded/power_settings_new.svg";
import { Button } from "components/kit/Button";
import { useCommand } from "hooks/useCommand";
import { useCommandText } from "hooks/useCommandText";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { WakeProgress } from "./WakeProgress";

/** Its failure needs more room than the status row has, so QuickControls shows that. */
export function WakeButton(): ReactElement | null {
  const { t } = useTranslation();
  const text = useCommandText();
  const online = useSnapshot(({ presence }) => presence === "online");
  const { send, pending, disabled, bar } = useCommand("wake_up");
  if ((online && !pending) || bar === "not_permitted") return null;

  return (
    <View style={styles.holder}>
      <Button
        compact
        variant="secondary"
        icon={Power}
        label={pending ? t("commands.phases.waking") : text.name("wake_up")}
        busy={pending}
        disabled={disabled}
        onPress={() => void send("wake_up")}
        testID="wake"
      />
      {pending && <WakeProgress />}
    </View>
  );
}

const styles = StyleSheet.create({ holder: { flexShrink: 1, gap: space.xs } });
