export const followUps = {
  empty: {
    title: "No follow-ups",
    message: "Log “Come back” at a door to add one.",
  },
  changes: {},
  codes: {},
};
