export const reports = {
  changes: {},
  codes: {},
};
