import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, snapshotSchema } from "@companion/core/snapshot";
import fc from "fast-check";
import { expect, test } from "vitest";
import { telemetryFields } from "./telemetryFields";
import { SignalDecoder, type Signals } from "./telemetrySignals";

function after(...batches: Signals[]) {
  const decoder = new SignalDecoder();
  return batches.reduce(
    (car, batch) => mergeReading(car, decoder.decode(batch, car)),
    emptySnapshot,
  );
}

test("an invalid gear is Park, unless the car is moving", () => {
  expect(
    after({ Gear: "ShiftStateD", VehicleSpeed: 50 }, { Gear: null }).state,
  ).toBe("driving");
  expect(
    after(
      { Gear: "ShiftStateD", VehicleSpeed: 50 },
      { Gear: null },
      { VehicleSpeed: null },
    ).gear,
  ).toBe("P");
});

test("drive power comes from fields of different batches", () => {
  expect(
    after({ Gear: "ShiftStateD", PackVoltage: 400 }, { PackCurrent: -50 })
      .powerKW,
  ).toBe(20);
  expect(after({ Gear: "ShiftStateD", PackCurrent: -50 }).powerKW).toBeNull();
});

test("an AC charge shows the charger's power, which ends with the charge", () => {
  const charge = {
    DetailedChargeState: "DetailedChargeStateCharging",
    FastChargerPresent: false,
    ACChargingPower: 11,
    DCChargingPower: 10.1,
    TimeToFullCharge: 1.5,
  };
  expect(after(charge)).toMatchObject({
    chargerType: "AC",
    powerKW: 11,
    minutesToFull: 90,
  });
  expect(
    after(charge, { DetailedChargeState: "DetailedChargeStateStopped" }),
  ).toMatchObject({ chargePowerKW: 0, minutesToFull: null });
});

test("the driver sits on the right in a right-hand-drive car", () => {
  const batch = {
    HvacLeftTemperatureRequest: 20,
    HvacRightTemperatureRequest: 24,
  };
  expect(
    new SignalDecoder().decode(batch, emptySnapshot, { rightHandDrive: true }),
  ).toMatchObject({ driverTempC: 24, passengerTempC: 20 });
});

test("a route line is read with or without its wrapper", () => {
  const line = "_p~iF~ps|U".repeat(20);
  const wrapped = Buffer.concat([
    Buffer.from([0x0a, 0xc8, 0x01]),
    Buffer.from(line),
    Buffer.from([0x12, 0]),
  ]);
  for (const bytes of [Buffer.from(line), wrapped])
    expect(
      after({ MinutesToArrival: 5, RouteLine: bytes.toString("base64") })
        .routeLine,
    ).toBe(line);
});

test("no value of any field makes an invalid snapshot", () => {
  const field = fc.constantFrom(...Object.keys(telemetryFields(true)));
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(1e308, "ShiftStateD", "DetailedChargeStateCharging"),
  );
  fc.assert(
    fc.property(
      fc.array(fc.dictionary(field, value)),
      (batches) => void snapshotSchema.parse(after(...batches)),
    ),
    { numRuns: 300 },
  );
});
