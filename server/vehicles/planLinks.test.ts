import fc from "fast-check";
import { expect, test } from "vitest";
import { planLinks } from "./planLinks";

const vins = fc.subarray(["A", "B", "C"]);
const car = (vin) => ({
  vin,
  makerVehicleId: vin,
  displayName: null,
  accessType: "owner",
  hidePrivate: false,
});
const account = fc.record({
  relinkRequired: fc.boolean(),
  scopes: fc.subarray(["vehicle_device_data", "vehicle_location"]),
  unlinkedVins: fc.constant(["C"]),
  listed: fc.option(
    vins.map((listed) => listed.map(car)),
    { nil: undefined },
  ),
});

test("whatever happens to an account, only a listed car with a working grant is live", () => {
  fc.assert(
    fc.property(fc.array(account), (events) => {
      let links = [];
      for (const event of events) {
        const wasLive = links.filter(({ cutOff }) => cutOff === null);
        const { added, changed } = planLinks(links, event);
        links = [
          ...links.map(
            (link) => changed.find(({ vin }) => vin === link.vin) ?? link,
          ),
          ...added,
        ];

        const allowed = event.relinkRequired
          ? []
          : (event.listed ?? wasLive).filter(({ vin }) => vin !== "C");
        const live = links.filter(({ cutOff }) => cutOff === null);
        expect(live.map(({ vin }) => vin).sort()).toEqual(
          allowed.map(({ vin }) => vin).sort(),
        );
        expect(planLinks(links, event)).toEqual({ added: [], changed: [] });
      }
    }),
  );
});
