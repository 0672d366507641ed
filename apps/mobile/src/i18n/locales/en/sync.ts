export const sync = {
  changes: {},
  codes: {},
};
