import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationAction,
} from "@react-navigation/native";
import { useSession } from "api/session";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useDirection } from "utils/direction";
import { usePalette } from "utils/theme";
import { navigationRef } from "./navigationRef";
import type { RouteParams } from "./routes";
import { screenPaths } from "./screens";
import { SignedInServices } from "./SignedInServices";
import { StageStack } from "./StageStack";

// On a phone a link never opens a screen: `handleLink` takes the few that mean something.
const linking: LinkingOptions<RouteParams> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: { path: "app", initialRouteName: "Dashboard", screens: screenPaths },
};

/** A screen that was opened by its address may have nothing under it to go back to. */
function returnToStart({ type }: NavigationAction): void {
  if (type !== "GO_BACK") return;
  const [name] = navigationRef.getRootState()?.routeNames ?? [];
  if (name) navigationRef.resetRoot({ routes: [{ name }] });
}

export function AppNavigation(): ReactElement {
  const { t } = useTranslation();
  const { scheme, page, text, green } = usePalette();
  const serverUrl = useSession((session) => session.serverUrl);
  const token = useSession((session) => session.token);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onUnhandledAction={returnToStart}
      direction={useDirection()}
      documentTitle={{ formatter: () => t("shell.appName") }}
      theme={{
        ...DefaultTheme,
        dark: scheme === "stealth",
        colors: {
          ...DefaultTheme.colors,
          background: page,
          card: page,
          text,
          primary: green,
        },
      }}
    >
      <StageStack />
      {serverUrl !== null && token !== null && (
        <SignedInServices serverUrl={serverUrl} token={token} />
      )}
    </NavigationContainer>
  );
}
