import Check from "@material-symbols/svg-400/rounded/check_circle.svg";
import { Icon } from "components/kit/Icon";
import { Txt } from "components/kit/Txt";
import type { CommandControl } from "hooks/useCommand";
import { useCommandText } from "hooks/useCommandText";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { CommandFailure } from "./CommandFailure";
import { Spinner } from "./Spinner";

interface CommandStatusProps {
  control: CommandControl;
  testID?: string;
}

export function CommandStatus({
  control,
  testID,
}: CommandStatusProps): ReactElement | null {
  const text = useCommandText();
  const { state, pending } = control;
  if (!state) return null;
  if (state.status === "failed")
    return <CommandFailure control={control} testID={testID} />;
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      {pending ? (
        <Spinner testID={testID} />
      ) : (
        <Icon icon={Check} tone="green" size={20} />
      )}
      <Txt
        tone={pending ? "muted" : "green"}
        style={styles.words}
        testID={testID}
      >
        {text.status(state)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.s },
  words: { flex: 1 },
});
