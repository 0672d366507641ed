export const photos = {
  changes: {},
  codes: {},
};
