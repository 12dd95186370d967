import polyline from "@mapbox/polyline";
import Fastify from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { testWorld } from "../../testing/testWorld";

const url = "/route?fromLat=25&fromLon=55&toLat=25.1&toLon=55";
const straight = {
  kind: "straight",
  path: [
    [25, 55],
    [25.1, 55],
  ],
  distanceKm: expect.closeTo(11.12),
  minutes: null,
};

test("without a routing server the line is straight and has no time", async () => {
  const { user } = await (await testWorld()).ownerOf();
  expect(await user.get(url)).toEqual(straight);
});

test("OSRM's road is used, and its refusal or failure gives the straight line", async () => {
  const path: [number, number][] = [
    [25, 55],
    [25.05, 55.02],
    [25.1, 55],
  ];
  const replies: [number, unknown][] = [
    [
      200,
      {
        code: "Ok",
        routes: [
          {
            geometry: polyline.encode(path, 6),
            distance: 12500,
            duration: 600,
          },
        ],
      },
    ],
    [400, { code: "NoSegment" }],
    [502, "Bad gateway"],
  ];
  const asked: string[] = [];
  const osrm = Fastify({ forceCloseConnections: true }).get(
    "/*",
    (request, reply) => {
      const [status, body] = replies[asked.push(request.url) - 1];
      return reply.code(status).send(body);
    },
  );
  const ROUTING_URL = await osrm.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => osrm.close());
  const { user } = await (
    await testWorld({ settings: { ROUTING_URL } })
  ).ownerOf();

  expect(await user.get(url)).toEqual({
    kind: "road",
    path,
    distanceKm: 12.5,
    minutes: 10,
  });
  expect(asked[0]).toContain(
    "/driving/55.000000,25.000000;55.000000,25.100000?radiuses=1000;1000",
  );
  expect(await user.get(url)).toEqual(straight);
  expect(await user.get(url)).toEqual(straight);
});
