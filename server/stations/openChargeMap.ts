import { latSchema, lonSchema } from "@companion/core/geo";
import { z } from "zod";
import type { Site } from "./store";

const text = z
  .string()
  .transform((value) => value.replaceAll("\0", "").trim().slice(0, 200));
const id = z.number().nullish();
const entries = z
  .array(
    z.object({
      ID: z.number(),
      Title: text.nullish(),
      IsOpenDataLicensed: z.boolean().nullish(),
      IsOperational: z.boolean().nullish(),
      IsLive: z.boolean().nullish(),
    }),
  )
  .transform((list) => new Map(list.map((entry) => [entry.ID, entry])));

/** The export's `referencedata.json`, which explains the numbers in each site's file. */
export const referenceSchema = z.object({
  DataProviders: entries,
  Operators: entries,
  StatusTypes: entries,
  SubmissionStatusTypes: entries,
  UsageTypes: entries,
});

const recordSchema = z.object({
  ID: z.number().int(),
  DataProviderID: z.number(),
  OperatorID: id,
  UsageTypeID: id,
  StatusTypeID: id,
  SubmissionStatusTypeID: id,
  AddressInfo: z.object({
    Title: text,
    Town: text.nullish(),
    Latitude: latSchema,
    Longitude: lonSchema,
  }),
  Connections: z
    .array(
      z.object({
        ConnectionTypeID: id,
        StatusTypeID: id,
        PowerKW: z.number().nullish(),
      }),
    )
    .nullish(),
});

const connectorOf: Record<number, Site["connectors"][number]["type"]> = {
  1: "TYPE1",
  2: "CHADEMO",
  25: "TYPE2",
  27: "TESLA",
  30: "TESLA",
  32: "CCS1",
  33: "CCS2",
  1036: "TYPE2",
  1040: "GBT_DC",
};

/** `site` is null for one that is private, closed, unpublished, not openly licensed or without a usable plug. Throws on a bad record. */
export function readRecord(
  json: unknown,
  reference: z.infer<typeof referenceSchema>,
): { id: string; site: Site | null } {
  const record = recordSchema.parse(json);
  const id = `ocm-${record.ID}`;
  const works = (status?: number | null): boolean =>
    reference.StatusTypes.get(status ?? -1)?.IsOperational !== false;
  const plugs = (record.Connections ?? []).flatMap(
    ({ ConnectionTypeID, PowerKW: kw, StatusTypeID }) => {
      const type = connectorOf[ConnectionTypeID ?? -1];
      return type && kw && kw > 0 && works(StatusTypeID) ? { type, kw } : [];
    },
  );
  const provider = reference.DataProviders.get(record.DataProviderID);
  if (
    !provider?.IsOpenDataLicensed ||
    !provider.Title ||
    plugs.length === 0 ||
    !works(record.StatusTypeID) ||
    reference.SubmissionStatusTypes.get(record.SubmissionStatusTypeID ?? -1)
      ?.IsLive === false ||
    reference.UsageTypes.get(record.UsageTypeID ?? -1)?.Title?.startsWith(
      "Private -",
    )
  )
    return { id, site: null };

  const { Title, Town, Latitude, Longitude } = record.AddressInfo;
  const operator = reference.Operators.get(record.OperatorID ?? -1)?.Title;
  return {
    id,
    site: {
      id,
      name: Title,
      // Placeholders are in brackets, such as "(Unknown Operator)".
      operator: operator && !operator.startsWith("(") ? operator : null,
      town: Town || null,
      lat: Latitude,
      lon: Longitude,
      connectors: [
        ...new Map(
          plugs.map((plug) => [`${plug.type} ${plug.kw}`, plug]),
        ).values(),
      ],
      provider: provider.Title,
    },
  };
}
