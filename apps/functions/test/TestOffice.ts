import { tableNames } from "@hailstep/domain";
import { randomUUID } from "node:crypto";
import { mediaPath } from "../../../dev/standIns/server/DiskMediaStore";
import { recount } from "../../../packages/domain/test/Recount";
import { collectionsThat } from "../src/company/backups/Backups";
import { tableRef, workspaceRef } from "../src/core";
import { jobRef } from "../src/jobs";
import { upload } from "../src/photos/test/Uploads";
import { rowOf } from "../src/rows";

export const DOOR = {
  lat: 35.46756,
  lng: -97.516428,
  address: "412 N Sample St Apt 2, Moore, OK 73160",
};
export const ALWAYS = {
  from: "2020-01-15",
  to: "2099-01-15",
  repId: null,
  territoryId: null,
};

/** A company on a test server, with what its office does from day to day. */
export async function openOffice(test) {
  const company = await test.addCompany();
  const { owner, id } = company;
  const job = async (jobId) => (await jobRef(test.db, jobId).get()).data();
  const backups = async () => (await owner.call("listBackups")).backups;
  const workspace = async () => (await workspaceRef(test.db, id).get()).data();

  /** Runs a job that has paused the workspace, past its wait for pushes. */
  async function finish({ jobId }) {
    test.advance(31_000);
    await test.runJobs();
    return job(jobId);
  }

  async function tables(names = collectionsThat("restore")) {
    const all = await Promise.all(
      names.map((name) => tableRef(test.db, id, name).get()),
    );
    return Object.fromEntries(
      names.map((n, at) => [n, all[at].docs.map(rowOf)]),
    );
  }

  return {
    ...company,
    job,
    backups,
    workspace,
    finish,
    tables,
    everyRow: () => Promise.all(tableNames.map(company.rows)),
    fileOf: ({ fileKey }) => mediaPath(test.mediaFolder, fileKey),
    async backUp() {
      const { jobId } = await owner.call("backUpNow");
      await test.runJobs();
      return (await backups()).find((backup) => backup.id === jobId);
    },
    restore: async ({ id: backupId }) =>
      finish(await owner.call("restoreBackup", { backupId })),
    /** What the job of one of the owner's calls finds. */
    resultOf: async (name, input) =>
      (await finish(await owner.call(name, input))).result,
    async download({ id: backupId }) {
      const { url } = await owner.call("downloadBackup", { backupId });
      return (await fetch(url)).text();
    },
    async knock(phone, given = {}, more = {}) {
      const ids = { pinId: given.pinId ?? randomUUID(), visitId: randomUUID() };
      const payload = { ...ids, door: DOOR, outcome: "no_answer", ...given };
      const result = await phone.save("logOutcome", payload, more);
      expect(result.status).toBe("applied");
      return ids;
    },
    async addPhoto(phone, pinId) {
      const sent = upload(phone, pinId);
      await phone.call("uploadPhoto", sent);
      return company.row("photos", sent.photo.id);
    },
    /** The report, once it has been held against a recount of the rows. */
    async checkedReport(filter = ALWAYS) {
      const report = await owner.call("getReport", { filter });
      const [rows, { timeZone }] = await Promise.all([
        tables(["visits", "deals"]),
        workspace(),
      ]);
      expect(report).toEqual(recount(rows, filter, timeZone));
      return report;
    },
    async deeds() {
      const { entries } = await owner.call("listActivity", { after: null });
      return entries.map(({ deed }) => deed.kind);
    },
  };
}
