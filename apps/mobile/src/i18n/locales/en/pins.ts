export const pins = {
  changes: {},
  codes: {},
};
