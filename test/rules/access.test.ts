import {
  calls,
  changes,
  serverTables,
  sharedTables,
  tableNames,
} from "@hailstep/domain";
import { difference, uniq } from "es-toolkit";
import {
  FORGED,
  malformed,
  withForeignIds,
  withForgedAuthor,
} from "./BadInputs";
import { clientOf } from "./Clients";
import { findCollections } from "./queries/Shapes";
import { DOOR, HOMEOWNER, NEW_ID } from "./Scene";
import {
  backend,
  call,
  change,
  clients,
  documentIn,
  inSandbox,
  other,
  people,
  scene,
} from "./Stage";
import { CALLS } from "./table/Calls";
import { CHANGES } from "./table/Changes";
import { COLLECTIONS } from "./table/Collections";
import { ADMINS, EVERYONE, IN_SIGHT, NOBODY } from "./table/People";
import { INVALID, NOT_ALLOWED, UNKNOWN } from "./table/Reasons";

test("the table has a row for every collection, callable and change", () => {
  const listed = [
    ...tableNames,
    ...Object.keys({ ...serverTables, ...sharedTables }),
  ];
  const sorted = (table) => Object.keys(table).sort();
  expect(sorted(COLLECTIONS)).toEqual(
    uniq([...listed, ...findCollections()]).sort(),
  );
  expect(sorted(CALLS)).toEqual(sorted(calls));
  expect(sorted(CHANGES)).toEqual(sorted(changes));
});

describe("the rules", () => {
  const documents = {};
  beforeAll(async () => {
    for (const [name, row] of Object.entries(COLLECTIONS)) {
      documents[name] = await documentIn(name, row);
    }
  });
  afterAll(async () => {
    for (const held of Object.values(documents)) {
      if (held.get("isStandIn")) await held.ref.delete();
    }
  });

  async function whoCan(act) {
    const results = await Promise.all(
      EVERYONE.map((who) => act(clients[who], people[who])),
    );
    return EVERYONE.filter((_, at) => results[at]);
  }

  test.each(Object.entries(COLLECTIONS))("%s", async (name, row) => {
    const { ref } = documents[name];
    const { scopes = [], ...fields } = JSON.parse(
      JSON.stringify(documents[name].data()),
    );
    const queries = [
      [ref.parent.path],
      [`**/${name}`, ["workspaceId", "==", scene.workspaceId]],
      ...scopes.map((token) => [
        ref.parent.path,
        ["scopes", "array-contains-any", [token]],
      ]),
    ];
    const { get = NOBODY, list = NOBODY, update = NOBODY } = row;
    expect({
      get: await whoCan((client) => client.get(ref.path)),
      list: await whoCan(async (client) => {
        const found = await Promise.all(
          queries.map((query) => client.list(...query)),
        );
        return found.flat().includes(ref.path);
      }),
      create: await whoCan((client, me) =>
        client.set(`${ref.parent.path}/${name === "users" ? NEW_ID : me.id}`, {
          ...fields,
          scopes,
        }),
      ),
      update: await whoCan((client) =>
        client.update(ref.path, row.edit ?? { role: "owner" }),
      ),
      delete: await whoCan((client) => client.delete(ref.path)),
    }).toEqual({ get, list, update, create: NOBODY, delete: NOBODY });
  });

  test("Acceptance 9: a user who belongs only to A gets nothing for B's pin id", async () => {
    const byId = ["id", "==", other.pinId];
    const [ours, theirs] = [scene, other].map(
      (s) => `workspaces/${s.workspaceId}/pins`,
    );
    expect(await clients.otherOwner.list(theirs, byId)).toHaveLength(1);
    for (const pins of [ours, theirs]) {
      expect(await clients.owner.get(`${pins}/${other.pinId}`)).toBeUndefined();
      expect(await clients.owner.list(pins, byId)).toEqual([]);
    }
    expect(await clients.owner.list("**/pins", byId)).toEqual([]);
  });

  test("a query that names one token of a rep's and one of another's is denied", async () => {
    const tokens = [`u:${scene.outside.id}`, `t:${scene.territoryId}`];
    const pins = documents.pins.ref.parent.path;
    expect(
      await clients.outside.list(pins, [
        "scopes",
        "array-contains-any",
        tokens,
      ]),
    ).toEqual([]);
  });

  test("a removed member reads their own Membership, and so learns of it", async () => {
    const own = `workspaces/${scene.workspaceId}/memberships/${scene.removed.id}`;
    expect(await clients.removed.get(own)).toMatchObject({ active: false });
    expect(await clients.removed.update(own, { active: true })).toBeNull();
  });

  test("once a deletion has answered, the team reads only that it happened, until it is taken back", () =>
    inSandbox(async () => {
      const { workspaceId } = scene;
      const home = documents.workspaces.ref.path;
      const paths = Object.values(documents)
        .map(({ ref }) => ref.path)
        .filter((path) => path.startsWith(home) || path.startsWith("jobs/"));
      async function readBy(who) {
        const found = await Promise.all(paths.map(clients[who].get));
        return paths.filter((_, at) => found[at]);
      }
      const readable = () => Promise.all(["inside", ...ADMINS].map(readBy));
      const before = await readable();

      const typedName = documents.workspaces.get("name");
      await call("deleteWorkspace", "owner", { workspaceId, typedName });
      expect(await readable()).toEqual([[home], [home], [home]]);
      expect(await clients.admin.list(`${home}/pins`)).toEqual([]);
      // No Membership had to be written, so the team's size does not matter.
      const own = `${home}/memberships/${scene.inside.id}`;
      expect(await clients.inside.get(own)).toMatchObject({ active: true });

      await call("takeBackWorkspace", "owner", { workspaceId });
      expect(await readable()).toEqual(before);
    }));

  test("a token from any provider but our server opens nothing", async () => {
    const client = clientOf(backend.projectId, scene.owner.id, "password");
    const read = await Promise.all(
      Object.values(documents).map(({ ref }) => client.get(ref.path)),
    );
    expect(read.filter(Boolean)).toEqual([]);
  });

  test.each([
    ["users", { email: "other@example.com" }],
    ["users", { role: "owner" }],
    ["users", { displayName: "x".repeat(61) }],
    ["users", { language: "fr" }],
    ["inbox", { read: "yes" }],
    ["inbox", { content: {} }],
  ])(
    "its owner cannot give a document of %s the fields %j",
    async (name, fields) => {
      expect(
        await clients.author.update(documents[name].ref.path, fields),
      ).toBeNull();
    },
  );
});

