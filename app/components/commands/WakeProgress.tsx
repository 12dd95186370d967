import { WAKE_LIMIT_MS } from "@companion/core/command";
import { SECOND } from "@companion/core/time";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";

const TICK_MS = SECOND / 4;

/** How much of the wait's limit has passed. */
export function WakeProgress(): ReactElement {
  const styles = useStyles();
  const [share, setShare] = useState(0);
  useEffect(() => {
    const start = Date.now();
    const timer = setInterval(
      () => setShare(Math.min(1, (Date.now() - start) / WAKE_LIMIT_MS)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View aria-hidden style={styles.track} testID="wake-progress">
      <View style={[styles.fill, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 4,
    marginHorizontal: space.l,
    borderRadius: radius.pill,
    overflow: "hidden",
    backgroundColor: palette.raised,
  },
  fill: { flex: 1, backgroundColor: palette.green },
}));
