import { randomUUID } from "node:crypto";
import { refusal, startTestServer } from "../../../test/TestServer";

let backend;
beforeAll(async () => (backend = await startTestServer()));
afterAll(() => backend.stop());

const create = (user, name, id = randomUUID()) =>
  backend.call(user.id, "createWorkspace", { id, name, timeZone: "UTC" });

test("a workspace's name has 3 to 60 characters", async () => {
  const user = await backend.addUser("Sample Owner");
  for (const name of [" ab ", "x".repeat(61)]) {
    await expect(create(user, name)).rejects.toMatchObject(
      refusal("malformed"),
    );
  }
  await create(user, "abc");
  await create(user, "x".repeat(60));
  const { workspaces } = await backend.call(user.id, "listWorkspaces");
  expect(workspaces).toMatchObject([
    { name: "abc", role: "owner" },
    { name: "x".repeat(60), role: "owner" },
  ]);
});

test("a repeated call makes one workspace, and nobody else can claim its id", async () => {
  const owner = await backend.addUser("Sample Owner");
  const stranger = await backend.addUser("Sample Stranger");
  const { id } = await create(owner, "Sample Roofing");
  await create(owner, "Sample Roofing", id);
  await expect(create(stranger, "Taken", id)).rejects.toMatchObject(
    refusal("id_taken"),
  );
  const listed = (user) => backend.call(user.id, "listWorkspaces");
  expect((await listed(owner)).workspaces).toHaveLength(1);
  expect((await listed(stranger)).workspaces).toEqual([]);
});

test.each([
  ["US/Eastern", "America/New_York"],
  ["America/Indiana/Indianapolis", "America/Indiana/Indianapolis"],
])(
  "a workspace made in %s is stored as in %s, which every phone knows",
  async (timeZone, stored) => {
    const owner = await backend.addUser("Sample Owner");
    const input = { id: randomUUID(), name: "Sample Roofing", timeZone };
    await backend.call(owner.id, "createWorkspace", input);
    const held = await backend.server.db.doc(`workspaces/${input.id}`).get();
    expect(held.get("timeZone")).toBe(stored);
  },
);
