// Exports the iOS and Android bundles, which catches imports that only the browser accepts.
import { execSync } from "node:child_process";

// The bytecode compiler has no build for Linux on Arm.
const bytecode =
  process.platform === "linux" && process.arch === "arm64"
    ? "--no-bytecode"
    : "";

execSync(
  `expo export --platform ios --platform android --output-dir ../dist/phone ${bytecode}`,
  {
    cwd: "app",
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  },
);
