import type { CarState } from "./state";

interface Model {
  /** VIN positions 1 to 8, and 10 to 11. */
  vin: [string, string];
  state: Partial<CarState>;
  /** The model's own part of `vehicle_config`. */
  config: {
    car_type: string;
    trim_badging: string | null;
    exterior_color: string;
    rear_seat_heaters: number;
    has_seat_cooling?: boolean;
    sun_roof_installed: number | null;
  };
  wheelHeater: boolean;
  bioweaponMode: boolean;
  sentry: boolean;
}

export const MODELS: Record<CarState["model"], Model> = {
  modelY: {
    vin: ["LRWYGCEK", "RC"],
    state: {},
    config: {
      car_type: "modely",
      trim_badging: "74d",
      exterior_color: "PearlWhite",
      rear_seat_heaters: 1,
      has_seat_cooling: false,
      sun_roof_installed: null,
    },
    wheelHeater: true,
    bioweaponMode: true,
    sentry: true,
  },
  modelS: {
    vin: ["5YJSA7E2", "GF"],
    state: {
      name: "Model S",
      firmware: "2022.8.10.16",
      signing: false,
      keyPaired: false,
      canStream: false,
      capacityKWh: 86,
      ratedWhPerKm: 185,
      odometerKm: 168_400,
      tireFl: null,
      tireFr: null,
      tireRl: null,
      tireRr: null,
    },
    config: {
      car_type: "models2",
      trim_badging: "90d",
      exterior_color: "MidnightSilver",
      rear_seat_heaters: 0,
      sun_roof_installed: 2,
    },
    wheelHeater: false,
    bioweaponMode: false,
    sentry: false,
  },
  model3: {
    vin: ["LRW3F7FS", "NC"],
    state: {
      name: "Model 3",
      capacityKWh: 60.5,
      ratedWhPerKm: 138,
      odometerKm: 51_920,
    },
    config: {
      car_type: "model3",
      trim_badging: "50",
      exterior_color: "DeepBlue",
      rear_seat_heaters: 1,
      has_seat_cooling: false,
      sun_roof_installed: null,
    },
    wheelHeater: true,
    bioweaponMode: false,
    sentry: true,
  },
  cybertruck: {
    vin: ["7G2CEHED", "SA"],
    state: {
      name: "Cybertruck",
      capacityKWh: 123,
      ratedWhPerKm: 240,
      odometerKm: 8_150,
    },
    config: {
      car_type: "cybertruck",
      trim_badging: null,
      exterior_color: "StainlessSteel",
      rear_seat_heaters: 1,
      has_seat_cooling: true,
      sun_roof_installed: null,
    },
    wheelHeater: true,
    bioweaponMode: true,
    sentry: true,
  },
};

// A character's value in the check digit is its position here, modulo 10.
const VIN_ALPHABET = "0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ";
const VIN_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

export function makeVin(model: CarState["model"], serial: number): string {
  const [head, yearAndPlant] = MODELS[model].vin;
  const tail = `${yearAndPlant}${900_000 + serial}`;
  const sum = VIN_WEIGHTS.reduce(
    (total, weight, index) =>
      total +
      weight * (VIN_ALPHABET.indexOf(`${head}0${tail}`.charAt(index)) % 10),
    0,
  );
  return `${head}${"0123456789X".charAt(sum % 11)}${tail}`;
}
