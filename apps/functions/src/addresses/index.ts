import type { Subject } from "../core";
import { ROOMY } from "../core";
import { countHouses } from "./countHouses";
import { finishImport } from "./finishImport";
import { packAddresses } from "./jobs/packAddresses";
import { pinArea } from "./jobs/pinArea";
import { undoImport } from "./jobs/undoImport";
import { listImports } from "./listImports";
import { pinHouses } from "./pinHouses";
import { placeLead } from "./placeLead";
import { readImport } from "./readImport";
import { readImportReport } from "./readImportReport";
import { searchDoors } from "./searchDoors";
import { sendImportPart } from "./sendImportPart";
import { startImport } from "./startImport";
import { takeImportBack } from "./takeImportBack";

export const addresses = {
  calls: {
    startImport,
    sendImportPart,
    finishImport,
    listImports,
    readImport,
    readImportReport,
    placeLead,
    takeImportBack,
    countHouses,
    pinHouses,
    searchDoors,
  },
  callOptions: { sendImportPart: ROOMY, countHouses: ROOMY, pinHouses: ROOMY },
  jobs: [packAddresses, pinArea, undoImport],
} satisfies Subject;
