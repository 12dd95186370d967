export const regionUrls = {
  na: "https://fleet-api.prd.na.vn.cloud.tesla.com",
  eu: "https://fleet-api.prd.eu.vn.cloud.tesla.com",
} as const;

const FLEET_API_URL =
  /https:\/\/fleet-api\.prd\.[a-z]+\.vn\.cloud\.tesla\.(?:com|cn)(?![\w.:@-])/;

/** The Fleet API address that a reply names. Tokens follow it, so only Tesla's own hosts count. */
export function fleetApiUrlIn(text: unknown): string | null {
  return FLEET_API_URL.exec(String(text))?.[0] ?? null;
}

/** An authorization code begins with its account's region. */
export function regionUrlOfCode(code: string): string {
  return code.startsWith("EU_") ? regionUrls.eu : regionUrls.na;
}
