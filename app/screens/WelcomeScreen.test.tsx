import { createHash } from "node:crypto";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useSession } from "api/session";
import axios from "axios";
import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Alert, Platform } from "react-native";
import { renderScreen } from "testing/render";
import { useAccountActivity } from "utils/accountActivity";
import { handleLink } from "utils/handleLink";
import { WelcomeScreen } from "./WelcomeScreen";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  AppleAuthenticationButton: require("react-native").Pressable,
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: {},
    randomUUID,
    digestStringAsync: async (_algorithm, text) =>
      createHash("sha256").update(text).digest("hex"),
  };
});
jest.mock("expo-secure-store", () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});

const HOME = "https://car.example";
const server = {
  version: "1",
  signup: "invite",
  simulated: false,
  appleWeb: {
    authorizeUrl: "https://apple.example/authorize",
    clientId: "web",
    redirectUri: `${HOME}/back`,
  },
  signingProxy: true,
  streaming: true,
  routing: false,
  keyPairingUrl: "",
};
const replies = {
  "/server": server,
  "/auth/apple": { token: "issued" },
  "/maker/link": { url: "https://tesla.example/authorize" },
  "/maker/link/complete": [],
};
let calls;
const sent = (path) =>
  calls.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
const answerDialog = (button) =>
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) =>
      buttons[button].onPress(),
    );

async function open(session) {
  calls = [];
  axios.defaults.adapter = async (config) => {
    calls.push(config);
    const data = replies[new URL(config.url, HOME).pathname];
    return { status: 200, headers: {}, data, config };
  };
  useSession.setState({ serverUrl: HOME, token: null, ...session });
  useAccountActivity.setState({ invite: "", problem: null });
  await renderScreen(WelcomeScreen, { queries: [[["/server"], server]] });
}

test("a first address is checked, and a wrong one keeps what was typed", async () => {
  await open({ serverUrl: null });
  fireEvent.changeText(
    screen.getByTestId("server-address"),
    "http://car.example",
  );
  fireEvent.press(screen.getByTestId("use-server"));
  await screen.findByText(/must start with https/);
  expect(screen.getByDisplayValue("http://car.example")).toBeTruthy();

  fireEvent.changeText(
    screen.getByTestId("server-address"),
    " Car.example/app/#invite=AB12 ",
  );
  fireEvent.press(screen.getByTestId("use-server"));
  await screen.findByDisplayValue("AB12");
  expect(useSession.getState().serverUrl).toBe(HOME);
});

test("Apple gets the nonce's digest, and the server the nonce and the invite", async () => {
  let digest;
  jest.mocked(signInAsync).mockImplementation(async ({ nonce }) => {
    digest = nonce;
    return { identityToken: "jwt" };
  });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (address) => {
    const query = new URL(address).searchParams;
    digest = query.get("nonce");
    const url = `teslacompanion://signed-in#id_token=jwt&state=${query.get("state")}`;
    handleLink(url);
    return { type: "success", url };
  });
  await open({});
  fireEvent.changeText(screen.getByTestId("invite"), " ab12 ");
  fireEvent.press(
    screen.getByTestId(
      Platform.OS === "ios" ? "sign-in-apple-sheet" : "sign-in-apple",
    ),
  );

  await screen.findByTestId("link-account");
  expect(sent("/auth/apple")).toEqual([
    { identityToken: "jwt", invite: "ab12", nonce: expect.any(String) },
  ]);
  expect(
    createHash("sha256").update(sent("/auth/apple")[0].nonce).digest("hex"),
  ).toBe(digest);
});

test("Tesla's answer is sent on once, though it arrives twice", async () => {
  const url = "teslacompanion://linked?code=abc&state=xyz";
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    handleLink(url);
    return { type: "success", url };
  });
  await open({ token: "secret" });
  fireEvent.press(screen.getByTestId("link-account"));
  await screen.findByText(/has no cars/);
  expect(sent("/maker/link/complete")).toEqual([{ code: "abc", state: "xyz" }]);
});

test("a link to another server does nothing until it is confirmed, and never carries the token", async () => {
  const link =
    "teslacompanion://server?url=https%3A%2F%2Fother.example&invite=CD34";
  await open({ token: "secret" });
  answerDialog(0);
  await act(async () => void handleLink(link));
  expect(useSession.getState()).toMatchObject({
    serverUrl: HOME,
    token: "secret",
  });
  expect(calls).toEqual([]);

  answerDialog(1);
  await act(async () => void handleLink(link));
  await waitFor(() =>
    expect(useSession.getState()).toMatchObject({
      serverUrl: "https://other.example",
      token: null,
    }),
  );
  await screen.findByDisplayValue("CD34");
  const withToken = calls.filter(({ headers }) => headers.Authorization);
  expect(
    withToken.map(({ method, baseURL, url }) => `${method} ${baseURL}${url}`),
  ).toEqual([`delete ${HOME}/auth/session`]);
});
