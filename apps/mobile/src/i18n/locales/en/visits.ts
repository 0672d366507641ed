export const visits = {
  changes: {},
  codes: {},
};
