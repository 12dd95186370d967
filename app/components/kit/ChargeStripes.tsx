import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useDirection } from "utils/direction";
import { themedStyles } from "utils/theme";

const PITCH = 24;
/** Enough to cover the widest screen column. */
const STRIPES = Array.from({ length: 25 }, (_, index) => index);

/** Slanted stripes that drift towards the full end of the bar. */
export function ChargeStripes(): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const translateX = useDirection() === "rtl" ? -PITCH : PITCH;
  const drift = {
    animationName: {
      from: { transform: [{ translateX: 0 }] },
      to: { transform: [{ translateX }] },
    },
    animationDuration: 1200,
    animationIterationCount: "infinite",
    animationTimingFunction: "linear",
  } as const;

  return (
    <View style={styles.offset} testID="charge-stripes">
      <Animated.View style={[styles.band, !still && drift]}>
        {STRIPES.map((index) => (
          <View key={index} style={styles.stripe} />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  offset: {
    position: "absolute",
    top: -PITCH,
    bottom: -PITCH,
    start: -2 * PITCH,
  },
  band: { flex: 1, flexDirection: "row", gap: PITCH / 2 },
  stripe: {
    width: PITCH / 2,
    opacity: 0.2,
    backgroundColor: palette.onGreen,
    transform: [{ rotate: "30deg" }],
  },
}));
