import { toLatinDigits } from "./digits";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

type ServerAddress =
  | { serverUrl: string; invite: string | null; error: null }
  | { error: "server_address_invalid" | "server_address_insecure" };

/** Reads an address as people type or paste it, an invite link included. */
export function parseServerAddress(typed: string): ServerAddress {
  const text = toLatinDigits(typed).trim();
  const hasScheme = text.includes("://");
  let url: URL;
  try {
    url = new URL(hasScheme ? text : `https://${text}`);
  } catch {
    return { error: "server_address_invalid" };
  }
  // "https://good.example@evil.example" reads like one server and names another.
  if (!/^https?:$/.test(url.protocol) || url.username || /\s/.test(text)) {
    return { error: "server_address_invalid" };
  }
  const isLocal = LOOPBACK.test(url.hostname);
  if (url.protocol === "http:" && !isLocal) {
    return { error: "server_address_insecure" };
  }
  const protocol = isLocal && !hasScheme ? "http:" : url.protocol;
  return {
    serverUrl: `${protocol}//${url.host}`,
    invite: new URLSearchParams(url.hash.slice(1)).get("invite"),
    error: null,
  };
}
