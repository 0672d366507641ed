import { purgeTime } from "@hailstep/domain";
import type { Query } from "firebase-admin/firestore";
import { tableRef, userRef, workspaceRef } from "../core";
import type { Schedule } from "../core";
import { jobRef, startJob } from "../jobs";
import type { Job, JobContext } from "../jobs";
import { removePhotoFiles } from "../photos";
import { removeBackup } from "./backups/Backups";

const PAGE = 500;
const MEMBERS_IN_STEP = 20;

/** Does a little, and tells whether there may be more. */
type Sweep = (context: JobContext, workspaceId: string) => Promise<boolean>;

async function deleteSome(query: Query): Promise<boolean> {
  const { docs } = await query.select().limit(PAGE).get();
  const batch = query.firestore.batch();
  docs.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  return docs.length === PAGE;
}

const backups: Sweep = async (context, workspaceId) => {
  const { docs } = await tableRef(context.db, workspaceId, "backups").get();
  for (const { id: backupId } of docs) {
    await removeBackup(context, { workspaceId, backupId });
  }
  return false;
};

const members: Sweep = async ({ db }, workspaceId) => {
  const all = tableRef(db, workspaceId, "memberships");
  const { docs } = await all.limit(MEMBERS_IN_STEP).get();
  for (const { id, ref } of docs) {
    const inbox = userRef(db, id).collection("inbox");
    while (await deleteSome(inbox.where("workspaceId", "==", workspaceId)));
    await ref.delete();
  }
  return docs.length === MEMBERS_IN_STEP;
};

const jobs: Sweep = ({ db }, workspaceId) =>
  deleteSome(db.collection("jobs").where("workspaceId", "==", workspaceId));

/** Whatever is there, so that a table which no list names goes too. */
const collections: Sweep = async ({ db }, workspaceId) => {
  const left = await workspaceRef(db, workspaceId).listCollections();
  return (await Promise.all(left.map(deleteSome))).includes(true);
};

/**
 * Files go before the documents that name them, and the workspace last, so a
 * broken purge is found again. The job's own record goes in that last commit.
 */
export const purge: Job<string, "more"> = {
  kind: "purge",
  async step(workspaceId, _, context) {
    const { db, now, jobId } = context;
    const home = workspaceRef(db, workspaceId);
    const deletedAt: string | null = (await home.get()).get("deletedAt");
    if (!deletedAt || now() < purgeTime(deletedAt)) return { cursor: null };

    for (const sweep of [
      jobs,
      removePhotoFiles,
      backups,
      members,
      collections,
    ]) {
      if (await sweep(context, workspaceId)) return { cursor: "more" };
    }
    await db.batch().delete(home).delete(jobRef(db, jobId)).commit();
    return { cursor: null };
  },
};

export const purgeWorkspaces: Schedule = {
  name: "purgeWorkspaces",
  schedule: "every 1 hours",
  async run(server) {
    const { db, now } = server;
    const deleted = db.collection("workspaces").where("deletedAt", ">", "");
    for (const held of (await deleted.get()).docs) {
      if (now() < purgeTime(held.get("deletedAt"))) continue;
      const id = `${purge.kind}_${held.id}`;
      await startJob(server, purge, { id, workspaceId: null, params: held.id });
    }
  },
};
