import { mapValues } from "es-toolkit";
import { startTestServer } from "../../apps/functions/test/TestServer";
import { clientOf, closeClients, loadRules } from "./Clients";
import { openSandbox } from "./Sandbox";
import { buildScene } from "./Scene";
import { EVERYONE } from "./table/People";

/** Two companies on one server, set before the first test. */
export let backend, scene, other, people, clients, inSandbox;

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

/** The scene's document in a collection, or a stand-in where it has none. */
export async function documentIn(name, { under, id }) {
  const home = under?.(scene) ?? `workspaces/${scene.workspaceId}/`;
  const collection = backend.db.collection(home + name);
  const [first] = id
    ? [collection.doc(id(scene))]
    : await collection.listDocuments();
  const standIn = { isStandIn: true, scopes: ["w:all"], read: false };
  return (first ?? (await collection.add(standIn))).get();
}

/** An error that is no refusal is thrown, and fails the test. */
export async function call(name, who, input) {
  try {
    return { reply: await backend.call(userIdOf(who), name, input) };
  } catch (error) {
    if (!error.details?.reason) throw error;
    return { reason: error.details.reason };
  }
}

export async function change(name, who, payload, more) {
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
