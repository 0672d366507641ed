const resolve = require("react-native-worklets/jest/resolver");

// Reanimated needs the worklets resolver, and Firebase its Node build.
module.exports = (name, options) =>
  resolve(
    name,
    /^@?firebase\//.test(name)
      ? { ...options, conditions: ["node", "require", "default"] }
      : options,
  );
