import Chevron from "@material-symbols/svg-400/rounded/chevron_right.svg";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { RowContent, rowStyles, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

interface RowProps extends RowContentProps {
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function Row({
  value,
  trailing,
  onPress,
  disabled,
  testID,
  ...words
}: RowProps): ReactElement {
  const content = (
    <>
      <RowContent {...words} />
      {value ? (
        <Txt tone="muted" align="end" style={rowStyles.value}>
          {value}
        </Txt>
      ) : null}
      {trailing ?? (onPress && <Icon icon={Chevron} tone="muted" mirrored />)}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={rowStyles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyles.row} testID={testID}>
      {content}
    </View>
  );
}
