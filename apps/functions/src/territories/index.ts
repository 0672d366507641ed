import type { Subject } from "../core";
import { deleteTerritory } from "./deleteTerritory";
import { placePins } from "./placePins";
import { saveTerritories } from "./saveTerritories";

export const territories = {
  calls: { saveTerritories, deleteTerritory },
  jobs: [placePins],
} satisfies Subject;
