import type { Preferences } from "@companion/core/account";
import { KM_PER_MILE, PSI_PER_BAR } from "@companion/core/units";
import type common from "i18n/en/common.json";

/** The shown value is `metric * factor + offset`. */
interface Scale {
  unit: keyof typeof common.units;
  decimals: number;
  factor: number;
  offset: number;
}

function scale(
  unit: Scale["unit"],
  decimals = 0,
  factor = 1,
  offset = 0,
): Scale {
  return { unit, decimals, factor, offset };
}

const metric = {
  percent: scale("percent"),
  distance: scale("km"),
  speed: scale("kmh"),
  temperature: scale("celsius"),
  pressure: scale("bar", 1),
  power: scale("kw", 1),
  energy: scale("kwh", 1),
  current: scale("amps"),
  efficiency: scale("whPerKm"),
};

export type Quantity = keyof typeof metric;

export const scales: Record<Preferences["units"], Record<Quantity, Scale>> = {
  metric,
  imperial: {
    ...metric,
    distance: scale("miles", 0, 1 / KM_PER_MILE),
    speed: scale("mph", 0, 1 / KM_PER_MILE),
    temperature: scale("fahrenheit", 0, 1.8, 32),
    pressure: scale("psi", 0, PSI_PER_BAR),
    efficiency: scale("whPerMile", 0, KM_PER_MILE),
  },
};
