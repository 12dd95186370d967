import type { Preferences } from "@companion/core/account";
import { directionOf } from "utils/direction";

export async function applyDirection(
  language: Preferences["language"],
): Promise<void> {
  document.documentElement.lang = language;
  document.documentElement.dir = directionOf(language);
}
