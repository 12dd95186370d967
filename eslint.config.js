import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const tests = ["**/*.test.*", "**/testing/**", "e2e/**", "bench/**"];

const outside = (...folders) => ({
  regex: `^(\\.\\./)+(${folders.join("|")})/`,
  message: "This edge is closed: see docs/architecture.md.",
});
const core = {
  regex: "^@companion/",
  message: "The simulator shares no code with what it tests.",
};
const actuator = {
  regex: "/commandSender$",
  message: "Only the command queue may wake or command a car.",
};

const forbid = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "app/ios",
    "app/android",
    "test-results",
    "data",
    ".demo",
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [
        createTypeScriptImportResolver({
          project: ["tsconfig.json", "app/tsconfig.json"],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  forbid(["core/**"], outside("app", "server", "simulator")),
  forbid(["simulator/**"], outside("app", "core", "server"), core),
  forbid(["app/**"], outside("server", "simulator")),
  forbid(["server/**"], outside("app", "simulator"), actuator),
  forbid(["server/commands/**"], outside("app", "simulator")),
  {
    files: ["app/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: [...tests, "app/*.js"],
    languageOptions: { globals: globals.jest },
    rules: {
      "@typescript-eslint/no-explicit-any": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
);
