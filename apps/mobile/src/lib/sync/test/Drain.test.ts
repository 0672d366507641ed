import { Disk } from "../../../../../../dev/simulation/Disk";
import stored from "../../../../../../dev/simulation/test/format-1.json";
import { drainInBackground } from "../Drain";

const mockSent = [];
jest.mock("../../inbox/Receiving", () => ({ checkInbox: async () => {} }));
jest.mock("../../firebase/Remote", () => ({
  firebaseRemote: (_, owner) => ({
    listen: () => () => {},
    watchStanding: () => () => {},
    async push(changes) {
      mockSent.push(...changes.map(() => owner));
      const results = changes.map(({ id }) => ({
        id,
        status: "applied",
        notices: [],
      }));
      return { results, serverTime: Date.now() };
    },
  }),
}));

test("the background task sends the queue once, with nothing rendered", async () => {
  const disk = new Disk();
  const state = {
    user: { id: "rep" },
    workspaces: [{ id: "sample", name: "Sample Roofing", role: "rep" }],
  };
  Object.entries(stored).forEach((entry) => disk.write(...entry));
  disk.write("session", JSON.stringify({ state, version: 1 }));

  let task;
  drainInBackground({
    store: disk.store(async (step) => step()),
    now: () => new Date(),
    runInBackground: (work) => (task = work),
  });
  await task();
  await task();
  expect(mockSent).toEqual(
    Array(10).fill({ userId: "rep", workspaceId: "sample" }),
  );
});
