import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, themedStyles } from "utils/theme";
import { Touchable } from "./Touchable";

interface CardProps {
  children?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
  /** For a group of rows: no padding, and a divider between them. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  selected = false,
  onPress,
  flush = false,
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  const content = (
    <>
      {flush
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
      {selected && <View style={styles.outline} />}
    </>
  );

  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      accessibilityState={{ selected }}
      style={look}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={look} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: palette.card,
    overflow: "hidden",
  },
  padded: { padding: space.l, gap: space.l },
  divider: {
    height: 1,
    marginHorizontal: space.l,
    backgroundColor: palette.raised,
  },
  outline: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.green,
  },
}));
