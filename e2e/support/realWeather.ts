/** The real storms that journeys work on, each with its folder under `../shared`. */
export const PAOLA_REPORTS = {
  folder: "weather/files",
  feeds: ["spc", "events"],
  today: "2026-04-16T18:00:00Z",
};
export const DALLAS_RADAR = {
  folder: "radar",
  feeds: ["radar"],
  today: "2024-05-28T14:00:00Z",
};
