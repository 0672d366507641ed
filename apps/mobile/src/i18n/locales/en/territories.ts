export const territories = {
  changes: {},
  codes: {},
};
