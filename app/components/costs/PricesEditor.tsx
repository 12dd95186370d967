import {
  priceRanges,
  type PriceSettings,
  pricesSchema,
} from "@companion/core/prices";
import { api } from "api/client";
import { NumberField } from "components/kit/NumberField";
import { TextField } from "components/kit/TextField";
import { Txt } from "components/kit/Txt";
import { getLocales } from "expo-localization";
import { useNumberInput } from "hooks/useNumberInput";
import { useVehiclePath } from "hooks/useVehicle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "components/kit/FormSheet";

const names = ["electricityPerKWh", "petrolPerLitre", "petrolL100km"] as const;

export function PricesEditor({
  saved,
}: {
  saved: PriceSettings;
}): ReactElement {
  const { t } = useTranslation();
  const analyticsPath = useVehiclePath("/analytics");
  const initialCurrency = saved.currency ?? getLocales()[0].currencyCode ?? "";
  const [currency, setCurrency] = useState(initialCurrency);
  const inputs = {
    electricityPerKWh: useNumberInput(
      saved.electricityPerKWh,
      priceRanges.electricityPerKWh,
    ),
    petrolPerLitre: useNumberInput(
      saved.petrolPerLitre,
      priceRanges.petrolPerLitre,
    ),
    petrolL100km: useNumberInput(saved.petrolL100km, priceRanges.petrolL100km),
  };
  const { data: body } = pricesSchema.safeParse({
    ...Object.fromEntries(names.map((name) => [name, inputs[name].value])),
    currency,
  });
  const knownCurrency = pricesSchema.shape.currency.safeParse(currency).success;

  return (
    <FormSheet
      title={t("insights.prices.title")}
      body={body}
      changed={
        currency !== initialCurrency ||
        names.some((name) => inputs[name].changed)
      }
      send={(prices) => api.put("/prices", prices)}
      invalidates={["/prices", analyticsPath]}
    >
      {(showErrors) => (
        <>
          <Txt tone="muted">{t("insights.prices.note")}</Txt>
          {names.map((name) => (
            <NumberField
              key={name}
              label={t(`insights.prices.${name}`, { distance: 100 })}
              {...inputs[name].field}
              error={showErrors ? inputs[name].problem : undefined}
              testID={name}
            />
          ))}
          <TextField
            label={t("insights.prices.currency")}
            value={currency}
            onChangeText={setCurrency}
            hint={
              saved.currency ? t("insights.prices.currencyHint") : undefined
            }
            error={
              showErrors && !knownCurrency
                ? t("insights.prices.currencyInvalid")
                : undefined
            }
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={10}
            ltr
            testID="currency"
          />
        </>
      )}
    </FormSheet>
  );
}
