import { Overlay } from "@hailstep/sync";
import { randomUUID } from "node:crypto";
import {
  FORMAT,
  checkChange,
  holding,
  lookupKeys,
  names,
  outlineFields,
  runChange,
  territoryToken,
  traceOf,
  userToken,
} from "../src";

export const ROOF = { lat: 35.46756, lng: -97.516428, address: null };

/** A square of about seven miles around `ROOF`. */
const TOWN = {
  type: "Polygon",
  coordinates: [
    [
      [-97.6, 35.4],
      [-97.5, 35.4],
      [-97.5, 35.5],
      [-97.6, 35.5],
      [-97.6, 35.4],
    ],
  ],
};

/** A workspace in memory, whose members run real changes through the gate. */
export function testWorkspace() {
  const workspaceId = "workspace";
  const nothing = { get: () => undefined, find: () => [] };
  const view = new Overlay(nothing, lookupKeys);
  let time = Date.parse("2026-05-04T15:00:00.000Z");

  const now = () => new Date(time).toISOString();
  const put = (table, row) => view.put(table, row.id, row);

  const traces = [];
  const past = (id) => traces.filter((trace) => names(trace, id));

  function commit(edit) {
    const trace = traceOf(edit);
    if (trace) traces.push({ ...trace, at: time });
    view.put(edit.table, edit.id, edit.after);
  }

  function addMember(role = "rep") {
    const id = randomUUID();
    const deviceId = randomUUID();
    const scopes = [userToken(id)];
    const actor = { workspaceId, userId: id, role, scopes, formerScopes: [] };
    put("teammates", { id, displayName: `Sample ${role}`, role, active: true });

    /**
     * Gives `{ edits, notices }` or `{ refusal }`, and takes a second. The
     * phone is up to date unless `more` names an older `baseVersion`.
     */
    function save(name, payload, more = {}) {
      time += 1000;
      const sent = { id: randomUUID(), format: FORMAT, name, payload };
      const change = checkChange({ ...sent, deviceId, madeAt: now() });
      if ("refusal" in change) return change;
      const contested = change.rule.contests?.(change.payload);
      const seen = contested && view.get(contested.table, contested.id);
      const result = runChange(
        { ...change, baseVersion: seen?.version ?? 0, ...more },
        { actor, view, past, now: time },
      );
      result.edits?.forEach(commit);
      return result;
    }

    function dropPin(door = {}) {
      const pinId = randomUUID();
      save("dropPin", { pinId, ...ROOF, ...door });
      return pinId;
    }

    return { id, actor, save, dropPin };
  }

  /** Pins that are there already stay out of it. */
  function addTerritory(reps, area = TOWN) {
    const territory = {
      id: randomUUID(),
      workspaceId,
      name: "Sample territory",
      colour: "#4338CA",
      repIds: reps.map(({ id }) => id),
      ...outlineFields(area),
    };
    put("territories", territory);
    reps.forEach((rep) => rep.actor.scopes.push(territoryToken(territory.id)));
    return territory;
  }

  return {
    view,
    now,
    put,
    addMember,
    addTerritory,
    /** Takes all of a rep's territories away, which leaves them late work. */
    unassign: ({ actor }) =>
      Object.assign(
        actor,
        holding(actor, actor.scopes.slice(0, 1), new Date(time)),
      ),
    advance: (ms) => void (time += ms),
    row: (table, id) => view.get(table, id),
    rows: (table) =>
      view
        .edits()
        .filter((edit) => edit.table === table)
        .map(({ after }) => after),
  };
}
