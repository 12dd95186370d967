const PRIVATE_KEY =
  /^(lat|lon|lng|vin|pin)$|latitude|longitude|position|token|authorization|cookie|password|nonce|invite|email/i;

const PRIVATE_TEXT = [
  // The query and fragment of an address carry positions, codes and identity tokens.
  /(?<=\S)[?#]\S*=\S*/g,
  /Bearer\s+\S+/gi,
  /\b[A-HJ-NPR-Z0-9]{17}\b/g,
  /-?\b\d{1,3}\.\d{3,}\b/g,
  /[\w-]{40,}(\.[\w-]+)*|eyJ[\w.-]+/g,
];

/** A copy of a crash report's part without positions, VINs or tokens. */
export function scrub<Value>(value: Value): Value {
  return JSON.parse(
    JSON.stringify(value, (key, item: unknown) => {
      if (PRIVATE_KEY.test(key)) return undefined;
      if (typeof item !== "string" || key === "timestamp") return item;
      return PRIVATE_TEXT.reduce(
        (text, pattern) => text.replace(pattern, "[removed]"),
        item,
      );
    }),
  ) as Value;
}
