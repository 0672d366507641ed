import { remove, update } from "@hailstep/domain";
import type { Edit, Territory, Workspace, Write } from "@hailstep/domain";
import { readAll } from "@hailstep/sync";
import { compact, isEqual, uniq } from "es-toolkit";
import { Refusal, refuseWhilePaused } from "../core";
import type { Server } from "../core";
import { stageJob } from "../jobs";
import { commitRows } from "../rows";
import { affectedCells } from "./AffectedCells";
import type { Revision } from "./AffectedCells";
import { readMembers, stageScopes } from "./MemberScopes";
import { placePins } from "./placePins";

type Wish = {
  id: string;
  /** The territory as it should be, or null to delete it. */
  next(held: Territory | null): Territory | null;
};

/** Drops a rep who has left since they were assigned, and refuses a new one. */
function withActiveReps(revision: Revision, active: Set<string>): Revision {
  const { before, after } = revision;
  if (!after) return revision;
  const isKnown = (id: string): boolean =>
    active.has(id) || before?.repIds.includes(id) === true;
  if (!after.repIds.every(isKnown)) throw new Refusal("assignee_unknown");
  const repIds = uniq(after.repIds).filter((id) => active.has(id));
  return { ...revision, after: { ...after, repIds } };
}

function writeOf({ before, after }: Revision): Write | null {
  if (isEqual(before, after)) return null;
  if (after) return update("territories", after);
  return before && remove("territories", before);
}

/** Commits territories, their reps' tokens and the job for their pins as one. */
export async function editTerritories(
  context: Server & { workspace: Workspace },
  wishes: readonly Wish[],
): Promise<{ jobId: string | null; edits: Edit[] }> {
  refuseWhilePaused(context.workspace);
  const workspaceId = context.workspace.id;
  let jobId: string | null = null;

  const edits = await commitRows(context, async (view, batch) => {
    const held = await view.resolve(() =>
      readAll(wishes, ({ id }) => view.get("territories", id)),
    );
    const wished = wishes.map(({ id, next }, index): Revision => {
      const before = held[index] ?? null;
      return { id, before, after: next(before) };
    });
    const members = await readMembers(
      context,
      wished.flatMap(({ before, after }) =>
        compact([before, after]).flatMap(({ repIds }) => repIds),
      ),
    );
    const active = new Set(
      members.filter((m) => m.get("active")).map(({ id }) => id),
    );
    const revisions = wished.map((wish) => withActiveReps(wish, active));
    stageScopes(
      batch,
      members,
      revisions.map(({ id, after }) => ({ id, repIds: after?.repIds ?? [] })),
    );

    const cover = await affectedCells(context, revisions);
    const params = { workspaceId, cover, isSecondLook: false };
    jobId =
      cover.length > 0
        ? stageJob(batch, context, placePins, { workspaceId, params })
        : null;
    return compact(revisions.map(writeOf));
  });
  return { jobId, edits };
}
