const mockServer = { isInReach: true, messages: [] };
jest.mock("../../firebase/Inbox", () => ({
  MOST_MESSAGES: 50,
  fetchInbox: async () => mockServer.messages.map((one) => ({ ...one })),
  // With no signal, Firestore neither resolves nor rejects a write.
  writeReadMark: (_firebase, _userId, id) =>
    new Promise((resolve) => {
      const message = mockServer.messages.find((one) => one.id === id);
      if (mockServer.isInReach) resolve((message.read = true));
    }),
}));

const message = (id) => ({
  id,
  content: { kind: "route_assigned", name: "Elm St", stops: 9 },
  createdAt: "2026-05-04T15:00:00.000Z",
  read: false,
  isSent: true,
});

const disk = new Map();
const store = {
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, text) => void disk.set(key, text),
};
const keep = (key, state) =>
  disk.set(key, JSON.stringify({ state, version: 1 }));

/** Starts the app afresh, as the system does for a look at the inbox. */
async function wake() {
  jest.resetModules();
  const { useInboxStore } = require("../../../stores/Inbox");
  require("../../../stores").useSession.setState({ user: { id: "rep" } });
  const notifier = { raise: jest.fn() };
  await require("../Receiving").checkInbox({ store, notifier });
  return { ...require("../ReadMarks"), notifier, held: useInboxStore.getState };
}

beforeEach(() => {
  disk.clear();
  // As format 1 stored it, with no list of unsent marks.
  keep("inbox", { userId: "rep", messages: [message("a")] });
  Object.assign(mockServer, { isInReach: true, messages: [message("a")] });
});

test("a message read with no signal stays read after a restart, and the server is then told", async () => {
  mockServer.isInReach = false;
  (await wake()).markRead(null, ["a"]);
  expect((await wake()).held().messages).toMatchObject([{ read: true }]);
  expect(mockServer.messages).toMatchObject([{ read: false }]);

  mockServer.isInReach = true;
  expect((await wake()).held().unsentMarks).toEqual([]);
  expect(mockServer.messages).toMatchObject([{ read: true }]);
});

test("a closed app raises a new message once, in the language chosen in Settings", async () => {
  keep("settings", { language: "es" });
  mockServer.messages.unshift(message("b"));
  expect((await wake()).notifier.raise.mock.calls).toMatchObject([
    [{ id: "b", body: "9 paradas" }],
  ]);
  expect((await wake()).notifier.raise).not.toHaveBeenCalled();
});
