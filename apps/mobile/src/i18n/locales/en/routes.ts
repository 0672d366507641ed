export const routes = {
  empty: {
    title: "No routes",
    message: "Select pins on the map to build one.",
  },
  changes: {
    createRoute: "Route saved",
    startRoute: "Route started",
    reorderRoute: "Route re-ordered",
    skipStops: "Stop skipped",
    reopenStops: "Stop reopened",
    reassignRoute: "Route reassigned",
    deleteRoute: "Route deleted",
  },
  codes: {
    stops_left_out:
      "Some doors were left off the route: they were deleted, marked do not knock, or are not shared with you.",
  },
};
