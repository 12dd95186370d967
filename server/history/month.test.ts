import { expect, test } from "vitest";
import { recordMonth } from "../../bench/recordedMonth";

test.each([
  ["polled", false],
  ["streamed", true],
])(
  "two %s days of commuting are recorded within one percent in km and kWh",
  async (_, streaming) => {
    const recorded = await recordMonth(streaming, 7, 2);
    expect(recorded).toMatchObject({ trips: 4, sessions: 2 });
    expect(recorded.kmErrorPct).toBeLessThan(1);
    expect(recorded.kWhErrorPct).toBeLessThan(1);
  },
);
