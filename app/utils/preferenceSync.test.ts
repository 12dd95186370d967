import { defaultPreferences } from "@companion/core/account";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { api } from "api/client";
import { useSession } from "api/session";
import { setPreferences, usePreferences } from "./preferences";
import { choosePreferences, syncPreferences } from "./preferenceSync";

let account, patch;

beforeEach(async () => {
  await AsyncStorage.clear();
  account = { ...defaultPreferences };
  setPreferences(defaultPreferences);
  useSession.setState({ token: "secret" });
  jest.spyOn(api, "get").mockImplementation(async () => account);
  patch = jest
    .spyOn(api, "patch")
    .mockImplementation(async (_path, body) => Object.assign(account, body));
});

test("a new phone takes the account's choices", async () => {
  account.units = "imperial";
  await syncPreferences();
  expect(usePreferences.getState().units).toBe("imperial");
});

test("a new account takes the phone's language", async () => {
  setPreferences({ language: "ar" });
  await syncPreferences();
  expect([account.language, usePreferences.getState().language]).toEqual([
    "ar",
    "ar",
  ]);
});

test("a choice made offline holds, and is sent at the next connect", async () => {
  account.theme = "stealth";
  patch.mockRejectedValueOnce(new Error("offline"));
  await choosePreferences({ theme: "light" });
  await syncPreferences();
  expect([account.theme, usePreferences.getState().theme]).toEqual([
    "light",
    "light",
  ]);
});
