import { CommandStatus } from "components/commands/CommandStatus";
import { Txt } from "components/kit/Txt";
import type { ChargeSetting } from "hooks/useChargeSetting";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

interface SettingStatusProps {
  setting: ChargeSetting;
  /** Said while there is no command to report. */
  hint: string;
  testID: string;
}

/** Keeps its height, so that a result does not shift the controls below it. */
export function SettingStatus({
  setting: { command, choosing },
  hint,
  testID,
}: SettingStatusProps): ReactElement {
  return (
    <View style={styles.slot}>
      {command.state && !choosing ? (
        <CommandStatus control={command} testID={`${testID}-status`} />
      ) : (
        <Txt variant="caption" tone="muted" testID={`${testID}-hint`}>
          {hint}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: 24, justifyContent: "center" },
});
