import Constants from "expo-constants";

/** Fixed when the app is built: see `extra` in app.config.ts. */
export const buildSettings: { serverUrl?: string; sentryDsn?: string } =
  Constants.expoConfig?.extra ?? {};

export const appVersion = Constants.expoConfig?.version ?? "";
