import { OPEN_TOKEN, handOverDeal, update } from "@hailstep/domain";
import type { Rows, Workspace } from "@hailstep/domain";
import { readAll } from "@hailstep/sync";
import { union, without } from "es-toolkit";
import { membershipRef, tableRef } from "../core";
import type { Server } from "../core";
import type { Job } from "../jobs";
import { runLater, workspaceToWrite } from "../jobs";
import { commitRows } from "../rows";
import type { RowTarget, StoreView } from "../rows";
import { readMembers, stageScopes } from "../territories/MemberScopes";

export type Inheritance = {
  /** Without one, open work stays as it is, for an admin to hand out. */
  heirId: string | null;
  withTerritories: boolean;
  requestedBy?: string;
};

type Params = Inheritance & {
  workspaceId: string;
  userId: string;
  isSecondLook: boolean;
};
type Handing = { assigneeId: string; requestedBy: string; at: string };

const PAGE_SIZE = 90;
const TERRITORY_PAGE_SIZE = 25;

/** The owner stands in for an heir who has been removed in turn. */
async function livingHeir(
  { db }: Server,
  workspace: Workspace,
  heirId: string,
): Promise<string> {
  const heir = await membershipRef(db, workspace.id, heirId).get();
  return heir.get("active") ? heirId : workspace.ownerId;
}

async function passTerritories(
  target: RowTarget,
  userId: string,
  heirIds: string[],
): Promise<number> {
  const edits = await commitRows(target, async (view, batch) => {
    const { docs } = await tableRef(
      target.db,
      target.workspace.id,
      "territories",
    )
      .where("repIds", "array-contains", userId)
      .limit(TERRITORY_PAGE_SIZE)
      .get();
    const passed = docs
      .flatMap((stored) => view.take<"territories">(stored) ?? [])
      .map((t) => ({
        ...t,
        repIds: without(union(t.repIds, heirIds), userId),
      }));
    stageScopes(batch, await readMembers(target, [userId, ...heirIds]), passed);
    return passed.map((territory) => update("territories", territory));
  });
  return edits.length;
}

async function passWork(
  target: RowTarget,
  userId: string,
  handing: Handing,
): Promise<number> {
  async function open<T extends "routes" | "followUps" | "deals">(
    view: StoreView,
    table: T,
  ): Promise<Rows[T][]> {
    const { docs } = await tableRef(target.db, target.workspace.id, table)
      .where("assigneeId", "==", userId)
      .where("scopes", "array-contains", OPEN_TOKEN)
      .limit(PAGE_SIZE)
      .get();
    return docs.flatMap((stored) => view.take<T>(stored) ?? []);
  }

  const { at: updatedAt, ...people } = handing;
  const edits = await commitRows(target, async (view) => {
    const [routes, followUps, deals] = await Promise.all([
      open(view, "routes"),
      open(view, "followUps"),
      open(view, "deals"),
    ]);
    return view.resolve(() => [
      ...routes.map((row) =>
        update("routes", { ...row, ...people, updatedAt }),
      ),
      ...followUps.map((row) =>
        update("followUps", { ...row, ...people, updatedAt }),
      ),
      ...readAll(deals, (deal) => handOverDeal(view, deal, handing)).flat(),
    ]);
  });
  return edits.length;
}

/**
 * Takes a removed member off their territories and gives their open work to the
 * heir. Visits and closed work stay theirs. The cursor counts the rows moved.
 */
export const handOver: Job<Params, number> = {
  kind: "handOver",
  async step(params, before, context) {
    const workspace = await workspaceToWrite(context, handOver, params);
    if (!workspace) return { cursor: null };
    const { userId, withTerritories, requestedBy = workspace.ownerId } = params;
    const target = { db: context.db, workspace };
    const [leaver] = await readMembers(target, [userId]);
    if (params.isSecondLook && leaver?.get("active")) return { cursor: null };

    const heirId =
      params.heirId && (await livingHeir(context, workspace, params.heirId));
    const at = context.now().toISOString();
    let moved = await passTerritories(
      target,
      userId,
      heirId && withTerritories ? [heirId] : [],
    );
    if (heirId && heirId !== userId) {
      moved += await passWork(target, userId, {
        assigneeId: heirId,
        requestedBy,
        at,
      });
    }

    // A push that was under way at the removal may yet add work.
    if (moved === 0 && !params.isSecondLook) {
      await runLater(context, handOver, { ...params, isSecondLook: true });
    }
    const done = (before ?? 0) + moved;
    return { cursor: moved > 0 ? done : null, progress: { done, total: null } };
  },
};
