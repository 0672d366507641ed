export const evidence = {
  changes: {},
  codes: {},
};
