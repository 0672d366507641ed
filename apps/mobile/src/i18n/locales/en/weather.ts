export const weather = {
  empty: {
    title: "No storms yet",
    message: "Storms near your team show here.",
  },
  changes: {
    saveWatchArea: "Watch area saved",
    removeWatchArea: "Watch area removed",
  },
  codes: { too_many_watch_areas: "A workspace has up to 8 watch areas." },
};
