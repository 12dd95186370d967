import { WakeButton } from "components/commands/WakeButton";
import { Badge } from "components/kit/Badge";
import { Txt } from "components/kit/Txt";
import { useConnection } from "hooks/useConnection";
import { useServerInfo } from "hooks/useServerInfo";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";
import { DataAge } from "./DataAge";

const DOT = 10;

export function StatusLine(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useSnapshot((snapshot) => snapshot.state);
  const { stale, online } = useConnection();
  const current = online && !stale;
  const name = t(`shell.state.${state ?? "unknown"}`);
  const simulated = useServerInfo().data?.simulated;
  const awake =
    current &&
    (state === "online" || state === "driving" || state === "charging");

  return (
    <View style={styles.line}>
      <View style={styles.text}>
        <View style={styles.state}>
          <View style={[styles.dot, awake && styles.awake]} />
          <Txt
            variant="heading"
            tone={stale ? "muted" : "text"}
            testID="vehicle-state"
          >
            {stale && state !== null
              ? t("shell.state.lastKnown", { state: name })
              : name}
          </Txt>
          {simulated && (
            <Badge
              tone="muted"
              label={t("shell.simulated")}
              testID="simulated"
            />
          )}
        </View>
        <DataAge current={current} />
      </View>
      <WakeButton />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.m,
  },
  text: { flexGrow: 1, flexBasis: 180, gap: 2 },
  state: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.s,
  },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  awake: { backgroundColor: palette.green },
}));
