export const deals = {
  empty: {
    title: "No deals yet",
    message: "Book an appointment at a door to start one.",
  },
  changes: {},
  codes: {},
};
