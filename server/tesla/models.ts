import type { Equipment } from "@companion/core/vehicle";
import { choiceOf } from "./wire";

type Badge = Partial<Pick<Equipment, "carType" | "trim">>;
type Series = "S" | "X" | "3" | "Y" | "C";

/** The VIN's tenth character, from 2010 on. */
const YEAR_CODES = "ABCDEFGHJKLMNPRSTVWXY123456789";

/** Gross kWh of the first Model S and X, by the number on the badge. */
const LEGACY_PACKS = { 60: 61, 70: 71, 75: 75, 85: 81.5, 90: 86, 100: 102 };

function seriesOf(vin: string, { carType }: Badge): Series | null {
  return (
    choiceOf<Series>(carType, {
      models: "S",
      models2: "S",
      lychee: "S",
      modelx: "X",
      tamarind: "X",
      model3: "3",
      modely: "Y",
      cybertruck: "C",
    }) ?? choiceOf<Series>(vin[3], { s: "S", x: "X", 3: "3", y: "Y", c: "C" })
  );
}

function yearOf(vin: string): number {
  return 2010 + YEAR_CODES.indexOf(vin.charAt(9));
}

/** A Model S or X from before the 2021 redesign. */
export function isLegacyModel(vin: string): boolean {
  const year = yearOf(vin);
  const oldMotor = /[1-4]/.test(vin.charAt(7));
  return (
    /[SX]/.test(vin.charAt(3)) && (year < 2021 || (year === 2021 && oldMotor))
  );
}

export function modelName(vin: string, badge: Badge): string {
  const series = seriesOf(vin, badge);
  if (series === null) return "Tesla";
  return series === "C" ? "Cybertruck" : `Model ${series}`;
}

function model3OrYPack(vin: string, trim: string): number | null {
  const year = yearOf(vin);
  const ironPhosphate = vin[6] === "F";
  if (trim.includes("74")) {
    if (year <= 2020) return 77;
    const lgCells = /^(LRW|XP7)/.test(vin);
    if (!lgCells) return 82;
    return year === 2021 ? 74.5 : 79;
  }
  if (trim === "62") return 65;
  if (trim !== "50" && !ironPhosphate) return null;
  if (year <= 2021) return ironPhosphate ? 55 : 52.5;
  return year <= 2024 ? 60.5 : 62.5;
}

/** The commonly cited gross capacity when new; `null` while several packs are possible. */
export function suggestedCapacityKWh(vin: string, badge: Badge): number | null {
  const series = seriesOf(vin, badge);
  const trim = badge.trim ?? "";
  if (series === null) return null;
  if (series === "C") return 123;
  if (series === "3" || series === "Y") return model3OrYPack(vin, trim);
  if (!isLegacyModel(vin)) return 99.5;
  return choiceOf(trim.replace(/\D/g, ""), LEGACY_PACKS);
}
