import type { Activity } from "@hailstep/domain";
import { tableRef } from "../core";
import type { Handler } from "../core";

const PAGE = 50;

export const listActivity: Handler<"listActivity"> = async (
  { workspaceId, after },
  { db },
) => {
  // Ids begin with their time.
  const newest = tableRef(db, workspaceId, "activity").orderBy("id", "desc");
  const page = after === null ? newest : newest.startAfter(after);
  const { docs } = await page.limit(PAGE).get();
  const invites = tableRef(db, workspaceId, "invites");

  const entries = await Promise.all(
    docs.map(async (stored) => {
      const entry = stored.data() as Activity;
      const { deed } = entry;
      const invite =
        "inviteId" in deed ? await invites.doc(deed.inviteId).get() : undefined;
      return { ...entry, email: invite?.get("email") ?? null };
    }),
  );
  return { entries, next: docs[PAGE - 1]?.id ?? null };
};
