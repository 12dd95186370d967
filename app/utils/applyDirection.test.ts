import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import { applyDirection } from "./applyDirection";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

const startAs = (isRTL: boolean) => Object.assign(I18nManager, { isRTL });
const forceRTL = jest.spyOn(I18nManager, "forceRTL");
const allowRTL = jest.spyOn(I18nManager, "allowRTL");

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  startAs(false);
});

it("does not restart when the direction is already right", async () => {
  await applyDirection("en");
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("restarts once for each change of direction", async () => {
  await applyDirection("ar");
  expect(forceRTL).toHaveBeenLastCalledWith(true);
  startAs(true);
  await applyDirection("ar");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  await applyDirection("en");
  expect(allowRTL).toHaveBeenLastCalledWith(false);
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});

it("does not loop on a phone that ignores the change", async () => {
  for (let start = 0; start < 3; start++) await applyDirection("ar");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
