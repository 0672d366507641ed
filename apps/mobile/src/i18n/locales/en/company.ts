export const company = {
  changes: {},
  codes: {},
};
