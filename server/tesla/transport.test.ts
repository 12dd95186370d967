import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:https";
import { MINUTE } from "@companion/core/time";
import { expect, onTestFinished, test, vi } from "vitest";
import { TestClock } from "../../testing/testClock";
import { sendOverNetwork } from "../send";
import { TeslaReads } from "./reads";
import { regionUrls } from "./regions";
import { Transport } from "./transport";

const fine = [200, { response: {} }];
const read = {
  userId: "u",
  vin: "V",
  method: "GET",
  path: "/p",
  category: "data",
};

/** A transport whose Tesla gives these replies in turn. */
function scripted(replies, options = {}) {
  const clock = new TestClock(0);
  const access = { token: "t", apiUrl: regionUrls.na, scopes: [] };
  const credentials = {
    access: async () => access,
    renew: vi.fn(async () => access),
    giveUp: vi.fn(async () => true),
    relocate: vi.fn(),
  };
  const urls = [];
  const billed = [];
  const send = async ({ url }) => {
    urls.push(url);
    const [status, body] = replies.shift();
    return {
      status,
      headers: {},
      text: typeof body === "string" ? body : JSON.stringify(body),
    };
  };
  const transport = new Transport({ send, clock, credentials, ...options });
  transport.onBilled((call) => billed.push(call));
  return {
    urls,
    billed,
    credentials,
    reads: new TeslaReads(transport, credentials, clock),
    advance: (ms) => clock.advance(ms, async () => {}),
    call: (extra = {}) =>
      transport.call({ ...read, ...extra }).catch((error) => error),
  };
}

test("a 421 is followed to Tesla's other region, which is remembered", async () => {
  const tesla = scripted([
    [
      421,
      {
        error: `user out of region, use base URL: ${regionUrls.eu}, see the docs`,
      },
    ],
    fine,
  ]);
  expect(await tesla.call()).toEqual({});
  expect(tesla.urls).toEqual([`${regionUrls.na}/p`, `${regionUrls.eu}/p`]);
  expect(tesla.credentials.relocate).toHaveBeenCalledWith("u", regionUrls.eu);
});

test.each([
  "https://example.test",
  `${regionUrls.eu}.example.test`,
  `${regionUrls.eu}@example.test`,
])("a 421 to %s is not followed", async (url) => {
  const tesla = scripted([[421, { error: `use base URL: ${url}` }]]);
  expect(await tesla.call()).toMatchObject({ kind: "wrong_region" });
  expect(tesla.urls).toHaveLength(1);
});

test("a 401 gets one refresh, and a second one ends the grant", async () => {
  const tesla = scripted([
    [401, ""],
    [401, ""],
  ]);
  expect(await tesla.call()).toMatchObject({ kind: "relink_required" });
  expect(tesla.credentials.renew).toHaveBeenCalledOnce();
  expect(tesla.credentials.giveUp).toHaveBeenCalledOnce();
});

test("mobile access switched off in the car is no fault of the token", async () => {
  const tesla = scripted([[401, { error: "mobile_access_disabled" }]]);
  expect(await tesla.call()).toMatchObject({ kind: "mobile_access_disabled" });
  expect(tesla.credentials.renew).not.toHaveBeenCalled();
});

test("a 429 holds back that car's calls of that kind, even a person's, for as long as it says", async () => {
  const tesla = scripted([[429, "Retry in 37829 seconds"], fine, fine, fine]);
  await tesla.call();
  await tesla.advance(37_828_000);
  expect(await tesla.call({ byPerson: true })).toMatchObject({
    kind: "rate_limited",
    retryAt: 37_829_000,
    status: null,
  });
  expect(await tesla.call({ category: "command" })).toEqual({});
  expect(await tesla.call({ vin: "other" })).toEqual({});
  await tesla.advance(1000);
  expect(await tesla.call()).toEqual({});
});

test("the billing limit pauses everyone, until a person's call goes through", async () => {
  const tesla = scripted([
    [403, { error: "account disabled: EXCEEDED_LIMIT" }],
    fine,
    fine,
  ]);
  await tesla.call();
  expect(await tesla.call({ userId: "other" })).toMatchObject({
    kind: "billing_limit",
    retryAt: 15 * MINUTE,
  });
  expect(tesla.urls).toHaveLength(1);
  await tesla.call({ byPerson: true });
  expect(await tesla.call()).toEqual({});
});

test("replies below 500 are billed, free calls and server faults are not", async () => {
  const tesla = scripted([
    fine,
    [408, { error: "vehicle is offline" }],
    [503, ""],
    fine,
  ]);
  for (const category of ["data", "wake", "command", undefined])
    await tesla.call({ category });
  expect(tesla.billed.map(({ category }) => category)).toEqual([
    "data",
    "wake",
  ]);
});

test("a 200 that is not Tesla's is a fault, not an empty answer", async () => {
  expect(await scripted([[200, "<html>"]]).call()).toMatchObject({
    kind: "server_fault",
    mayHaveActed: true,
  });
});

test("silence times out on the injected clock, and may have acted", async () => {
  const send = vi.fn(({ signal }) =>
    once(signal, "abort").then(() => Promise.reject(signal.reason)),
  );
  const tesla = scripted([], { send });
  const outcome = tesla.call();
  await vi.waitFor(() => expect(send).toHaveBeenCalled());
  await tesla.advance(15_000);
  expect(await outcome).toMatchObject({ kind: "timeout", mayHaveActed: true });
});

test("a call whose time is already up is never sent", async () => {
  const tesla = scripted([]);
  expect(await tesla.call({ signal: AbortSignal.abort() })).toMatchObject({
    kind: "timeout",
    mayHaveActed: false,
  });
  expect(tesla.urls).toEqual([]);
});

test("the list follows its pages, and a failed page fails it whole", async () => {
  const page = (vin, next) => [
    200,
    { response: [{ vin }, { id: "powerwall" }], pagination: { next } },
  ];
  const { reads } = scripted([
    page("A", 2),
    page("B", null),
    page("A", 2),
    [503, ""],
  ]);
  expect(await reads.list("u")).toMatchObject([{ vin: "A" }, { vin: "B" }]);
  await expect(reads.list("u")).rejects.toMatchObject({ kind: "server_fault" });
});

test("the proxy's own certificate is trusted only when it is configured", async () => {
  const request =
    "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=proxy -addext subjectAltName=IP:127.0.0.1";
  const pem = execFileSync("openssl", request.split(" "), {
    encoding: "utf8",
    stdio: "pipe",
  });
  const proxy = createServer({ key: pem, cert: pem }, (_request, reply) =>
    reply.end('{"response":{}}'),
  ).listen(0, "127.0.0.1");
  onTestFinished(() => proxy.close().closeAllConnections());
  await once(proxy, "listening");
  const options = {
    send: sendOverNetwork,
    proxyUrl: `https://127.0.0.1:${proxy.address().port}`,
  };

  expect(
    await scripted([], { ...options, proxyCa: pem }).call({ viaProxy: true }),
  ).toEqual({});
  expect(await scripted([], options).call({ viaProxy: true })).toMatchObject({
    kind: "unreachable",
    mayHaveActed: false,
  });
});
