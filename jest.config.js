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
  "@exodus/bytes",
].join("|");

const swc = (parser) => [
  "@swc/jest",
  {
    jsc: {
      parser,
      target: "es2022",
      transform: { react: { runtime: "automatic" } },
    },
  },
];
const WITH_SWC = {
  "\\.tsx?$": swc(),
  "\\.m?js$": swc({ syntax: "ecmascript", jsx: true }),
};

const onNode = (displayName, ...testMatch) => ({
  displayName,
  testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
  transform: WITH_SWC,
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
  // Jest's sandbox makes each look-up of a global slow, which numeric loops feel.
  sandboxInjectedGlobals: ["Math"],
  modulePathIgnorePatterns: ["/\\.local/", "<rootDir>/apps/functions/lib/"],
});

const expo = require("jest-expo/jest-preset");

// Babel takes many times as long as SWC, so it gets only what needs it: React
// Native's Flow types, and Expo's modules, which have the platform filled in.
const FOR_BABEL = "/node_modules/(@?react-native|@?expo[^/]*)/.*\\.[jt]sx?$";

function onPhone(displayName, platform, ...testMatch) {
  // Only the plain preset names Expo's Babel preset, so each platform borrows it.
  const [babel, options] = expo.transform["\\.[jt]sx?$"];
  const compile = [
    babel,
    { ...options, caller: { ...options.caller, platform } },
  ];
  const [expoModules, ...otherIgnored] = expo.transformIgnorePatterns;
  return {
    displayName,
    rootDir: "apps/mobile",
    preset: `jest-expo/${platform}`,
    testMatch: testMatch.map((pattern) => `<rootDir>/${pattern}`),
    resolver: "<rootDir>/test/jest.resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/jest.setup.js"],
    transform: { [FOR_BABEL]: compile, ...WITH_SWC },
    transformIgnorePatterns: [
      expoModules.replace("(?!(", `(?!(${ES_MODULES}|`),
      ...otherIgnored,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode("unit", "packages/**/test/**/*.test.ts", "dev/**/test/*.test.ts"),
    onNode("server", "apps/functions/src/**/test/*.test.ts"),
    onNode("rules", "test/rules/*.test.ts"),
    onPhone("screens", "ios", "**/test/*.test.{ts,tsx}"),
    onPhone("android", "android", "test/entryPoint.test.tsx"),
  ],
};
