import { QueryClientProvider } from "@tanstack/react-query";
import { queryClient } from "api/queryClient";
import { KitProvider } from "components/kit/KitProvider";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { AppNavigation } from "navigation/AppNavigation";
import { SystemChrome } from "navigation/SystemChrome";
import { useEffect, useState, type ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { fontFiles } from "utils/fonts";
import { startApp } from "utils/startApp";

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [started, setStarted] = useState(false);
  const ready = started && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp().then(() => setStarted(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <KitProvider>
            <SystemChrome />
            <AppNavigation />
          </KitProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
