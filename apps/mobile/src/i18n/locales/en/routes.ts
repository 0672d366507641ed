export const routes = {
  empty: {
    title: "No routes",
    message: "Select pins on the map to build one.",
  },
  changes: {},
  codes: {},
};
