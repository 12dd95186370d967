import type { Json } from "../db/tables";

declare module "../db/tables" {
  interface Tables {
    stations: { id: string; site: Json };
    /** What a search reads. `band` is a strip of latitude, so that one index narrows both axes. */
    stationPlugs: {
      stationId: string;
      band: number;
      lat: number;
      lon: number;
      type: string;
      kw: number;
    };
  }
}
