import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement } from "react";
import { usePalette } from "utils/theme";

/** Gives the status bar and the window behind the screens the app's theme. */
export function SystemChrome(): ReactElement {
  const { scheme, page } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return <StatusBar style={scheme === "light" ? "dark" : "light"} />;
}
