import { z } from "zod";

export type ParamValue = string | number | boolean;
export type CommandParams = Record<string, ParamValue>;

interface Common {
  /** May be left out. Forms do not ask for it. */
  optional?: true;
  /** Tells where the car or its user is, so other drivers of the car never see it. */
  place?: true;
}

export interface NumberParam extends Common {
  kind: "number";
  min: number;
  max: number;
  /** Absent where any fraction is allowed. */
  step?: number;
  unit?: "%" | "A" | "°C" | "mph" | "s";
}

export interface ChoiceParam extends Common {
  kind: "choice";
  /** Tesla's values, by the name under which each is translated. */
  options: Record<string, string | number>;
}

export type ParamSpec =
  | NumberParam
  | ChoiceParam
  | (Common & { kind: "switch" | "pin" | "days" })
  | (Common & { kind: "text" | "destination"; maxLength: number });

export type ParamSpecs = Record<string, ParamSpec>;

/** The key under which Tesla nests the text of a destination. */
export const SHARED_TEXT = "android.intent.extra.TEXT";

/** Tesla's names for days 0 to 6. Its proxy refuses most short forms. */
export const dayNames = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

const DAY_LIST = new RegExp(
  `^(All|Weekdays|(${dayNames.join("|")})( *, *(${dayNames.join("|")})){0,6})$`,
  "i",
);

/** What a parameter takes, in the words of the API's errors and of the docs. */
export function describeParam(spec: ParamSpec): string {
  switch (spec.kind) {
    case "number": {
      const range = `from ${spec.min} to ${spec.max}${spec.unit ? ` ${spec.unit}` : ""}`;
      if (spec.step === 1) return `a whole number ${range}`;
      return `a number ${range}${spec.step ? ` in steps of ${spec.step}` : ""}`;
    }
    case "choice":
      return `one of ${Object.values(spec.options).join(", ")}`;
    case "switch":
      return "true or false";
    case "pin":
      return "a string of 4 digits";
    case "days":
      return "All, Weekdays, or English day names joined by commas";
    case "text":
    case "destination":
      return `text of 1 to ${spec.maxLength} characters`;
  }
}

function schemaOf(spec: ParamSpec): z.ZodType<ParamValue> {
  switch (spec.kind) {
    case "number": {
      const inRange = z.number().min(spec.min).max(spec.max);
      return spec.step ? inRange.multipleOf(spec.step) : inRange;
    }
    case "choice":
      return z.literal(Object.values(spec.options));
    case "switch":
      return z.boolean();
    case "pin":
      return z.string().regex(/^\d{4}$/);
    case "days":
      return z.string().trim().regex(DAY_LIST);
    case "text":
      return z
        .string()
        .trim()
        .min(1)
        .max(spec.maxLength)
        .regex(/^\P{Cc}*$/u);
    case "destination": {
      const text = schemaOf({ ...spec, kind: "text" });
      const nested = z.object({ [SHARED_TEXT]: text });
      return text.or(nested.transform((value) => value[SHARED_TEXT]));
    }
  }
}

export type ParamsCheck =
  | { ok: true; params: CommandParams }
  | { ok: false; field: string; message: string };

/** The message names the field and its range, and never repeats the value, which may be a PIN. */
export function checkParams(
  specs: ParamSpecs,
  given: Record<string, unknown>,
): ParamsCheck {
  const params: CommandParams = {};
  for (const [field, spec] of Object.entries(specs)) {
    if (given[field] === undefined && spec.optional) continue;
    const parsed = schemaOf(spec).safeParse(given[field]);
    if (!parsed.success) {
      const message = `${field} must be ${describeParam(spec)}`;
      return { ok: false, field, message };
    }
    params[field] = parsed.data;
  }
  const stray = Object.keys(given).find((key) => !Object.hasOwn(specs, key));
  if (stray === undefined) return { ok: true, params };
  const field = stray.slice(0, 40);
  const message = `${field} is not a parameter of this command`;
  return { ok: false, field, message };
}
