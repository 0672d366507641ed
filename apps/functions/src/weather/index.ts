import type { Subject } from "../core";
import { alertStorms } from "./alerts/alertStorms";
import { findTowns } from "./findTowns";
import { ingest, ingestSchedules } from "./ingest";
import { namePlace } from "./namePlace";

export const weather = {
  calls: { findTowns, namePlace },
  jobs: [ingest, alertStorms],
  schedules: ingestSchedules,
} satisfies Subject;
