import { housesOf } from "@hailstep/domain";
import { importAs } from "../../../../../dev/imports/ImportAs";
import { memoryFile } from "../../../../../dev/imports/MemoryFile";
import { box, startTestServer } from "../../../test/TestServer";

/** Ten houses, 20 m apart. */
export const HOUSES = Array.from({ length: 10 }, (_, index) => ({
  address: `${101 + index} North Elm Street, Enid, OK 73701`,
  lat: (36_400_000 + index * 180) / 1e6,
  lng: -97.88,
}));
export const STREET = box(36.399, -97.881, 36.403, -97.879);

export const bookCsv = (houses) =>
  [
    "Address,Lat,Lng",
    ...houses.map((h) => `"${h.address}",${h.lat},${h.lng}`),
  ].join("\n");

/** Gives each test a company of its own, and the ways to import into it. */
export function importScene() {
  const scene = {
    async importText(text, corrections = {}) {
      const importId = await importAs(
        scene.admin,
        memoryFile("sample", text),
        corrections,
      );
      await scene.server.runJobs();
      return scene.record(importId);
    },
    async record(importId) {
      const report = await scene.admin.call("readImportReport", {
        importId,
        fromPart: 0,
      });
      return {
        ...(await scene.admin.call("readImport", { importId })),
        ...report,
      };
    },
    async takeBack({ id: importId }) {
      await scene.admin.call("takeImportBack", { importId });
      await scene.server.runJobs();
      return scene.record(importId);
    },
    book: async () =>
      (await scene.company.rows("addressCells"))
        .flatMap(housesOf)
        .sort((a, b) => a.lat - b.lat),
    pins: async () =>
      (await scene.company.rows("pins")).sort((a, b) => a.lat - b.lat),
  };
  beforeAll(async () => void (scene.server = await startTestServer()));
  beforeEach(async () => {
    scene.company = await scene.server.addCompany();
    scene.admin = scene.company.owner;
  });
  afterAll(() => scene.server.stop());
  return scene;
}
