import { DAY } from "@companion/core/time";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { Client } from "../../testing/client";
import { testWorld } from "../../testing/testWorld";
import { hashSecret } from "../http/signIns";
import { createInvite } from "./invites";

async function signIn({ sim, nobody }, claims = {}, extra = {}) {
  const { status, body } = await nobody.request("POST", "/auth/apple", {
    identityToken: await sim.appleToken(claims),
    ...extra,
  });
  return body.code ?? status;
}

/** A server that needs invites, with the one that it printed. */
async function closedWorld(settings = {}) {
  const print = vi.spyOn(console, "log").mockImplementation(() => {});
  onTestFinished(() => print.mockRestore());
  const world = await testWorld({
    settings: { SIGNUP: "invite", ...settings },
  });
  await vi.waitFor(() => expect(print).toHaveBeenCalled());
  return {
    world,
    print,
    printed: /Invite: (\S+)/.exec(print.mock.calls[0][0])[1],
  };
}

describe("Sign in with Apple", () => {
  test("the same person gets the same account, and the token is stored hashed", async () => {
    const world = await testWorld();
    const [phone, browser] = [
      await world.signIn("ann"),
      await world.signIn("ann"),
    ];
    expect(await phone.get("/me")).toEqual(await browser.get("/me"));
    const rows = await world.services.db
      .selectFrom("signIns")
      .selectAll()
      .execute();
    expect(JSON.stringify(rows)).not.toContain(phone.token);

    await phone.delete("/auth/session");
    expect((await phone.request("GET", "/me")).status).toBe(401);
    expect((await browser.get("/me")).appleSub).toBe("ann");
  });

  test("signature, issuer, audience, expiry and nonce are all checked", async () => {
    const world = await testWorld();
    for (const [claims, extra] of [
      [{ forged: true }],
      [{ issuer: "https://example.test" }],
      [{ audience: "another.app" }],
      [{ expiresInS: -1 }],
      [{ nonce: "a" }],
      [{ nonce: "a" }, { nonce: "b" }],
      [{}, { nonce: "b" }],
      [{}, { identityToken: "not a token" }],
    ]) {
      expect(await signIn(world, claims, extra)).toBe("apple_token_invalid");
    }
  });

  test.each(["raw", hashSecret("raw")])(
    "a token with the nonce %s works once",
    async (nonce) => {
      const world = await testWorld();
      const body = {
        identityToken: await world.sim.appleToken({ nonce }),
        nonce: "raw",
      };
      const replies = await Promise.all(
        [1, 2].map(() => world.nobody.request("POST", "/auth/apple", body)),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
    },
  );

  test("the web flow's form is passed on in a fragment", async () => {
    const world = await testWorld();
    const { appleWeb, simulated } = await world.nobody.get("/server");
    const post = async (form) => {
      const reply = await fetch(appleWeb.redirectUri, {
        method: "POST",
        body: new URLSearchParams(form),
        redirect: "manual",
      });
      return reply.headers.get("location") ?? reply.status;
    };
    expect(simulated).toBe(true);
    expect(await post({ id_token: "t", state: "app.1", code: "c" })).toBe(
      "teslacompanion://signed-in#id_token=t&state=app.1",
    );
    expect(await post({ error: "cancelled", state: "web.1&x" })).toBe(
      `${world.url}/app/#error=cancelled&state=web.1%26x`,
    );
    expect(await post({ id_token: "t", state: "elsewhere" })).toBe(400);
  });
});

describe("invites", () => {
  test("the printed invite lets one person in, who needs none afterwards", async () => {
    const { world, print, printed } = await closedWorld();
    const attempt = {
      identityToken: await world.sim.appleToken({ nonce: "n" }),
      nonce: "n",
    };
    expect(await signIn(world, {}, attempt)).toBe("invite_required");
    expect(await signIn(world, {}, { ...attempt, invite: "AAAA" })).toBe(
      "invite_invalid",
    );
    expect(await signIn(world, {}, { ...attempt, invite: printed })).toBe(200);
    expect(await signIn(world, { sub: "stranger" }, { invite: printed })).toBe(
      "invite_invalid",
    );
    expect(await signIn(world)).toBe(200);
    await world.restart();
    expect(print).toHaveBeenCalledOnce();
  });

  test("a code may be typed loosely, and the first account voids the printed ones", async () => {
    const { world, printed } = await closedWorld();
    const { code } = await createInvite(world.services);
    const typed = code
      .toLowerCase()
      .replaceAll("-", " – ")
      .replace(/0/g, "o")
      .replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);
    expect(await signIn(world, {}, { invite: typed })).toBe(200);
    expect(await signIn(world, { sub: "stranger" }, { invite: printed })).toBe(
      "invite_invalid",
    );
  });

  test("an invite expires, and an ordinary one does not replace Apple", async () => {
    const { world } = await closedWorld();
    const { code: invite } = await createInvite(world.services, {
      lifeMs: DAY / 24,
    });
    expect(
      (await world.nobody.request("POST", "/auth/invite", { invite })).body
        .code,
    ).toBe("invite_invalid");
    await world.advance(DAY / 24);
    expect(await signIn(world, {}, { invite })).toBe("invite_invalid");
  });

  test("a server without Apple signs people in by invite, to a new or an existing account", async () => {
    const { world, printed } = await closedWorld({
      APPLE_CLIENT_IDS: "",
      APPLE_WEB_CLIENT_ID: "",
    });
    const enter = async (invite) =>
      new Client(
        () => world.url,
        (await world.nobody.post("/auth/invite", { invite })).token,
      ).get("/me");
    const user = await enter(printed);
    expect(user.appleSub).toBeNull();
    expect(
      await enter(
        (await createInvite(world.services, { userId: user.id })).code,
      ),
    ).toEqual(user);
    expect(await signIn(world)).toBe("apple_token_invalid");
  });
});

test("preferences change one by one, and a wrong one is named", async () => {
  const user = await (await testWorld()).signIn();
  await user.patch("/me", { language: "ar", arabicDigits: true });
  expect(await user.patch("/me", { units: "imperial" })).toMatchObject({
    language: "ar",
    arabicDigits: true,
    units: "imperial",
  });
  expect(
    (await user.request("PATCH", "/me", { theme: "pink" })).body.message,
  ).toMatch(/^theme/);
});

test("deleting an account leaves nothing of it, and keeps a car that another shares", async () => {
  const world = await testWorld();
  const [owner, driver] = [
    await world.owner(),
    await world.owner({ account: "driver" }),
  ];
  await owner.delete("/me");
  expect((await owner.request("GET", "/vehicles")).status).toBe(401);
  expect(await driver.get("/vehicles")).toHaveLength(1);
  for (const table of ["users", "signIns", "makerAccounts", "links", "cars"]) {
    expect(
      await world.services.db.selectFrom(table).selectAll().execute(),
      table,
    ).toHaveLength(1);
  }
});
