import type { ChargeView } from "@companion/core/charging";
import Bolt from "@material-symbols/svg-400/rounded/bolt-fill.svg";
import Plug from "@material-symbols/svg-400/rounded/power.svg";
import Stop from "@material-symbols/svg-400/rounded/stop-fill.svg";
import { CommandStatus } from "components/commands/CommandStatus";
import { Button } from "components/kit/Button";
import { useChargeView } from "hooks/useChargeView";
import { useCommand } from "hooks/useCommand";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

type PortAction = "openPort" | "closePort" | "unlockCable";

/** The car keeps its cable locked while it charges, and starts nothing without power or above its limit. */
function actionsFor(
  { stage, plugged }: ChargeView,
  portOpen: boolean | null,
): { flow: "start" | "stop" | null; port: PortAction | null } {
  if (stage === "charging" || stage === "starting")
    return { flow: "stop", port: null };
  const flow =
    stage === "stopped" || stage === "scheduled" || stage === "unknown"
      ? "start"
      : null;
  return {
    flow,
    port: plugged ? "unlockCable" : portOpen ? "closePort" : "openPort",
  };
}

export function ChargeActions(): ReactElement {
  const { t } = useTranslation();
  const portOpen = useSnapshot((snapshot) => snapshot.chargePortOpen);
  const { flow, port } = actionsFor(useChargeView(), portOpen);
  const flowCommand = flow === "stop" ? "charge_stop" : "charge_start";
  const portCommand =
    port === "closePort" ? "charge_port_door_close" : "charge_port_door_open";
  const flowControl = useCommand(flowCommand);
  const portControl = useCommand(portCommand);
  const both = flow !== null && port !== null;

  return (
    <View style={styles.column}>
      <CommandStatus control={flowControl} testID="flow-status" />
      <CommandStatus control={portControl} testID="port-status" />
      <View style={styles.row}>
        {port && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              compact={both}
              icon={both ? undefined : Plug}
              label={
                portControl.bar === "not_available"
                  ? t("charging.actions.closeByHand")
                  : t(`charging.actions.${port}`)
              }
              onPress={() => void portControl.send(portCommand)}
              disabled={portControl.disabled || portControl.pending}
              testID="charge-port"
            />
          </View>
        )}
        {flow && (
          <View style={styles.action}>
            <Button
              variant={flow === "start" ? "primary" : "secondary"}
              compact={both}
              icon={both ? undefined : flow === "start" ? Bolt : Stop}
              label={t(`charging.actions.${both ? "startShort" : flow}`)}
              onPress={() => void flowControl.send(flowCommand)}
              disabled={flowControl.disabled || flowControl.pending}
              testID={`charge-${flow}`}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.s },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  action: { flexGrow: 1, maxWidth: "100%" },
});
