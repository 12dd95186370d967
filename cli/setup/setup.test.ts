import { once } from "node:events";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import { createServer } from "node:https";
import { join } from "node:path";
import { parseEnv } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { PUBLIC_KEY_PATH } from "../../server/commands/publicKey";
import { sendOverNetwork } from "../../server/send";
import { eventually, freePort } from "../../testing/program";
import { testSite } from "../../testing/testSite";

async function unregisteredSite() {
  const PORT = String(await freePort());
  const url = `http://localhost:${PORT}`;
  const site = await testSite({
    simulator: {
      registered: false,
      fetchPublicKey: async () =>
        (await sendOverNetwork({ url: url + PUBLIC_KEY_PATH, method: "GET" }))
          .text,
    },
  });
  site.settings.PORT = PORT;
  const read = (file: string) => readFileSync(join(site.folder, file), "utf8");
  return { site, url, read };
}

/** Stands in for one of Tesla's programs, with the certificate that its configuration names. */
async function serveTls(
  port: string | number,
  certificate: string,
  key: string,
) {
  const server = createServer(
    { cert: readFileSync(certificate), key: readFileSync(key) },
    (_request, reply) => reply.end("OK"),
  );
  await once(server.listen(Number(port), "localhost"), "listening");
  onTestFinished(() => void server.close());
}

test("setup leads from an empty folder to a chain that doctor passes, and doctor names each missing link", async () => {
  const { site, url, read } = await unregisteredSite();
  const chain = {
    TESLA_PROXY_URL: `https://localhost:${await freePort()}`,
    TELEMETRY_PORT: String(await freePort()),
  };
  const doctor = (changes = {}) =>
    site.run(["doctor"], { ...chain, ...changes }).result();

  expect(
    await site.run(["setup", "--url", `${url}/`, "--no-register"], chain)
      .exited,
  ).toBe(0);
  const signingKey = read("proxy/signing-key.pem");
  const unwell = await doctor({
    MQTT_URL: site.broker.url.replace(/\d+$/, String(await freePort())),
  });
  expect(unwell.status).toBe(1);
  expect(unwell.output).toMatch(/ok +Settings.*\nok +Database/);
  expect(unwell.output).toMatch(/FAIL +Public key.*\n.*tesla-companion serve/);
  expect(unwell.output).toMatch(
    /FAIL +Registration.*\n.*tesla-companion setup/,
  );
  expect(unwell.output).toMatch(
    /FAIL +Signing proxy.*\n.*Start tesla-http-proxy/,
  );
  expect(unwell.output).toMatch(/FAIL +Broker.*\n.*MQTT_URL/);
  expect(unwell.output).toMatch(
    /FAIL +Telemetry server.*\n.*Start fleet-telemetry/,
  );

  writeFileSync(
    join(site.folder, ".env"),
    `# mine\nASLEEP_CHECK_MINUTES=5\n${read(".env")}`,
  );
  expect(await site.run(["setup"], chain).result()).toMatchObject({
    status: 0,
    output: expect.stringContaining("Registered with"),
  });
  expect(site.sim.partners.eu).toEqual({
    domain: "localhost",
    publicKey: expect.stringMatching(/^04\w{128}$/),
  });
  expect(read("proxy/signing-key.pem")).toBe(signingKey);
  expect(read(".env")).toMatch(
    /^# mine\nASLEEP_CHECK_MINUTES=5\nPUBLIC_URL='http:\/\/localhost:\d+'\n/,
  );
  for (const file of [".env", "proxy/signing-key.pem"])
    expect(statSync(join(site.folder, file)).mode & 0o077).toBe(0);

  const proxy: any = parseEnv(read("proxy/proxy.env"));
  const telemetry = JSON.parse(read("telemetry/config.json"));
  expect(telemetry.mqtt).toMatchObject({
    broker: site.broker.url.replace("mqtt", "tcp"),
    topic_base: "telemetry",
    retained: false,
  });
  await serveTls(
    proxy.TESLA_HTTP_PROXY_PORT,
    proxy.TESLA_HTTP_PROXY_TLS_CERT,
    proxy.TESLA_HTTP_PROXY_TLS_KEY,
  );
  await serveTls(
    telemetry.port,
    telemetry.tls.server_cert,
    telemetry.tls.server_key,
  );
  await site.serve();
  const { user, car } = await site.owner(1, { state: { keyPaired: false } });
  await eventually(async () =>
    expect((await doctor()).output).toMatch(
      new RegExp(
        `FAIL +Car .*lacks the key\\n.*/_ak/localhost\\?vin=${car.vin}`,
      ),
    ),
  );

  car.set({ keyPaired: true });
  await user.post("/vehicles/refresh");
  const well = await doctor();
  expect(well.output).not.toContain("FAIL");
  expect(well).toMatchObject({
    status: 0,
    output: expect.stringContaining("has the key"),
  });
}, 120_000);

test("setup names what is missing or refused, and keeps an odd secret as it is", async () => {
  const { site, url, read } = await unregisteredSite();
  const setup = (args: string[], changes = {}) =>
    site.run(["setup", ...args], changes).result();
  expect(await setup([])).toEqual({
    status: 1,
    output: expect.stringMatching(/^PUBLIC_URL is missing.*\n$/),
  });
  expect((await setup(["--url", `${url}/car`])).output).toMatch(
    /^PUBLIC_URL must have no path/,
  );

  const TESLA_CLIENT_SECRET = `ta-secret.#$x"^ y`;
  const refused = await setup(["--url", url, "--no-streaming"], {
    TESLA_CLIENT_SECRET,
  });
  expect(refused).toEqual({
    status: 1,
    output: expect.stringMatching(/Not registered .* Copy TESLA_CLIENT_ID/),
  });
  expect(parseEnv(read(".env"))).toMatchObject({ TESLA_CLIENT_SECRET });
  expect(read(".env")).not.toContain("MQTT_URL");
});
