const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const TESTS = ["**/*.test.{ts,tsx}", "tests/**"];
const TOOLING = ["./dev", "./scripts", "./tests"];

// Imports run one way: each layer may use only those below it.
const LAYERS = [
  ["./app"],
  ["./components"],
  ["./hooks"],
  ["./store", "./services", "./providers", "./tasks", "./modules"],
  ["./lib"],
  ["./core"],
];
const APP = LAYERS.slice(0, -1).flat();

const zones = [
  ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1).flat() })),
  { target: [...APP, "./core"], from: ["./functions", "./viewer"] },
  { target: "./functions", from: APP.filter((folder) => folder !== "./lib") },
  { target: [...APP, "./core", "./functions", "./viewer", "./index.tsx"], from: TOOLING },
];

module.exports = defineConfig([
  { ignores: ["build", "**/.expo", "**/expo-env.d.ts"] },
  expo,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "no-nested-ternary": "error",
      curly: ["error", "multi-line"],
    },
  },
  {
    files: ["core/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "firebase*", "node:*"] }],
      "no-restricted-globals": ["error", "Buffer", "process", "performance", "setTimeout"],
      "no-restricted-properties": ["error", { object: "Date", property: "now" }],
    },
  },
]);
