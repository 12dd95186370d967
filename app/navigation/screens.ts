import { lazy, type ComponentType } from "react";
import { DashboardScreen } from "screens/DashboardScreen";
import { SettingsScreen } from "screens/SettingsScreen";
import { TimeZoneScreen } from "screens/TimeZoneScreen";
import { VehiclePickerScreen } from "screens/VehiclePickerScreen";
import { WelcomeScreen } from "screens/WelcomeScreen";
import { alertScreens } from "./alerts";
import { automationScreens } from "./automations";
import { chargingScreens } from "./charging";
import { commandScreens } from "./commands";
import { historyScreens } from "./history";
import { insightScreens } from "./insights";
import { placeScreens } from "./places";
import type { RouteName, ScreenGroup } from "./routes";

/** How far the user has come. It decides which screens exist; a stage opens on its first. */
export type Stage = "signedOut" | "unlinked" | "choosing" | "car";

interface StackScreen {
  name: RouteName;
  path: string;
  sheet: boolean;
  component: ComponentType;
  load?: () => Promise<unknown>;
}

function toScreens(group: ScreenGroup): StackScreen[] {
  return Object.entries(group).map(([name, entry]) => {
    const screen = {
      name: name as RouteName,
      path: entry.path,
      sheet: entry.sheet ?? false,
    };
    if ("component" in entry)
      return { ...screen, component: entry.component as ComponentType };
    const { load } = entry;
    const component = lazy(async () => ({
      default: (await load()) as ComponentType,
    }));
    return { ...screen, component, load };
  });
}

const Welcome = { path: "welcome", component: WelcomeScreen };
const VehiclePicker = { path: "vehicles", component: VehiclePickerScreen };
const Settings = { path: "settings", component: SettingsScreen };

export const screensByStage: Record<Stage, StackScreen[]> = {
  signedOut: toScreens({ Welcome }),
  unlinked: toScreens({ Welcome, Settings }),
  choosing: toScreens({ VehiclePicker, Settings }),
  car: toScreens({
    Dashboard: { path: "", component: DashboardScreen },
    VehiclePicker: { ...VehiclePicker, sheet: true },
    Settings,
    TimeZone: {
      path: "settings/time-zone",
      sheet: true,
      component: TimeZoneScreen,
    },
    ...commandScreens,
    ...chargingScreens,
    ...alertScreens,
    ...historyScreens,
    ...insightScreens,
    ...automationScreens,
    ...placeScreens,
  }),
};

export const screenPaths = Object.fromEntries(
  Object.values(screensByStage)
    .flat()
    .map(({ name, path }) => [name, path]),
);

/** Fetches the lazy screens ahead of need, so that a browser can still open them offline. */
export async function preloadScreens(): Promise<void> {
  await Promise.allSettled(screensByStage.car.map(({ load }) => load?.()));
}
