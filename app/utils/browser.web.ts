export const returnTo: "app" | "web" = "web";

/** The page is left; the answer arrives in the address when the app loads again. */
export async function openAuthPage(url: string): Promise<null> {
  location.assign(url);
  return null;
}

export function watchLinks(handle: (link: string) => boolean): void {
  const read = (): void => {
    // Codes and tokens must not stay in the browser's history.
    if (handle(location.href))
      history.replaceState(null, "", location.pathname);
  };
  read();
  addEventListener("hashchange", read);
}
