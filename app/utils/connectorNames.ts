import type { connectorTypes } from "@companion/core/station";

/** As printed on chargers, in every language. */
export const connectorNames: Record<(typeof connectorTypes)[number], string> = {
  CCS2: "CCS2",
  CCS1: "CCS1",
  TYPE2: "Type 2",
  TYPE1: "Type 1",
  CHADEMO: "CHAdeMO",
  GBT_DC: "GB/T",
  TESLA: "Tesla",
};
