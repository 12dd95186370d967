import { loadSession } from "api/session";
import { restoreCache } from "api/storedCache";
import { watchLinks } from "./browser";
import { startCrashReports } from "./crashReports";
import { handleLink } from "./handleLink";
import { loadPreferences } from "./preferences";
import { clearUpAfterSignOut } from "./signOut";
import { watchDevice } from "./watchDevice";

/** All that comes before the first screen. It reads only the phone's storage, never the network. */
export async function startApp(): Promise<void> {
  void startCrashReports();
  watchDevice();
  // A store that cannot be read leaves its defaults, which lead to Welcome.
  await Promise.allSettled([loadPreferences(), loadSession(), restoreCache()]);
  clearUpAfterSignOut();
  watchLinks(handleLink);
}
