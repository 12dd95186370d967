import { ACCESS_COMMANDS } from "./access";
import { CHARGING_COMMANDS } from "./charging";
import { CLIMATE_COMMANDS } from "./climate";
import { INFOTAINMENT_COMMANDS } from "./infotainment";

export const COMMANDS = new Map(
  Object.entries({
    ...ACCESS_COMMANDS,
    ...CLIMATE_COMMANDS,
    ...CHARGING_COMMANDS,
    ...INFOTAINMENT_COMMANDS,
  }),
);
