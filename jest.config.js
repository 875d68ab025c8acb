const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// No test may send Google's libraries looking for a cloud machine's credentials.
process.env.METADATA_SERVER_DETECTION = "none";

// These ship only as ES modules, which Jest has to convert.
const ES_MODULES = [
  "@mapbox",
  "@peculiar",
  "asn1js",
  "cheap-ruler",
  "flatbush",
  "flatqueue",
  "kdbush",
  "osm-pbf-parser-node",
  "pbf",
  "potpack",
  "quickselect",
  "rbush",
  "supercluster",
].join("|");

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/build"],
};

const onNode = (displayName, testMatch, extra) => ({
  ...shared,
  displayName,
  testMatch,
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  ...extra,
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/nativeMocks.ts"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES}|@gorhom|`),
  ),
});

module.exports = {
  // The first test of a file also pays for compiling what it imports.
  testTimeout: 120_000,
  projects: [
    onNode("unit", ["<rootDir>/**/*.test.ts"], {
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/"],
    }),
    onNode("rules", ["<rootDir>/tests/rules/*.test.ts"]),
    onNode("functions", ["<rootDir>/tests/functions/*.test.ts"], {
      setupFilesAfterEnv: ["<rootDir>/tests/support/ownProject.ts"],
    }),
    onPhone("ios"),
    onPhone("android"),
  ],
};
