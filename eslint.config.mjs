import eslint from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/test/**", "e2e/**"];

const noDev = {
  group: ["@hailstep/dev", "@hailstep/dev/*", "**/dev/**"],
  message: "The release works with dev/ deleted. Hand stand-ins in instead.",
};
const noFirebase = {
  regex: "^(@firebase/|firebase($|[/-]))",
  message: "Only the server and the app's lib/firebase import Firebase.",
};
const noReact = {
  regex: "^(react|expo)($|[/-])",
  message: "Packages import neither React nor Expo.",
};
const noNodeOnly = {
  regex: "^(node:|@hailstep/(noaa|places))",
  message: "This runs only on Node.",
};
const noLayers = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join("|")})(/|$)`,
  allowTypeImports: true,
  message: "Imports run screens → components → hooks → stores and lib.",
});
const border = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    "@typescript-eslint/no-restricted-imports": [
      "error",
      { patterns: [noDev, ...patterns] },
    ],
  },
});
const inApp = (folder, ...patterns) =>
  border([`apps/mobile/${folder}/**`], noNodeOnly, ...patterns);
const belowHooks = noLayers("screens", "components", "hooks");

export default tseslint.config(
  {
    ignores: [
      "**/.expo/",
      "**/dist/",
      "**/.local/",
      "apps/functions/lib/",
      "apps/mobile/{android,ios}/",
    ],
  },
  eslint.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/**/*.tsx"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19" } },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "react/jsx-key": "error",
      "react/function-component-definition": [
        "error",
        { namedComponents: "function-declaration" },
      ],
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Identifier[name=/EMULATOR|^connect.*Emulator$|^JEST_|^NODE_ENV$|^__DEV__$/]",
          message: "Shipped code never asks where it runs.",
        },
      ],
    },
  },
  border(["apps/functions/**"]),
  border(["packages/**"], noFirebase, noReact),
  inApp("src", noFirebase),
  inApp("src/{components,map}", noFirebase, noLayers("screens")),
  inApp("src/hooks", noFirebase, noLayers("screens", "components")),
  inApp("src/{stores,lib}", noFirebase, belowHooks),
  inApp("src/lib/firebase", belowHooks),
  {
    files: [...TESTS, "**/*.js"],
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  },
);
