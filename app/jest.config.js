const { paths } = require("./tsconfig.json").compilerOptions;

const roots = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    target.replace("./", "<rootDir>/").replace("*", "$1"),
  ]),
);

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  moduleNameMapper: { "\\.svg$": "<rootDir>/testing/svg.tsx", ...roots },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        caller: { name: "metro", bundler: "metro", platform },
        // Jest runs CommonJS, where a lazy import has to become a require.
        plugins: [require.resolve("./testing/lazyImports.js")],
      },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|expo|@expo|@react-navigation|@sentry|@shopify|standard-navigation))",
  ],
});

module.exports = {
  testTimeout: 30_000,
  // Logic runs once; whatever draws runs on both platforms.
  projects: [
    project("ios", ["<rootDir>/**/*.test.ts?(x)"]),
    project("android", ["<rootDir>/**/*.test.tsx"]),
  ],
};
