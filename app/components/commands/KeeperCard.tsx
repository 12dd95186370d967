import { keeperModes } from "@companion/core/commandCatalogue";
import { Card } from "components/kit/Card";
import { Field } from "components/kit/Field";
import { Segmented } from "components/kit/Segmented";
import { useCommand } from "hooks/useCommand";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CommandStatus } from "./CommandStatus";

const modes = Object.keys(keeperModes) as (keyof typeof keeperModes)[];

/** Shows only the mode that the car has confirmed: a dog may depend on it. */
export function KeeperCard(): ReactElement {
  const { t } = useTranslation();
  const mode = useSnapshot(({ keeperMode }) => keeperMode);
  const control = useCommand("set_climate_keeper_mode");
  const label = t("commands.names.set_climate_keeper_mode");

  return (
    <Card>
      <Field label={label} hint={t("commands.climate.keeperHint")}>
        <Segmented
          label={label}
          options={modes.map((value) => ({
            value,
            label: t(`commands.options.${value}`),
          }))}
          value={mode}
          onChange={(chosen) =>
            void control.send("set_climate_keeper_mode", {
              climate_keeper_mode: keeperModes[chosen],
            })
          }
          disabled={control.disabled}
          testID="keeper"
        />
      </Field>
      <CommandStatus control={control} testID="keeper-status" />
    </Card>
  );
}
