import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { searchStations } from "../server/stations/search";
import { storeSites } from "../server/stations/store";
import { importStations } from "./importStations";
import { withDatabase } from "./withDatabase";

test("an import reports bad files, follows closures, and changes nothing when it fails", async () => {
  const folder = mkdtempSync(join(tmpdir(), "stations-"));
  vi.stubEnv("DATA_DIR", folder).stubEnv("DATABASE_URL", "");
  vi.spyOn(console, "log").mockImplementation(() => {});
  const errors = vi.spyOn(console, "error").mockImplementation(() => {});
  onTestFinished(() => {
    vi.unstubAllEnvs().restoreAllMocks();
    rmSync(folder, { recursive: true });
  });
  const write = (name: string, json: unknown) =>
    writeFileSync(join(folder, name), JSON.stringify(json));
  const record = (ID: number, changes = {}) =>
    write(`DE/OCM-${ID}.json`, {
      ID,
      DataProviderID: 1,
      AddressInfo: {
        Title: `Site ${ID}`,
        Latitude: 50 + ID / 100,
        Longitude: 8,
      },
      Connections: [{ ConnectionTypeID: 33, PowerKW: 150 }],
      ...changes,
    });
  const found = () =>
    withDatabase(
      ({ db }) =>
        searchStations(db, { lat: 50, lon: 8, radiusKm: 25, minKW: 0 }),
      { DATA_DIR: folder },
    );
  mkdirSync(join(folder, "DE"));
  write("referencedata.json", {
    DataProviders: [
      { ID: 1, Title: "Open", IsOpenDataLicensed: true },
      { ID: 2, Title: "Closed", IsOpenDataLicensed: false },
    ],
    StatusTypes: [{ ID: 100, IsOperational: false }],
    Operators: [],
    SubmissionStatusTypes: [],
    UsageTypes: [],
  });
  record(1);
  record(2);
  record(3, { DataProviderID: 2 });
  record(4, { AddressInfo: { Title: "Lost", Latitude: 95, Longitude: 8 } });
  expect(await found()).toEqual([]);

  await importStations(folder, ["de"]);
  const sites = await found();
  expect(sites).toMatchObject([
    { id: "ocm-1", provider: "Open", connectors: [{ type: "CCS2", kw: 150 }] },
    { id: "ocm-2" },
  ]);
  expect(errors).toHaveBeenCalledWith(
    expect.stringContaining("OCM-4.json: AddressInfo.Latitude"),
  );

  record(2, { StatusTypeID: 100 });
  await expect(importStations(folder, ["DE", "FR"])).rejects.toThrow(
    "Nothing was imported",
  );
  await expect(
    withDatabase(({ db }) => storeSites(db, [sites[0], sites[0]], ["ocm-2"])),
  ).rejects.toThrow();
  expect(await found()).toEqual(sites);

  await importStations(folder, []);
  expect(await found()).toEqual([sites[0]]);
});
