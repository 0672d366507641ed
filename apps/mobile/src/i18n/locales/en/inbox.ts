export const inbox = {
  changes: {},
  codes: {},
};
