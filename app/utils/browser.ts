import { APP_SCHEME } from "@companion/core/account";
import * as Linking from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

/** Where the server sends Tesla's and Apple's answers. */
export const returnTo: "app" | "web" = "app";

/** Opens a sign-in page in the system browser. Gives the link it returned by, or null if closed. */
export async function openAuthPage(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, `${APP_SCHEME}://`);
  return result.type === "success" ? result.url : null;
}

/** `handle` gets the link that opened the app, and each later one. */
export function watchLinks(handle: (link: string) => boolean): void {
  const opening = Linking.getLinkingURL();
  if (opening) handle(opening);
  Linking.addEventListener("url", ({ url }) => handle(url));
}
