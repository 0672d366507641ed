import { maySee, wantsStormMail } from "@hailstep/domain";
import type { Membership, StormAlert, User, Workspace } from "@hailstep/domain";
import { largestHail } from "@hailstep/storms";
import type { Storm } from "@hailstep/storms";
import { groupBy, noop, pick } from "es-toolkit";
import { readWorkspace, tableRef, userRef } from "../../core";
import type { Server } from "../../core";
import { messageRef, notify } from "../../inbox";
import type { Job } from "../../jobs";
import { sharedRowOf } from "../storing/SharedRow";
import { stakesUnder } from "./Stakes";
import type { Stake } from "./Stakes";
import { stormMail } from "./StormMail";

const STORMS_PER_STEP = 10;

const messageId = (stormId: string): string => `storm_${stormId}`;

async function tell(
  server: Server,
  member: Membership,
  workspace: Workspace,
  storm: Storm,
  { touched, name }: Stake,
): Promise<void> {
  const { db, mailer } = server;
  const { userId } = member;
  const [stored, ...told] = await db.getAll(
    userRef(db, userId),
    ...[storm.id, ...storm.formerIds].map((id) =>
      messageRef(db, userId, messageId(id)),
    ),
  );
  const user = stored?.data() as User | undefined;
  if (!user?.stormAlerts || told.some(({ exists }) => exists)) return;

  const content: StormAlert = {
    ...pick(storm, ["place", "occurredAt", "timeZone", "windMph", "isSample"]),
    kind: "storm",
    stormId: storm.id,
    hailInches: largestHail(storm),
    touched,
    name,
  };
  const news = { id: messageId(storm.id), workspaceId: workspace.id, content };
  if ((await notify(server, userId, news)) && wantsStormMail(user, [member])) {
    // The mailer logs a failure, and the message is in the inbox all the same.
    await mailer.send(stormMail(user, content, workspace.name)).catch(noop);
  }
}

async function alertTeam(
  server: Server,
  workspaceId: string,
  storm: Storm,
  stakes: Stake[],
): Promise<void> {
  const { db } = server;
  const workspace = await readWorkspace(db, workspaceId);
  if (!workspace || workspace.deletedAt) return;
  const { docs } = await tableRef(db, workspaceId, "memberships")
    .where("active", "==", true)
    .get();
  await Promise.all(
    docs.map(async (stored) => {
      const member = stored.data() as Membership;
      const stake = stakes.find(
        ({ touched, scopes }) =>
          touched === "watch_area" || maySee(member, scopes),
      );
      if (stake) await tell(server, member, workspace, storm, stake);
    }),
  );
}

/** Tells each person once of each storm that has touched something of theirs. */
export const alertStorms: Job<{ stormIds: string[] }, number> = {
  kind: "alertStorms",
  async step({ stormIds }, cursor, server) {
    const { db } = server;
    const end = (cursor ?? 0) + STORMS_PER_STEP;
    for (const id of stormIds.slice(cursor ?? 0, end)) {
      const storm = sharedRowOf(
        "storms",
        await db.collection("storms").doc(id).get(),
      );
      const stakes = storm.isRetired ? [] : await stakesUnder(db, storm);
      const teams = groupBy(stakes, ({ workspaceId }) => workspaceId);
      for (const [workspaceId, theirs] of Object.entries(teams)) {
        await alertTeam(server, workspaceId, storm, theirs);
      }
    }
    return { cursor: end < stormIds.length ? end : null };
  },
};
