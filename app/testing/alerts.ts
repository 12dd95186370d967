let sequence = 0;

export function testAlert(fields: object = {}): any {
  sequence++;
  return {
    id: `alert-${sequence}`,
    sequence,
    ruleId: "car-1:lowBattery",
    vehicleId: "car-1",
    vehicleName: "Falcon",
    at: "2027-01-04T04:00:00.000Z",
    type: "lowBattery",
    values: { batteryPct: 24, rangeKm: 100, threshold: 25 },
    message: "",
    lat: null,
    lon: null,
    read: false,
    suppressed: 0,
    ...fields,
  };
}
