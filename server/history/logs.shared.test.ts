import { AC_EFFICIENCY } from "@companion/core/chargeSession";
import { HOUR } from "@companion/core/time";
import { KM_PER_MILE } from "@companion/core/units";
import { expect, test } from "vitest";
import {
  type LogEntry,
  replay,
  teslaFiLog,
  telemetryLog,
} from "../../testing/recordedLogs";
import { testWorld } from "../../testing/testWorld";

/** What the server makes of a log, oldest first. */
async function recorded(log: LogEntry[]) {
  const world = await testWorld();
  const { user, vin, path } = await world.ownerOf({ asleep: true });
  await replay(world, vin, log);
  await world.advance(HOUR);
  const list = async (name: string) =>
    (await user.get(`${path}/${name}`)).items.reverse();
  return { trips: await list("trips"), sessions: await list("sessions") };
}

const miles = (count: number) => expect.closeTo(count * KM_PER_MILE, 1);

test("a day of TeslaFi polls is two drives and an AC charge from 57 to 70 %", async () => {
  const { trips, sessions } = await recorded(
    teslaFiLog("teslafi_models_2016_drives_and_charge.csv"),
  );
  expect(trips).toMatchObject([
    { distanceKm: miles(1.1436) },
    { distanceKm: miles(3.114) },
  ]);
  expect(sessions).toMatchObject([
    { type: "AC", startPct: 57, endPct: 70, rejectReason: "change too small" },
  ]);
  expect(sessions[0].energyAddedKWh * AC_EFFICIENCY).toBeCloseTo(10.11);
});

test.each([true, false])(
  "a parked night in which the clocks go back holds nothing (times mended: %s)",
  async (mendClockChange) => {
    const log = teslaFiLog("teslafi_2019_dst_fallback.csv", {
      mendClockChange,
    });
    expect(await recorded(log)).toEqual({ trips: [], sessions: [] });
  },
);

test("a streamed round trip is one drive, with the hole in its log marked", async () => {
  const { trips, sessions } = await recorded(
    telemetryLog("telemetry_model3_short_drive.jsonl"),
  );
  expect(trips).toMatchObject([{ distanceKm: miles(1.856), seen: "part" }]);
  expect(trips[0].path).toHaveLength(6);
  expect(trips[0].unseenLegs).toEqual([4]);
  expect(sessions).toEqual([]);
});

test("a streamed Supercharger stop is one DC charge from 2 to 52 %", async () => {
  const { trips, sessions } = await recorded(
    telemetryLog("telemetry_model3_supercharge.jsonl"),
  );
  expect(trips).toEqual([]);
  expect(sessions).toMatchObject([
    {
      type: "DC",
      startPct: 2,
      endPct: 52,
      energyAddedKWh: expect.closeTo(36.26),
      rejectReason: "not AC",
    },
  ]);
});
