// Keeps Node's fetch under jest-expo, which callables need.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

// Packages published only as ES modules, which Jest has to compile.
const ES_MODULES = [
  "uuid",
  "flatbush",
  "flatqueue",
  "kdbush",
  "supercluster",
  "rbush",
  "quickselect",
  "d3-.*",
  "internmap",
  "ky",
  "p-retry",
  "is-network-error",
  "shpjs",
  "but-unzip",
  "parsedbf",
].join("|");

const onNode = (displayName, ...testMatch) => ({
  displayName,
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  transform: {
    "\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  modulePathIgnorePatterns: ["/\\.local/", "<rootDir>/apps/functions/lib/"],
});

const [expoModules, ...otherIgnored] =
  require("jest-expo/jest-preset").transformIgnorePatterns;

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode("unit", "packages/**/test/**/*.test.ts", "dev/**/test/*.test.ts"),
    onNode("server", "apps/functions/src/**/test/*.test.ts"),
    onNode("rules", "test/rules/*.test.ts"),
    {
      displayName: "screens",
      rootDir: "apps/mobile",
      preset: "jest-expo",
      testMatch: ["<rootDir>/**/test/*.test.{ts,tsx}"],
      resolver: "<rootDir>/test/jest.resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/jest.setup.js"],
      transformIgnorePatterns: [
        expoModules.replace("(?!(", `(?!(${ES_MODULES}|`),
        ...otherIgnored,
      ],
    },
  ],
};
