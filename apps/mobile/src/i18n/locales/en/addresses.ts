export const addresses = {
  changes: {},
  codes: {},
};
