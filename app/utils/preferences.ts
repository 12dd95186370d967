import {
  defaultPreferences,
  preferencesSchema,
  type Preferences,
} from "@companion/core/account";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

function firstPreferences(): Preferences {
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === "ar" || languageCode === "en",
  );
  return {
    ...defaultPreferences,
    language: spoken?.languageCode === "ar" ? "ar" : "en",
  };
}

export const usePreferences = create<Preferences>()(
  persist(firstPreferences, {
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
