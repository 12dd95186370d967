import { i18n } from "i18n";
import { en } from "./en";

function codeOf(error: unknown): unknown {
  return error instanceof Object && "code" in error ? error.code : error;
}

/** Words for an error code, or for anything thrown that has one, from whichever area knows it. */
export function errorText(
  error: unknown,
  values: Record<string, string | number> = {},
): string {
  const code = String(codeOf(error));
  return i18n.t(
    Object.keys(en).map((area) => `${area}.errors.${code}`),
    { replace: values, defaultValue: i18n.t("common.errors.unknown") },
  );
}