describe.each([
  ...Object.entries(CALLS).map(([name, row]) => ["call", name, row, call]),
  ...Object.entries(CHANGES).map(([name, row]) => [
    "change",
    name,
    row,
    change,
  ]),
])("the %s %s", (kind, name, row, send) => {
  const attempt = (...given) => inSandbox(() => send(name, ...given));
  const inputOf = (who, from = scene) => row.input(from, people[who]);
  const [least] = row.may;

  /** Each try gets one of these reasons, and changes nothing. */
  async function expectRefused(reasons, who, tries) {
    for (const [label, ...given] of tries) {
      const { reason, changed } = await attempt(who, ...given);
      expect({ label, reason, changed }).toEqual({
        label,
        reason: expect.stringMatching(`^(${reasons.join("|")})$`),
        changed: [],
      });
    }
  }

  test(`works for ${row.may.join(", ")}, and tells them no secret`, async () => {
    for (const who of row.may) {
      const { reply, reason, changed } = await attempt(who, inputOf(who));
      expect({ who, reason }).toEqual({ who });
      if (kind === "change")
        expect({ who, changed }).not.toEqual({ who, changed: [] });
      const secrets = [scene.codeHash, scene.inviteCode, other.pinId];
      if (!IN_SIGHT.includes(who)) secrets.push(HOMEOWNER, scene.pinId);
      if (!ADMINS.includes(who)) secrets.push(scene.admin.email);
      expect(
        secrets.filter((secret) => JSON.stringify(reply).includes(secret)),
      ).toEqual([]);
    }
  });

  test("is refused to anyone else", async () => {
    for (const who of difference(EVERYONE, row.may)) {
      await expectRefused(NOT_ALLOWED, who, [[who, inputOf(who)]]);
    }
  });

  test("is refused with a malformed, forged or taken input", async () => {
    const input = inputOf(least);
    await expectRefused(INVALID, least, malformed(input));
    if (!ADMINS.includes(least)) {
      const forged = withForgedAuthor(input, people[least].id, scene.admin.id);
      await expectRefused(NOT_ALLOWED, least, forged);
    }
    if (row.taken) {
      const taken = { ...input, ...row.taken(scene, people[least]) };
      await expectRefused(["id_taken"], least, [["a taken id", taken]]);
    }
    if (kind === "change") {
      const version = ["a forged version", input, { baseVersion: 99 }];
      await expectRefused(["version_unknown"], least, [version]);
      await expectRefused(INVALID, least, [["forged fields", input, FORGED]]);
    }
  });

  if (calls[name]?.access === "anyone") return;
  test("is refused with any one id from another workspace", async () => {
    const who = row.may.at(-1);
    const foreign = withForeignIds(inputOf(who), row.input(other, other[who]));
    await expectRefused(UNKNOWN, who, foreign);
  });

  if (row.may.includes("outside")) return;
  test("answers alike for rows that are hidden, and rows that are not there", async () => {
    const hidden = inputOf("outside");
    const absent = inputOf("outside", {
      ...other,
      workspaceId: scene.workspaceId,
    });
    const { reason } = await attempt("outside", hidden);
    await expectRefused([reason], "outside", [["not there", absent]]);
  });
});

test.each([
  ["dropPin", DOOR],
  ["markDoNotKnock", { door: DOOR }],
  ["logOutcome", { door: DOOR, visitId: NEW_ID, outcome: "no_answer" }],
])(
  "%s may give a new pin an id that another workspace uses, and gets nothing of theirs",
  async (name, payload) => {
    const path = `workspaces/${scene.workspaceId}/pins/${other.pinId}`;
    const { pin, changed } = await inSandbox(async () => {
      await change(name, "outside", { ...payload, pinId: other.pinId });
      return { pin: (await backend.db.doc(path).get()).data() };
    });
    expect(pin).toMatchObject({ createdBy: scene.outside.id, contact: null });
    expect(changed.filter((one) => !one.includes(scene.workspaceId))).toEqual(
      [],
    );

    const hidden = await inSandbox(() =>
      change(name, "outside", { ...payload, pinId: scene.pinId }),
    );
    expect(hidden).toMatchObject({
      reason: expect.stringMatching(/not_found|id_taken/),
      changed: [],
    });
  },
);
