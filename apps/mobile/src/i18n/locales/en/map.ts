export const map = {
  empty: { title: "No pins yet", message: "Long-press to add a pin" },
  myPosition: "My position",
  changes: {},
  codes: {},
};
