import {
  calls,
  changes,
  serverTables,
  sharedTables,
  tableNames,
} from "@hailstep/domain";
import { difference, mapValues, uniq } from "es-toolkit";
import { startTestServer } from "../../apps/functions/test/TestServer";
import { malformed, withForeignIds, withForgedAuthor } from "./BadInputs";
import { clientOf, closeClients, loadRules } from "./Clients";
import { findCollections } from "./queries/Shapes";
import { openSandbox } from "./Sandbox";
import { HOMEOWNER, NEW_ID, buildScene } from "./Scene";
import { CALLS } from "./table/Calls";
import { CHANGES } from "./table/Changes";
import { COLLECTIONS } from "./table/Collections";
import { ADMINS, EVERYONE, IN_SIGHT, NOBODY } from "./table/People";

let backend, scene, other, people, clients, inSandbox;

/** The scene's document in a collection, or a stand-in where it has none. */
async function documentIn(name, { under, id }) {
  const home = under?.(scene) ?? `workspaces/${scene.workspaceId}/`;
  const collection = backend.db.collection(home + name);
  const [first] = id
    ? [collection.doc(id(scene))]
    : await collection.listDocuments();
  const standIn = { isStandIn: true, scopes: ["w:all"], read: false };
  return (first ?? (await collection.add(standIn))).get();
}

beforeAll(async () => {
  backend = await startTestServer();
  await loadRules(backend.projectId);
  other = await buildScene(backend);
  scene = await buildScene(backend);
  const visitors = {
    signedOut: { id: "nobody", email: "nobody@example.com" },
    stranger: await backend.addUser("Sample Stranger"),
    otherOwner: other.owner,
  };
  people = Object.fromEntries(
    EVERYONE.map((who) => [who, visitors[who] ?? scene[who]]),
  );
  clients = mapValues(people, (_, who) =>
    clientOf(backend.projectId, userIdOf(who)),
  );
  inSandbox = await openSandbox(backend.db);
});
afterAll(() => Promise.all([closeClients(), backend.stop()]));

const userIdOf = (who) => (who === "signedOut" ? null : people[who].id);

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

/** An error that is no refusal is thrown, and fails the test. */
async function call(name, who, input) {
  try {
    return { reply: await backend.call(userIdOf(who), name, input) };
  } catch (error) {
    if (!error.details?.reason) throw error;
    return { reason: error.details.reason };
  }
}

async function change(name, who, payload, more) {
  const { workspaceId } = scene;
  const sent = backend
    .phoneOf(people[who], workspaceId)
    .change(name, payload, more);
  const { reply, reason } = await call("pushChanges", who, {
    workspaceId,
    authorId: people[who].id,
    changes: [sent],
  });
  return { reply, reason: reason ?? reply.results[0].reason };
}

describe.each([
  ...Object.entries(CALLS).map(([name, row]) => ["call", name, row, call]),
  ...Object.entries(CHANGES).map(([name, row]) => [
    "change",
    name,
    row,
    change,
  ]),
])("the %s %s", (kind, name, row, send) => {
  const attempt = (who, input) => inSandbox(() => send(name, who, input));
  const inputOf = (who, from = scene) => row.input(from, people[who]);
  const [least] = row.may;
  const isRefusal = (reason) => Boolean(reason) && reason !== "server_error";

  /** Those of these tries that were not refused by name, or that changed something. */
  async function unrefused(tries, isSound = () => false) {
    const passed = [];
    for (const [label, who, input] of tries) {
      const { reason, changed } = await attempt(who, input);
      const wasRefused = isRefusal(reason) && changed.length === 0;
      if (!wasRefused && (reason || !isSound(changed)))
        passed.push({ label, reason, changed });
    }
    return passed;
  }
  const by = (who, inputs) =>
    inputs.map(([label, input]) => [label, who, input]);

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

  test("changes nothing for anyone else, or with a malformed, forged or taken input", async () => {
    const others = difference(EVERYONE, row.may).map((who) => [
      who,
      who,
      inputOf(who),
    ]);
    expect(
      await unrefused(
        others,
        (changed) => row.ignoresHidden && changed.length === 0,
      ),
    ).toEqual([]);

    const input = inputOf(least);
    const taken = row.taken?.(scene, people[least]);
    const forged = ADMINS.includes(least)
      ? []
      : withForgedAuthor(input, people[least].id, scene.admin.id);
    const faulty = [
      ...malformed(input),
      ...forged,
      ...(taken ? [["a taken id", { ...input, ...taken }]] : []),
    ];
    expect(await unrefused(by(least, faulty))).toEqual([]);
  });

  if (calls[name]?.access === "anyone") return;
  test("reaches nothing by another workspace's ids", async () => {
    const who = row.may.at(-1);
    const foreign = withForeignIds(inputOf(who), row.input(other, other[who]));
    const home = `workspaces/${scene.workspaceId}/`;
    const isHarmless = (changed) =>
      row.unknownId === "goes on"
        ? changed.every((path) => path.startsWith(home))
        : row.unknownId === "does nothing" && changed.length === 0;
    expect(await unrefused(by(who, foreign), isHarmless)).toEqual([]);
  });
});

test("a made-up base version wins no conflict", async () => {
  const knock = {
    pinId: scene.pinId,
    visitId: NEW_ID,
    outcome: "not_interested",
  };
  const { reply } = await inSandbox(() =>
    change("logOutcome", "inside", knock, { baseVersion: 99 }),
  );
  expect(reply.results).toMatchObject([{ notices: ["status_conflict"] }]);
});
