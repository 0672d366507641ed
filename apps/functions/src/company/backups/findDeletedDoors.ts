import { doorOf, homeownerMatcher } from "@hailstep/domain";
import type { DeletedDoor, Rows } from "@hailstep/domain";
import { unionBy } from "es-toolkit";
import { Refusal, tableRef } from "../../core";
import type { Handler, Server } from "../../core";
import { startJob } from "../../jobs";
import type { Job } from "../../jobs";
import { erasuresSince } from "../Erasures";
import { listedBackups } from "./Backups";
import type { StoredBackup } from "./Backups";
import { checkFile } from "./CheckFile";

/** In one backup, live pins included. */
const MOST_MATCHES = 200;

type Params = { workspaceId: string; text: string };
type Cursor = { searchedIds: string[]; found: DeletedDoor[] };

async function doorsIn(
  server: Server,
  backup: StoredBackup,
  text: string,
): Promise<DeletedDoor[]> {
  const matches = homeownerMatcher(text);
  const doors = new Map<string, DeletedDoor>();
  await checkFile(server, backup, (table, row) => {
    const [pin, deal] = [row as Rows["pins"], row as Rows["deals"]];
    if (table === "pins" && matches.pin(pin)) {
      doors.set(pin.id, { pinId: pin.id, ...doorOf(pin) });
    } else if (table === "deals" && matches.deal(deal)) {
      doors.set(deal.pinId, { pinId: deal.pinId, ...deal.door });
    }
    return true;
  }).catch((error: unknown) => {
    // A damaged file can be neither restored nor downloaded.
    if (!(error instanceof Refusal)) throw error;
  });
  if (doors.size > MOST_MATCHES) throw new Refusal("search_too_wide");
  return [...doors.values()];
}

/** Those of a backup's doors that were deleted since, and not erased. */
async function deletedOf(
  { db }: Server,
  { workspaceId, moment }: StoredBackup,
  doors: DeletedDoor[],
): Promise<DeletedDoor[]> {
  if (doors.length === 0) return [];
  const pins = tableRef(db, workspaceId, "pins");
  const [live, { erasures }] = await Promise.all([
    db.getAll(...doors.map(({ pinId }) => pins.doc(pinId)), { fieldMask: [] }),
    erasuresSince(db, { workspaceId, erasedUpTo: moment }),
  ]);
  const erased = new Set(erasures.flatMap(({ pinIds = [] }) => pinIds));
  return doors.filter(
    ({ pinId }, at) => !live[at]?.exists && !erased.has(pinId),
  );
}

export const searchBackups: Job<Params, Cursor> = {
  kind: "searchBackups",
  givesUpSoon: () => true,
  async step({ workspaceId, text }, cursor, server) {
    const { searchedIds = [], found = [] } = cursor ?? {};
    const backups = await listedBackups(server.db, workspaceId);
    const backup = backups.find(({ id }) => !searchedIds.includes(id));
    if (!backup) return { cursor: null, result: found };

    const doors = await doorsIn(server, backup, text);
    const deleted = await deletedOf(server, backup, doors);
    return {
      cursor: {
        searchedIds: [...searchedIds, backup.id],
        found: unionBy(found, deleted, ({ pinId }) => pinId),
      },
      progress: { done: searchedIds.length + 1, total: backups.length },
    };
  },
};

export const findDeletedDoors: Handler<"findDeletedDoors"> = async (
  params,
  context,
) => {
  const start = { workspaceId: params.workspaceId, params };
  return { jobId: await startJob(context, searchBackups, start) };
};
