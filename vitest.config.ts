import { defineConfig } from "vitest/config";

const sharedTests = "**/*.shared.test.ts";

export default defineConfig({
  test: {
    include: ["{core,server,simulator,cli,testing}/**/*.test.ts"],
    // Recorded payloads live outside the checkout, so their tests run only when SHARED_DIR names the folder.
    exclude: [
      "**/node_modules/**",
      ...(process.env.SHARED_DIR ? [] : [sharedTests]),
      // These kill and starve real processes in real time.
      ...(process.env.TEST_SLOW ? [] : ["**/*.slow.test.ts"]),
    ],
    setupFiles: ["testing/setup.ts"],
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
