import Locked from "@material-symbols/svg-400/rounded/lock.svg";
import Unlocked from "@material-symbols/svg-400/rounded/lock_open_right.svg";
import { Button } from "components/kit/Button";
import { Card } from "components/kit/Card";
import { IconCircle } from "components/kit/IconCircle";
import { Txt } from "components/kit/Txt";
import { useCommand } from "hooks/useCommand";
import { useCommandText } from "hooks/useCommandText";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { CommandFailure } from "./CommandFailure";
import { CommandStatus } from "./CommandStatus";

/** Both buttons are always there: the state shown can be old, and Lock is how an owner makes sure. */
export function LockCard(): ReactElement {
  const { t } = useTranslation();
  const text = useCommandText();
  const { locked, doorsOpen } = useSnapshot((car) => ({
    locked: car.locked,
    doorsOpen: car.doorsOpen,
  }));
  const control = useCommand("door_lock");
  const { state, send } = control;
  const known = locked ? "locked" : "unlocked";

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle
          icon={locked === false ? Unlocked : Locked}
          tone={locked === null ? "muted" : locked ? "green" : "warning"}
          size={56}
        />
        <View style={styles.fill}>
          <Txt
            variant={locked === null ? "heading" : "title"}
            testID="controls-lock-state"
          >
            {t(`commands.states.${locked === null ? "lockUnknown" : known}`)}
          </Txt>
          {state && state.status !== "failed" ? (
            <CommandStatus control={control} testID="lock-status" />
          ) : (
            doorsOpen !== null && (
              <Txt tone={doorsOpen ? "warning" : "muted"}>
                {t(
                  `commands.states.${doorsOpen ? "doorsOpen" : "doorsClosed"}`,
                )}
              </Txt>
            )
          )}
        </View>
      </View>
      <View style={styles.row}>
        {(["door_lock", "door_unlock"] as const).map((command) => (
          <View key={command} style={styles.fill}>
            <Button
              variant={
                command === "door_lock" && !locked ? "primary" : "secondary"
              }
              label={text.name(command)}
              disabled={control.disabled}
              onPress={() => void send(command)}
              testID={command}
            />
          </View>
        ))}
      </View>
      <CommandFailure control={control} testID="lock-status" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.m },
  fill: { flex: 1 },
});
