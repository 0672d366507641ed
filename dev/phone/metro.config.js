const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const app = path.dirname(require.resolve("@hailstep/mobile/package.json"));

// It compiles as the real app does, so either reuses what the other has compiled.
module.exports = {
  ...getDefaultConfig(__dirname),
  transformer: getDefaultConfig(app).transformer,
};
