import { z } from "zod";
import { latSchema, lonSchema } from "./geo";

export const parkingLimits = {
  noteLength: 500,
  floorLength: 40,
  photos: 6,
  ownSpots: 2000,
} as const;

function text(length: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(length)
    .refine((value) => !value.includes("\0"), "must not hold a NUL character");
}

/** What one user writes about a spot. */
export const parkingDetailsSchema = z.strictObject({
  note: text(parkingLimits.noteLength),
  /** Floor or spot, such as "B2 · 114". */
  floor: text(parkingLimits.floorLength),
  /** Names of files on the user's phone. The pictures never reach the server. */
  photos: z.array(text(300).min(1)).max(parkingLimits.photos),
});
export type ParkingDetails = z.infer<typeof parkingDetailsSchema>;

export const noParkingDetails: ParkingDetails = {
  note: "",
  floor: "",
  photos: [],
};

export const parkingPatchSchema = parkingDetailsSchema.partial();

/** Without `lat` and `lon`, the spot is where the car was last seen. */
export const newParkingSchema = parkingPatchSchema
  .extend({ lat: latSchema.optional(), lon: lonSchema.optional() })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ["lon"],
    error: "lat and lon must be given together",
  });

export const parkingSpotSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  at: z.iso.datetime(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  ...parkingDetailsSchema.shape,
});
export type ParkingSpot = z.infer<typeof parkingSpotSchema>;
