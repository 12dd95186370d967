import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const {
  APP_ID = "app.teslacompanion",
  APP_SERVER_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  SENTRY_DSN,
} = process.env;

const PAGE_LIGHT = "#FFFFFF";
const PAGE_STEALTH = "#010322";

const english = {
  CFBundleDisplayName: "Companion",
  NSLocationWhenInUseUsageDescription:
    "Your position is used to find charging stations near you.",
  NSCameraUsageDescription: "The camera takes a photo of where you parked.",
  NSPhotoLibraryUsageDescription:
    "Choose a photo to remember where you parked.",
};
const arabic: typeof english = {
  CFBundleDisplayName: "الرفيق",
  NSLocationWhenInUseUsageDescription:
    "يُستخدم موقعك للعثور على محطات الشحن القريبة منك.",
  NSCameraUsageDescription: "تُستخدم الكاميرا لتصوير المكان الذي ركنت فيه.",
  NSPhotoLibraryUsageDescription: "اختر صورة تذكّرك بالمكان الذي ركنت فيه.",
};

const config: ExpoConfig = {
  name: english.CFBundleDisplayName,
  slug: "tesla-companion",
  scheme: "teslacompanion",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: english },
    ar: { ios: arabic, android: { app_name: arabic.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    // The cache holds the car's last position.
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: PAGE_STEALTH,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { baseUrl: "/app" },
  extra: {
    serverUrl: APP_SERVER_URL,
    sentryDsn: SENTRY_DSN,
    hasMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
    },
  },
  plugins: [
    "expo-apple-authentication",
    "expo-asset",
    "expo-background-task",
    "expo-font",
    "expo-image",
    "expo-sharing",
    "expo-status-bar",
    "expo-web-browser",
    ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
    ["expo-notifications", { icon: "./assets/notification.png" }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          english.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: english.NSCameraUsageDescription,
        photosPermission: english.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: PAGE_LIGHT,
        dark: { image: "./assets/splash.png", backgroundColor: PAGE_STEALTH },
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    // The plugin uploads source maps, which fails a build that has no Sentry project.
    ...(SENTRY_DSN ? ["@sentry/react-native/expo"] : []),
  ],
};

export default config;
