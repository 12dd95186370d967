import { nominalCapacityRange } from "@companion/core/vehicle";
import { api } from "api/client";
import { FormSheet } from "components/kit/FormSheet";
import { NumberField } from "components/kit/NumberField";
import { useFormat } from "hooks/useFormat";
import { useNumberInput } from "hooks/useNumberInput";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function NominalCapacityScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const path = useVehiclePath("");
  const { nominalCapacityKWh: saved, nominalCapacitySource } = useVehicle();
  const corrected = nominalCapacitySource === "owner";
  const { value, changed, problem, field } = useNumberInput(
    corrected ? saved : null,
    { ...nominalCapacityRange, optional: true },
  );

  return (
    <FormSheet
      title={t("insights.nominal.title")}
      body={value === undefined ? undefined : { nominalCapacityKWh: value }}
      changed={changed}
      send={(patch) => api.patch(path, patch)}
      invalidates={["/vehicles"]}
    >
      {(showErrors) => (
        <NumberField
          label={t("insights.nominal.label")}
          {...field}
          placeholder={corrected ? undefined : format.editable(saved)}
          suffix={format.unit("energy")}
          hint={t("insights.nominal.hint")}
          error={showErrors ? problem : undefined}
          testID="nominal-input"
        />
      )}
    </FormSheet>
  );
}
