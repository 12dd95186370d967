import { useState, type ReactElement } from "react";
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from "react-native";
import { usePalette } from "utils/theme";

interface PullToRefresh {
  refreshing: boolean;
  refresh: () => void;
  /** Absent in a browser, which has no such gesture. */
  control: ReactElement<RefreshControlProps> | undefined;
}

export function usePullToRefresh(
  onRefresh?: () => Promise<unknown>,
): PullToRefresh {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = (): void => {
    setRefreshing(true);
    const finish = (): void => setRefreshing(false);
    // The query behind the screen shows its own failure.
    onRefresh?.().then(finish, finish);
  };

  const control =
    onRefresh && Platform.OS !== "web" ? (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={palette.muted}
        colors={[palette.green]}
        progressBackgroundColor={palette.card}
      />
    ) : undefined;
  return { refreshing, refresh, control };
}
