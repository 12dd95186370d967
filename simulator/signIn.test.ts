import { createRemoteJWKSet, decodeJwt, jwtVerify } from "jose";
import { expect, test } from "vitest";
import { DAY, HOUR } from "./clock";
import { START, rig } from "./testing/rig";

async function post(url, form) {
  const reply = await fetch(url, {
    method: "POST",
    body: new URLSearchParams(form),
    redirect: "manual",
  });
  return {
    status: reply.status,
    location: reply.headers.get("location"),
    text: await reply.text(),
  };
}

async function grant(sim, form) {
  const { TESLA_TOKEN_URL, TESLA_CLIENT_ID, TESLA_CLIENT_SECRET } =
    sim.serverSettings;
  const { status, text } = await post(TESLA_TOKEN_URL, {
    client_id: TESLA_CLIENT_ID,
    client_secret: TESLA_CLIENT_SECRET,
    audience: sim.url,
    ...form,
  });
  return { status, ...JSON.parse(text) };
}

const refresh = (sim, refresh_token) =>
  grant(sim, { grant_type: "refresh_token", refresh_token });

test("a consent's code works once, and carries only the ticked scopes", async () => {
  const { sim } = await rig();
  const redirect_uri = "https://example.com/callback";
  const { location } = await post(sim.serverSettings.TESLA_AUTHORIZE_URL, {
    response_type: "code",
    client_id: sim.serverSettings.TESLA_CLIENT_ID,
    redirect_uri,
    state: "s",
    scope: "openid offline_access vehicle_device_data vehicle_cmds",
    granted: "vehicle_device_data",
  });
  const exchange = {
    grant_type: "authorization_code",
    redirect_uri,
    code: new URL(location).searchParams.get("code"),
  };
  expect(decodeJwt((await grant(sim, exchange)).access_token).scp).toEqual([
    "openid",
    "offline_access",
    "vehicle_device_data",
  ]);
  expect(await grant(sim, exchange)).toMatchObject({
    status: 400,
    error: "invalid_auth_code",
  });
});

test("a refresh voids the access token, and the used refresh token lives for a day", async () => {
  const { sim, clock, call, tokens } = await rig();
  const lost = await refresh(sim, tokens.refresh_token);
  expect((await call("/api/1/vehicles")).status).toBe(401);
  const kept = await refresh(sim, tokens.refresh_token);
  expect((await refresh(sim, lost.refresh_token)).error).toBe("login_required");
  await clock.advance(8 * HOUR);
  expect(
    (await call("/api/1/vehicles", undefined, { token: kept.access_token }))
      .body.error,
  ).toMatch(/expired/);
  await clock.advance(DAY);
  expect((await refresh(sim, tokens.refresh_token)).status).toBe(401);
  const last = await refresh(sim, kept.refresh_token);
  expect(last.status).toBe(200);
  sim.revoke("owner");
  expect((await refresh(sim, last.refresh_token)).status).toBe(401);
});

test("calls need the account's region, and the app registered there", async () => {
  const { sim, call } = await rig({ registered: false });
  expect((await call("/na/api/1/vehicles")).status).toBe(421);
  expect(
    (await call("/na/api/1/users/region")).response.fleet_api_base_url,
  ).toBe(sim.url);
  expect((await call("/api/1/vehicles")).status).toBe(412);
  const partner = await grant(sim, { grant_type: "client_credentials" });
  await call(
    "/api/1/partner_accounts",
    { domain: "example.com" },
    { token: partner.access_token },
  );
  const { body } = await call("/api/1/vehicles?page=2&per_page=2");
  expect(body).toMatchObject({
    response: [{ access_type: "DRIVER" }],
    pagination: { next: null, count: 3 },
  });
});

test("Apple's page posts back a token that its keys verify, and escapes the state", async () => {
  const { sim } = await rig();
  const settings = sim.serverSettings;
  const { text } = await post(settings.APPLE_AUTHORIZE_URL, {
    client_id: settings.APPLE_WEB_CLIENT_ID,
    redirect_uri: "https://example.com/apple",
    response_type: "code id_token",
    response_mode: "form_post",
    state: '"><b>',
    nonce: "n",
    sub: "driver",
  });
  expect(text).not.toContain("<b>");
  const keys = createRemoteJWKSet(new URL(settings.APPLE_JWKS_URL));
  const verify = (token) =>
    jwtVerify(token, keys, {
      issuer: "https://appleid.apple.com",
      currentDate: new Date(START),
    });
  expect((await verify(/eyJ[\w.-]+/.exec(text)[0])).payload).toMatchObject({
    sub: "driver",
    nonce: "n",
  });
  await expect(verify(await sim.appleToken({ forged: true }))).rejects.toThrow(
    /signature/,
  );
});

test.each([
  [true, 200],
  [false, 401],
])(
  "with keepLinks %s, an earlier run's refresh token gets a %i",
  async (keepLinks, status) => {
    const earlier = await rig();
    const { sim } = await rig({ keepLinks });
    expect((await refresh(sim, earlier.tokens.refresh_token)).status).toBe(
      status,
    );
  },
);
