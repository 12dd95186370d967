import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ZodError } from "zod";
import { StartupError } from "../server/startupError";
import { readRecord, referenceSchema } from "../server/stations/openChargeMap";
import { type Site, storeSites } from "../server/stations/store";
import { readStorage, withDatabase } from "./withDatabase";

const PROGRESS_EVERY = 5000;

function readJson(file: string): unknown {
  return JSON.parse(readFileSync(file, "utf8").trim());
}

function reason(error: unknown): string {
  return error instanceof ZodError
    ? error.issues
        .map(({ path, message }) => `${path.join(".")}: ${message}`)
        .join("; ")
    : (error as Error).message;
}

function siteFiles(folder: string, countries: string[]): string[] {
  const names =
    countries.length > 0
      ? countries.map((code) => code.toUpperCase())
      : readdirSync(folder).filter((name) => /^[A-Z]{2}$/.test(name));
  return names.flatMap((country) =>
    readdirSync(join(folder, country))
      .filter((name) => name.endsWith(".json"))
      .map((name) => join(folder, country, name)),
  );
}

export async function importStations(
  folder: string,
  countries: string[],
): Promise<void> {
  const storage = readStorage();
  try {
    const reference = referenceSchema.parse(
      readJson(join(folder, "referencedata.json")),
    );
    const files = siteFiles(folder, countries);
    const records = new Map<string, Site | null>();
    let bad = 0;
    for (const [index, file] of files.entries()) {
      if (index % PROGRESS_EVERY === 0)
        console.log(`Reading file ${index + 1} of ${files.length}`);
      try {
        const { id, site } = readRecord(readJson(file), reference);
        records.set(id, site);
      } catch (error) {
        bad += 1;
        console.error(`${file}: ${reason(error)}`);
      }
    }
    const sites = [...records.values()].filter((site) => site !== null);
    if (sites.length === 0) throw new Error(`${folder} holds no usable site`);
    const withdrawn = [...records.keys()].filter((id) => !records.get(id));
    console.log("Storing");
    await withDatabase(({ db }) => storeSites(db, sites, withdrawn), storage);
    console.log(
      `Imported: ${sites.length}. Left out: ${withdrawn.length}. Bad files: ${bad}.`,
    );
  } catch (error) {
    throw new StartupError(`Nothing was imported: ${reason(error)}`);
  }
}
