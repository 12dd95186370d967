import type { Preferences } from "@companion/core/account";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import { directionOf } from "utils/direction";

const RESTARTED_FOR = "restartedForDirection";

/**
 * Native views take their direction at start-up, so a change needs a restart.
 * The attempt is recorded first: a phone that ignores it is not restarted again.
 */
export async function applyDirection(
  language: Preferences["language"],
): Promise<void> {
  const direction = directionOf(language);
  const rightToLeft = direction === "rtl";
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);

  if (I18nManager.isRTL === rightToLeft) {
    await AsyncStorage.removeItem(RESTARTED_FOR);
  } else if ((await AsyncStorage.getItem(RESTARTED_FOR)) !== direction) {
    await AsyncStorage.setItem(RESTARTED_FOR, direction);
    await reloadAppAsync("The layout direction changed");
  }
}
