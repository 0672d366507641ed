import type { Subject } from "../core";
import { ROOMY } from "../core";
import { deleteTerritory } from "./deleteTerritory";
import { placePins } from "./placePins";
import { saveTerritories } from "./saveTerritories";

export const territories = {
  calls: { saveTerritories, deleteTerritory },
  callOptions: { saveTerritories: ROOMY },
  jobs: [placePins],
} satisfies Subject;
