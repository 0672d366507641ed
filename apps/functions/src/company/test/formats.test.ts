import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { mediaPath } from "../../../../../dev/standIns/server/DiskMediaStore";
import { ALWAYS } from "../../../test/TestOffice";
import { startTestServer } from "../../../test/TestServer";
import { tableRef } from "../../core";
import { jobRef } from "../../jobs";
import { collectionsThat } from "../backups/Backups";

// Never make this file anew. A field added since needs a default in its schema.
const FILE = path.join(__dirname, "sample-format-1.backup");

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

test("a backup of format 1 still restores", async () => {
  const { workspace, tables } = JSON.parse(readFileSync(FILE, "utf8"));
  const { id, name, timeZone } = workspace;
  const owner = server.phoneOf(await server.addUser("Sample Owner"), id);
  await server.call(owner.id, "createWorkspace", { id, name, timeZone });
  const { jobId: backupId } = await owner.call("backUpNow");
  await server.runJobs();
  const [{ fileKey }] = (await owner.call("listBackups")).backups;
  copyFileSync(FILE, mediaPath(server.mediaFolder, fileKey));

  const { jobId } = await owner.call("restoreBackup", { backupId });
  server.advance(31_000);
  await server.runJobs();

  expect((await jobRef(server.db, jobId).get()).get("state")).toBe("done");
  for (const table of collectionsThat("restore")) {
    const { docs } = await tableRef(server.db, id, table).get();
    expect(docs.map((row) => row.data())).toMatchObject(tables[table] ?? []);
  }
  const { totals } = await owner.call("getReport", { filter: ALWAYS });
  expect(totals).toMatchObject({ doors: 2, cents: { won: 1_425_050 } });
});
