import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "utils/theme";

/** Always stands beside words that say what is going on. */
export function Spinner({ testID }: { testID?: string }): ReactElement {
  return (
    <ActivityIndicator
      aria-hidden
      color={usePalette().green}
      testID={testID && `${testID}-spinner`}
    />
  );
}
