import {
  defaultPreferences,
  preferencesSchema,
  type Preferences,
} from "@companion/core/account";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The first of the phone's languages that the app speaks. */
export function phoneLanguage(): Preferences["language"] {
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === "ar" || languageCode === "en",
  );
  return spoken?.languageCode === "ar" ? "ar" : "en";
}

export const usePreferences = create<Preferences>()(
  persist(() => ({ ...defaultPreferences, language: phoneLanguage() }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored, current) =>
      preferencesSchema.safeParse(stored).data ?? current,
  }),
);

export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}
