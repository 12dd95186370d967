import type { CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import { checkCommand, paramsOf } from "@companion/core/commandRules";
import { Txt } from "components/kit/Txt";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { askedParams } from "utils/commandDefaults";
import { ParamField } from "./ParamField";

interface CommandParamsFormProps {
  command: CommandName;
  value: CommandParams;
  onChange: (params: CommandParams) => void;
  /** Once the user has tried to send or save. */
  showErrors?: boolean;
}

/** A command's fields, as the catalogue declares them. The parent spaces them. */
export function CommandParamsForm({
  command,
  value,
  onChange,
  showErrors = false,
}: CommandParamsFormProps): ReactElement {
  const { t } = useTranslation();
  const specs = paramsOf(command, useVehicle().maxCurrentA);
  const check = checkCommand(command, value);
  const invalid = check.ok ? null : check.field;

  return (
    <>
      {askedParams(command).map(([param]) => {
        if (param === "lon") return null;
        if (param === "lat")
          return (
            <Txt
              key={param}
              variant="caption"
              tone={invalid === param ? "danger" : "muted"}
            >
              {t(
                invalid === param
                  ? "commands.form.noPlace"
                  : "commands.form.place",
              )}
            </Txt>
          );
        return (
          <ParamField
            key={param}
            param={param}
            spec={specs[param]!}
            value={value[param] ?? ""}
            invalid={showErrors && invalid === param}
            onChange={(next) => onChange({ ...value, [param]: next })}
          />
        );
      })}
    </>
  );
}
