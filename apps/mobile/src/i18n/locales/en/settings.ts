export const settings = {
  changes: {},
  codes: {},
};
