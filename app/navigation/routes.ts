import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

/** Every screen with its params. Each screen group adds its own by declaration merging. */
export interface Routes {
  Welcome: undefined;
  VehiclePicker: undefined;
  Dashboard: undefined;
  Settings: undefined;
  TimeZone: undefined;
}

export type RouteName = keyof Routes;
export type RouteParams = { [Name in RouteName]: Routes[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

type ScreenComponent<Name extends RouteName> = ComponentType<ScreenProps<Name>>;

type ScreenEntry<Name extends RouteName> = {
  /** The address in the browser, below `/app/`. Params are strings: `trips/:tripId`. */
  path: string;
  /** Rises as a modal sheet. */
  sheet?: boolean;
} & (
  | { component: ScreenComponent<Name> }
  /** Kept out of the start-up bundle. */
  | { load: () => Promise<ScreenComponent<Name>> }
);

export type ScreenGroup = { [Name in RouteName]?: ScreenEntry<Name> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
