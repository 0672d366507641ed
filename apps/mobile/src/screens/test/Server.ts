import { FORMAT, WHOLE_TOKEN } from "@hailstep/domain";
import { assumedStanding } from "../../lib/sync/Model";

export const WORKSPACE = {
  id: "company",
  name: "Sample Roofing",
  role: "owner",
};

const failing = (status, error) => async () => ({
  status,
  json: async () => ({ error }),
});
const refusing = (code) => (observer) => observer.error({ code, message: "" });

/** How each fault meets a call, and how it meets a listener. */
const FAULTS = {
  hang: { call: () => new Promise(() => {}), listen() {} },
  crash: {
    call: failing(500, { status: "INTERNAL", message: "INTERNAL" }),
    listen: refusing("internal"),
  },
  down: { call: failing(503), listen: refusing("resource-exhausted") },
  refusal: {
    call: failing(403, { details: { reason: "admins_only", values: {} } }),
    listen: refusing("permission-denied"),
  },
  offline: {
    call: () => Promise.reject(new TypeError("Network request failed")),
    listen: (observer) => observer.next({ metadata: { fromCache: true } }),
  },
};

let replies, documents, faults;
const listeners = new Set();

function answer(listener) {
  const { path, observer } = listener;
  if (!listeners.has(listener)) return;
  const fault = path
    .split("/")
    .map((name) => faults[name])
    .find(Boolean);
  const error = (cause) => listeners.delete(listener) && observer.error(cause);
  if (fault) return FAULTS[fault].listen({ ...observer, error });
  observer.next({
    metadata: { fromCache: false },
    data: () => documents[path],
    get: (field) => documents[path]?.[field],
    docs: documents[path]?.docs ?? [],
    docChanges: () => [],
  });
}

const tell = (name) =>
  [...listeners].filter(({ path }) => path.includes(name)).forEach(answer);

/** An empty workspace's server, whose calls and collections can be broken by name. */
export const server = {
  reset(answers = {}) {
    const { membership, workspace } = assumedStanding("owner", WORKSPACE);
    replies = {
      pushChanges: { results: [], serverTime: Date.now() },
      ...answers,
    };
    documents = {
      "workspaces/company": workspace,
      "workspaces/company/memberships/owner": membership,
    };
    faults = {};
  },
  setFault(name, fault) {
    faults[name] = fault;
    tell(name);
  },
  store(path, data) {
    documents[path] = data;
    tell(path);
  },
  storeRows(table, rows) {
    const sync = {
      format: FORMAT,
      revision: 1,
      scopes: [WHOLE_TOKEN],
      syncedAt: { toMillis: Date.now },
    };
    const docs = rows.map((row) => ({ data: () => ({ ...row, ...sync }) }));
    server.store(`workspaces/company/${table}`, { docs });
  },
  async fetch(url) {
    const name = url.split("/").at(-1);
    if (faults[name]) return FAULTS[faults[name]].call();
    return { status: 200, json: async () => ({ result: replies[name] }) };
  },
};

const pathOf = (...parts) => parts.filter(Boolean).join("/");

export const firestore = {
  doc: pathOf,
  collection: pathOf,
  query: (path) => path,
  where() {},
  orderBy() {},
  limit() {},
  Timestamp: { fromMillis() {} },
  async getDocFromServer() {},
  async updateDoc() {
    if (faults.profile)
      await new Promise((_, error) => FAULTS[faults.profile].listen({ error }));
  },
  onSnapshot(path, _options, observer) {
    const listener = { path, observer };
    listeners.add(listener);
    setTimeout(() => answer(listener));
    return () => listeners.delete(listener);
  },
};
