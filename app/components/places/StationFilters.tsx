import { connectorTypes, radiusRange } from "@companion/core/station";
import { Chips } from "components/kit/Chips";
import { Field } from "components/kit/Field";
import { Stepper } from "components/kit/Stepper";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { connectorNames } from "utils/connectorNames";

export interface StationFilter {
  radiusKm: number;
  connector?: string;
  minKW?: number;
}

const ANY = "any";
const POWERS_KW = [22, 50, 150];

interface StationFiltersProps {
  value: StationFilter;
  onChange: (filter: StationFilter) => void;
}

export function StationFilters({
  value,
  onChange,
}: StationFiltersProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const any = { value: ANY, label: t("places.stations.any") };
  return (
    <>
      <Field label={t("places.stations.connector")}>
        <Chips
          label={t("places.stations.connector")}
          options={[
            any,
            ...connectorTypes.map((type) => ({
              value: type,
              label: connectorNames[type],
            })),
          ]}
          value={value.connector ?? ANY}
          onChange={(type) =>
            onChange({ ...value, connector: type === ANY ? undefined : type })
          }
          testID="connector"
        />
      </Field>
      <Field label={t("places.stations.power")}>
        <Chips
          label={t("places.stations.power")}
          options={[
            any,
            ...POWERS_KW.map((kw) => ({
              value: String(kw),
              label: `${format.number(kw)} ${format.unit("power")}`,
            })),
          ]}
          value={String(value.minKW ?? ANY)}
          onChange={(kw) =>
            onChange({ ...value, minKW: kw === ANY ? undefined : Number(kw) })
          }
          testID="min-power"
        />
      </Field>
      <Field label={t("places.stations.radius")}>
        <Stepper
          label={t("places.stations.radius")}
          value={value.radiusKm}
          min={radiusRange.min}
          max={radiusRange.max}
          step={5}
          format={(km) => format.distance(km)}
          onChange={(radiusKm) => onChange({ ...value, radiusKm })}
          testID="radius"
        />
      </Field>
    </>
  );
}
