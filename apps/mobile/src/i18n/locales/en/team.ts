export const team = {
  changes: {},
  codes: {},
};
