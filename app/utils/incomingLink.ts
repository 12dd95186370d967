/** What Tesla or Apple answered. `grant` is the code or the identity token, or null with an `error`. */
export interface AuthAnswer {
  grant: string | null;
  state: string | null;
  error: string | null;
}

type IncomingLink =
  | ({ kind: "tesla" | "apple" } & AuthAnswer)
  | { kind: "invite"; serverUrl: string | null; invite: string | null };

/** Reads a deep link or the browser's address. Null when it holds nothing to act on. */
export function parseIncomingLink(link: string): IncomingLink | null {
  const { host, searchParams: query, hash } = new URL(link);
  const fragment = new URLSearchParams(hash.slice(1));
  const answer = (params: URLSearchParams, grant: string): AuthAnswer => ({
    grant: params.get(grant),
    state: params.get("state"),
    error: params.get("error"),
  });

  if (host === "linked" || query.has("linked")) {
    return { kind: "tesla", ...answer(query, "code") };
  }
  if (fragment.has("id_token") || fragment.has("error")) {
    return { kind: "apple", ...answer(fragment, "id_token") };
  }
  if (fragment.has("invite")) {
    return { kind: "invite", serverUrl: null, invite: fragment.get("invite") };
  }
  if (host === "server" && query.has("url")) {
    return {
      kind: "invite",
      serverUrl: query.get("url"),
      invite: query.get("invite"),
    };
  }
  return null;
}
