import type {
  NumberParam,
  ParamSpec,
  ParamValue,
} from "@companion/core/commandParams";
import { Chips } from "components/kit/Chips";
import { Field } from "components/kit/Field";
import { Segmented } from "components/kit/Segmented";
import { Stepper } from "components/kit/Stepper";
import { TextField } from "components/kit/TextField";
import { useCommandText } from "hooks/useCommandText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toLatinDigits } from "utils/digits";

const PIN_DIGITS = 4;
const HALF_HOUR_S = 1800;
const MOST_SEGMENTS = 4;

interface ParamFieldProps {
  param: string;
  spec: ParamSpec;
  value: ParamValue;
  invalid: boolean;
  onChange: (value: ParamValue) => void;
}

function stepOf({ unit, step }: NumberParam): number | undefined {
  return unit === "s" ? HALF_HOUR_S : step;
}

export function ParamField({
  param,
  spec,
  value,
  invalid,
  onChange,
}: ParamFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = useCommandText();
  const field = { label: text.label(param), testID: `param-${param}` };

  switch (spec.kind) {
    case "number":
      return (
        <Field label={field.label}>
          <Stepper
            {...field}
            value={Number(value)}
            min={spec.min}
            max={spec.max}
            step={stepOf(spec)}
            format={(shown) => text.value(spec, shown)}
            onChange={onChange}
          />
        </Field>
      );
    case "switch":
    case "choice": {
      const values: ParamValue[] =
        spec.kind === "choice" ? Object.values(spec.options) : [false, true];
      const Choice = values.length > MOST_SEGMENTS ? Chips : Segmented;
      return (
        <Field label={field.label}>
          <Choice
            {...field}
            options={values.map((option) => ({
              value: String(option),
              label: text.value(spec, option),
            }))}
            value={String(value)}
            onChange={(chosen) =>
              onChange(values.find((option) => String(option) === chosen)!)
            }
          />
        </Field>
      );
    }
    case "pin":
      return (
        <TextField
          {...field}
          value={String(value)}
          onChangeText={(typed) =>
            onChange(
              toLatinDigits(typed).replace(/\D/g, "").slice(0, PIN_DIGITS),
            )
          }
          error={
            invalid ? t("commands.form.pin", { digits: PIN_DIGITS }) : undefined
          }
          hint={t("commands.form.pinHint")}
          inputMode="numeric"
          autoComplete="off"
          secureTextEntry
          ltr
        />
      );
    default:
      return (
        <TextField
          {...field}
          value={String(value)}
          onChangeText={onChange}
          maxLength={"maxLength" in spec ? spec.maxLength : undefined}
          error={invalid ? t("commands.form.text") : undefined}
        />
      );
  }
}
