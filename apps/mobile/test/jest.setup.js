require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();

// Paper chooses its shadow styles by this version, which Jest reports as 0.
require("react-native").Platform.constants.reactNativeVersion.minor = 86;

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
// FlashList measures its rows, and Jest lays nothing out.
jest.mock("@shopify/flash-list", () => ({
  FlashList: require("react-native").FlatList,
}));
