import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells React Query when the app is in front, and when the phone has a network. */
export function watchDevice(): void {
  // By default NetInfo polls a Google address; our own server's answer is the better test.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  focusManager.setFocused(AppState.currentState !== "background");
  AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state !== "background"),
  );
}
