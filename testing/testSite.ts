import { expect, onTestFinished } from "vitest";
import type { Client } from "./client";
import { eventually } from "./program";
import { startRelay } from "./relay";
import { type SiteOptions, startSite } from "./site";

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A site that closes when the test ends. */
export async function testSite(options?: SiteOptions) {
  const site = await startSite(options);
  onTestFinished(site.close);
  return site;
}

export async function testRelay(address: string) {
  const relay = await startRelay(address);
  onTestFinished(relay.close);
  return relay;
}

/** Sends a command, and returns its row once it has ended. */
export async function command(
  user: Client,
  path: string,
  name: string,
  params = {},
) {
  const { id } = await user.post(`${path}/commands`, { command: name, params });
  return eventually(async () => {
    const row = await user.get(`${path}/commands/${id}`);
    expect(row.status).not.toBe("pending");
    return row;
  });
}

export function snapshotShows(user: Client, path: string, values: object) {
  return eventually(async () =>
    expect(await user.get(`${path}/snapshot`)).toMatchObject(values),
  );
}

export async function allPages(user: Client, path: string) {
  const items: any[] = [];
  for (let query = ""; ;) {
    const page = await user.get(path + query);
    items.push(...page.items);
    if (!page.next) return items;
    query = `?cursor=${page.next}`;
  }
}
