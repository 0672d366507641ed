import { codeInLink } from "@hailstep/domain";
import { randomUUID as newId } from "node:crypto";
import { refusal, startTestServer } from "../../../test/TestServer";
import { Refusal, spend, workspaceRef } from "../../core";

const DAY_MS = 86_400_000;
const INVALID = refusal("invite_invalid");
let backend, company, email;
const APP_IOS_URL = "https://apps.example.com/hailstep";
beforeAll(async () => (backend = await startTestServer({ APP_IOS_URL })));
beforeEach(async () => {
  company = await backend.addCompany();
  email = `${newId()}@example.com`;
});
afterAll(() => backend.stop());

const send = async (emails, role = "rep", from = company.owner) =>
  (await from.call("sendInvites", { emails, role })).results;
async function invite(...how) {
  await send([email], ...how);
  return codeInLink(backend.mail.at(-1).text);
}
const accept = (code, more) =>
  backend.call(null, "acceptInvite", { code, ...more });
const listed = async () => (await company.owner.call("listTeam")).invites;

test("an invite signs its addressee in with the role given, once", async () => {
  const code = await invite("admin");
  const shown = JSON.stringify([await listed(), await company.rows("invites")]);
  expect(shown).not.toContain(code.replaceAll("-", ""));
  expect((await listed())[0]).not.toHaveProperty("codeHash");

  const { token, user, workspace } = await accept(code);
  expect([typeof token, user.email]).toEqual(["string", email]);
  expect(workspace).toMatchObject({ id: company.id, role: "admin" });
  expect(await listed()).toEqual([]);
  await expect(accept(code)).rejects.toMatchObject(INVALID);
  const deeds = (await company.rows("activity")).map(({ deed }) => deed.kind);
  expect(deeds).toEqual(["invited", "joined"]);
});

test("the mail says who sent it, and where to get the app", async () => {
  await invite();
  expect(backend.mail.at(-1).text.split("\n\n").slice(0, 2)).toEqual([
    expect.stringMatching(/^Sample Owner invites you to join Sample Roofing /),
    `First install the app:\niPhone: ${APP_IOS_URL}`,
  ]);
});

test("a revoked invite is no longer valid", async () => {
  const code = await invite();
  await company.owner.call("revokeInvite", {
    inviteId: (await listed())[0].id,
  });
  await expect(accept(code)).rejects.toMatchObject(INVALID);
  expect(await company.rows("memberships")).toHaveLength(1);
});

test("an invite expires after 7 days, and sending it again replaces its code", async () => {
  const first = await invite();
  backend.advance(7 * DAY_MS - 60_000);
  expect(await listed()).toMatchObject([{ status: "pending" }]);
  backend.advance(60_000);
  expect(await listed()).toMatchObject([{ status: "expired" }]);
  await expect(accept(first)).rejects.toMatchObject(INVALID);

  const second = await invite();
  await expect(accept(first)).rejects.toMatchObject(INVALID);
  expect((await accept(second)).user.email).toBe(email);
});

test("two accepts at once make one Membership, and one of them is refused", async () => {
  const code = await invite();
  const tries = await Promise.allSettled([accept(code), accept(code)]);
  expect(tries.filter(({ reason }) => reason)).toMatchObject([
    { reason: INVALID },
  ]);
  expect(await company.rows("memberships")).toHaveLength(2);
});

test("only the device whose accept timed out may repeat it, and not once removed", async () => {
  const code = await invite();
  const attempt = { attemptId: newId() };
  const { user } = await accept(code, attempt);
  expect((await accept(code, attempt)).user.id).toBe(user.id);
  await expect(accept(code, { attemptId: newId() })).rejects.toMatchObject(
    INVALID,
  );

  const heirId = company.owner.id;
  await company.owner.call("removeMember", { userId: user.id, heirId });
  await expect(accept(code, attempt)).rejects.toMatchObject(INVALID);
});

test("an invite for someone else is not used up by asking", async () => {
  const code = await invite();
  await expect(
    accept(code, { onlyFor: company.owner.id }),
  ).rejects.toMatchObject({
    details: { reason: "invite_for_another", values: { email } },
  });
  expect((await accept(code)).user.email).toBe(email);
});

test("the admin is told of each address that was not invited, and an earlier code outlives failed mail", async () => {
  const code = await invite();
  const mailer = jest.spyOn(backend.server.mailer, "send");
  mailer.mockRejectedValueOnce(new Refusal("mail_failed"));
  expect(await send([email, company.owner.email.toUpperCase()])).toEqual([
    { email, outcome: "mail_failed" },
    { email: company.owner.email, outcome: "already_member" },
  ]);
  expect((await accept(code)).user.email).toBe(email);
});

test("one address gets at most five invites an hour", async () => {
  const outcomes = [];
  while (outcomes.length < 6) outcomes.push((await send([email]))[0].outcome);
  expect(outcomes).toEqual([...Array(5).fill("sent"), "rate_limited"]);
});

test.each([
  ["invites by user", 200, () => company.owner.id],
  ["invites by team", 1000, () => company.id],
])("%s stop at %i a day", async (name, most, subject) => {
  await spend(
    backend.server,
    { name, most, minutes: 24 * 60 },
    subject(),
    most - 1,
  );
  expect(await send([email])).toMatchObject([{ outcome: "sent" }]);
  await expect(send([email])).rejects.toMatchObject(refusal("rate_limited"));
});

test.each([
  ["removeMember", () => ({ heirId: company.owner.id })],
  ["changeRole", () => ({ role: "rep" })],
])("an admin's open invites end with %s", async (name, more) => {
  const admin = await company.addMember("admin");
  const code = await invite("admin", admin);
  await company.owner.call(name, { userId: admin.id, ...more() });
  await expect(accept(code)).rejects.toMatchObject(INVALID);
});

test("nobody joins a paused or a deleted workspace", async () => {
  const code = await invite();
  const home = workspaceRef(backend.db, company.id);
  await home.update({ pausedBy: "restore" });
  await expect(accept(code)).rejects.toMatchObject(refusal("paused"));
  await home.update({ pausedBy: null, deletedAt: new Date().toISOString() });
  await expect(accept(code)).rejects.toMatchObject(INVALID);
});
