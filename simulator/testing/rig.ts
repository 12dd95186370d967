import { onTestFinished } from "vitest";
import { createSimulator, VINS, type SimulatorOptions } from "..";
import { TestClock } from "../../testing/testClock";

/** Monday 5 October 2026, 12:00 in Dubai. */
export const START = Date.parse("2026-10-05T08:00:00Z");

/** A listening simulator on a hand-moved clock, with the owner's token. */
export async function rig(options: SimulatorOptions = {}) {
  const clock = new TestClock(START);
  const sim = createSimulator({ clock, ...options });
  await sim.listen();
  onTestFinished(() => sim.close());
  const tokens = await sim.issueTokens("owner");

  async function call(
    path: string,
    body?: object,
    {
      token = tokens.access_token,
      ...init
    }: RequestInit & { token?: string } = {},
  ) {
    const reply = await fetch(sim.url + path, {
      method: body ? "POST" : "GET",
      headers: {
        authorization: `Bearer ${token}`,
        "content-type": "application/json",
      },
      body: JSON.stringify(body),
      ...init,
    });
    const json = reply.headers.get("content-type")?.includes("json");
    const content: any = await (json ? reply.json() : reply.text());
    return { status: reply.status, body: content, response: content.response };
  }

  return {
    sim,
    clock,
    tokens,
    call,
    car: sim.car(VINS.modelY),
    read: (vin = VINS.modelY, query = "") =>
      call(`/api/1/vehicles/${vin}/vehicle_data${query}`),
    signed: (name: string, body = {}, vin = VINS.modelY) =>
      call(`/proxy/api/1/vehicles/${vin}/command/${name}`, body),
    direct: (name: string, body = {}, vin = VINS.modelS) =>
      call(`/api/1/vehicles/${vin}/command/${name}`, body),
  };
}
