import { i18n } from "i18n";
import { setPreferences } from "utils/preferences";
import { ar } from "./ar";
import { en } from "./en";
import { errorText } from "./errorText";

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(node: object, path: string): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[`${path}.${key}`, value]]
      : flatten(value, `${path}.${key}`),
  );
}

/** Each key, with its plural forms as one, and the placeholders that it uses. */
function placeholders(entries: [string, string][]) {
  const found: Record<string, string[]> = {};
  for (const [key, text] of entries) {
    const base = key.replace(PLURAL, "");
    const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
    found[base] = [...new Set([...(found[base] ?? []), ...names])].sort();
  }
  return found;
}

describe.each(Object.keys(en))("the %s texts", (area) => {
  const english = flatten(en[area], area);
  const arabic = flatten(ar[area], area);

  it("have the same keys and placeholders in both languages", () => {
    expect(placeholders(arabic)).toEqual(placeholders(english));
  });

  it("have all six plural forms in Arabic", () => {
    const keys = new Set(arabic.map(([key]) => key));
    const needed = english
      .filter(([key]) => key.endsWith("_one"))
      .flatMap(([key]) =>
        ["zero", "one", "two", "few", "many", "other"].map((form) =>
          key.replace(PLURAL, `_${form}`),
        ),
      );
    expect(needed.filter((key) => !keys.has(key))).toEqual([]);
  });

  it("hold no Arabic text with a digit that would ignore the numerals setting", () => {
    expect(
      arabic.filter(([, text]) => /\p{Nd}/u.test(text.replace(/{{.*?}}/g, ""))),
    ).toEqual([]);
  });
});

it("writes interpolated numbers in the chosen numerals", () => {
  setPreferences({ language: "ar", arabicDigits: true });
  expect(i18n.t("common.age.minutes", { count: 5 })).toBe("قبل ٥ دقائق");
  setPreferences({ arabicDigits: false });
  expect(i18n.t("common.age.minutes", { count: 11 })).toBe("قبل 11 دقيقة");
});

it("isolates a name in the other script and leaves its digits alone", () => {
  setPreferences({ language: "ar", arabicDigits: true });
  expect(i18n.t("common.more", { label: "Model 3" })).toBe(
    "زيادة \u2068Model 3\u2069",
  );
});

it("keeps a name that looks like a translation directive as text", () => {
  setPreferences({ language: "en" });
  expect(i18n.t("common.more", { label: "$t(common.save) <b>" })).toBe(
    "Increase $t(common.save) <b>",
  );
});

it("translates an error by its code, with a fallback", () => {
  setPreferences({ language: "en" });
  expect(errorText("number_missing")).toBe("Enter a number.");
  expect(errorText({ code: "number_missing" })).toBe("Enter a number.");
  for (const stranger of ["never_heard_of", new Error("boom"), null]) {
    expect(errorText(stranger)).toBe(en.common.errors.unknown);
  }
});
