export const weather = {
  empty: {
    title: "No storms yet",
    message: "Storms near your team show here.",
  },
  changes: {},
  codes: {},
};
