import { insert, outlineFields, territoryToken } from "@hailstep/domain";
import type { Role, Territory } from "@hailstep/domain";
import { membershipRef, tableRef } from "@hailstep/functions/src/core";
import type { Server } from "@hailstep/functions/src/core";
import { commitRows } from "@hailstep/functions/src/rows";
import type { RowTarget } from "@hailstep/functions/src/rows";
import {
  newMembership,
  saveMemberships,
} from "@hailstep/functions/src/team/Memberships";
import type { Area } from "@hailstep/geo";
import { FieldValue } from "firebase-admin/firestore";
import type { DocumentData } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { addUser, callAs, phoneOf } from "./Phone";
import type { Person, Phone } from "./Phone";

export type Company = {
  id: string;
  name: string;
  target: RowTarget;
  owner: Phone;
  addMember(role?: Role, person?: Person): Promise<Phone>;
  /** Stores a territory as it is. Pins that are there already stay out. */
  addTerritory(
    area: Area,
    repIds?: string[],
    more?: Partial<Territory>,
  ): Promise<Territory>;
  row(table: string, id: string): Promise<DocumentData | undefined>;
  rows(table: string): Promise<DocumentData[]>;
};

export async function addCompany(
  server: Server,
  name = "Sample Roofing",
  founder?: Person,
): Promise<Company> {
  const { db, now } = server;
  const user = founder ?? (await addUser(server, "Sample Owner"));
  const id = randomUUID();
  const workspace = { id, name, timeZone: "America/Chicago" };
  const target = { db, workspace };
  await callAs(server, user.id, "createWorkspace", workspace);

  return {
    id,
    name,
    target,
    owner: phoneOf(server, user, id),
    async addMember(role = "rep", person) {
      const member = person ?? (await addUser(server, `Sample ${role}`));
      const membership = newMembership(id, member.id, role, now());
      await db.runTransaction((t) => saveMemberships(t, target, [membership]));
      return phoneOf(server, member, id);
    },
    async addTerritory(area, repIds = [], more = {}) {
      const territory = {
        id: randomUUID(),
        workspaceId: id,
        name: "Sample territory",
        colour: "#4338CA",
        repIds,
        ...outlineFields(area),
        ...more,
      };
      await commitRows(target, async (_, batch) => {
        const scopes = FieldValue.arrayUnion(territoryToken(territory.id));
        for (const repId of repIds) {
          batch.update(membershipRef(db, id, repId), { scopes });
        }
        return [insert("territories", territory)];
      });
      return territory;
    },
    row: async (table, rowId) =>
      (await tableRef(db, id, table).doc(rowId).get()).data(),
    rows: async (table) =>
      (await tableRef(db, id, table).get()).docs.map((row) => row.data()),
  };
}

export function box(
  south: number,
  west: number,
  north: number,
  east: number,
): Area {
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}
