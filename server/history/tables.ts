import type { ChargeFacts, RejectReason } from "@companion/core/chargeSession";
import type { Trip } from "@companion/core/trip";
import type { Flag, Json, Time } from "../db/tables";

interface Place {
  lat: number | null;
  lon: number | null;
}

export interface TripRow {
  id: string;
  startAt: Time;
  endAt: Time;
  distanceKm: number;
  energyKWh: number | null;
  seen: Trip["seen"];
}

export interface SessionRow extends ChargeFacts, Place {
  id: string;
  startAt: Time;
  endAt: Time;
  /** `null`: eligible. */
  rejectReason: RejectReason | null;
}

export interface SampleRow {
  at: Time;
  powerKW: number | null;
  batteryPct: number | null;
}

declare module "../db/tables" {
  interface Tables {
    trips: TripRow & { vin: string };
    /** Grows during the drive, so it exists before its trip does. */
    tripPaths: { id: string; vin: string; startAt: Time; points: string };
    chargeSessions: SessionRow & { vin: string };
    chargeSamples: SampleRow & { vin: string };
    sessionPrices: { sessionId: string; linkId: string; costPerKWh: number };
    parkingSpots: Place & {
      id: string;
      vin: string;
      at: Time;
      /** The link of the user who added it by hand; `null` if it was recorded. */
      addedBy: string | null;
    };
    parkingNotes: {
      spotId: string;
      linkId: string;
      note: string;
      floor: string;
      photos: Json;
      /** This user has deleted a spot that others may still see. */
      hidden: Flag;
    };
  }
}
