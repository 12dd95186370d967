import {
  defaultPreferences,
  preferencesSchema,
  type Preferences,
  type User,
} from "@companion/core/account";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "api/client";
import { useSession } from "api/session";
import { shallow } from "zustand/shallow";
import { setPreferences, usePreferences } from "./preferences";

/** Set from a choice on this phone until the server has it. Stored, since Arabic restarts the app. */
const UNSENT_KEY = "preferencesUnsent";

let lastSync = Promise.resolve();

async function exchange(): Promise<void> {
  if (useSession.getState().token === null) return;
  const local = usePreferences.getState();
  const unchanged = (): boolean => shallow(local, usePreferences.getState());

  if ((await AsyncStorage.getItem(UNSENT_KEY)) !== null) {
    await api.patch("/me", local);
    if (unchanged()) await AsyncStorage.removeItem(UNSENT_KEY);
    return;
  }
  const stored = preferencesSchema.parse(await api.get<User>("/me"));
  if (shallow(stored, local) || !unchanged()) return;
  // An account that has chosen nothing takes the phone's language, so that its alerts are in it.
  if (shallow(stored, defaultPreferences)) await api.patch("/me", local);
  else setPreferences(stored);
}

/** Brings the phone's and the account's preferences into step. A failure waits for the next connect. */
export function syncPreferences(): Promise<void> {
  lastSync = lastSync.then(exchange).catch(() => undefined);
  return lastSync;
}

export async function choosePreferences(
  choice: Partial<Preferences>,
): Promise<void> {
  await AsyncStorage.setItem(UNSENT_KEY, "true");
  setPreferences(choice);
  await syncPreferences();
}
