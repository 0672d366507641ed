const { withEntitlementsPlist } = require("expo/config-plugins");

/** expo-notifications asks for Apple's push service. Ours are all local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (modded) => {
    delete modded.modResults["aps-environment"];
    return modded;
  });
