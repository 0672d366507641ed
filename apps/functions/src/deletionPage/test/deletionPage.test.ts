import { randomUUID } from "node:crypto";
import { startTestServer } from "../../../test/TestServer";
import { pageOf } from "../Page";
import { formSchema, nextStep } from "../Steps";

let backend;
beforeAll(async () => (backend = await startTestServer()));
afterAll(() => backend.stop());

const post = ({ form }, typed) =>
  nextStep(backend.call, formSchema.parse({ ...form, ...typed }), "en");
const mailedCode = () => /\d{6}/.exec(backend.mail.at(-1).text)[0];
const exists = async ({ id }) =>
  (await backend.db.doc(`users/${id}`).get()).exists;

test("a rep's data is deleted by the code in their mail, and by no other", async () => {
  const company = await backend.addCompany();
  const rep = await company.addMember();
  const asked = await post({}, { email: rep.email.toUpperCase() });

  for (const code of [
    mailedCode() === "000000" ? "000001" : "000000",
    "",
    [],
  ]) {
    const again = await post(asked, { code });
    expect(pageOf(again, "en")).toContain("That code is not right");
  }
  expect(await exists(rep)).toBe(true);

  const done = await post(asked, { code: mailedCode() });
  expect(pageOf(done, "es")).toContain("Tus datos se eliminaron");
  expect(await exists(rep)).toBe(false);
  expect(await company.row("memberships", rep.id)).toMatchObject({
    active: false,
  });
});

test("an owner has to name each workspace, whose name stays text", async () => {
  const first = await backend.addCompany('A <b>"Sample"</b>');
  const { owner } = first;
  await backend.addCompany("Second Sample", owner);
  const asked = await post({}, { email: owner.email });
  const owns = await post(asked, { code: mailedCode() });
  expect(pageOf(owns, "en")).toContain("You own A &lt;b&gt;&quot;Sample");

  const mistyped = await post(owns, { typedName: "Second Sample" });
  expect(pageOf(mistyped, "en")).toMatch(/role="alert">That doesn.+t match/);
  const { workspaces } = await backend.call(owner.id, "listWorkspaces");
  expect(workspaces.map(({ deletedAt }) => deletedAt)).toEqual([null, null]);

  const ownsAnother = await post(mistyped, { typedName: first.name });
  expect(pageOf(ownsAnother, "en")).toContain("You own Second Sample");
  expect(await exists(owner)).toBe(true);
  await post(ownsAnother, { typedName: "Second Sample" });
  expect(await exists(owner)).toBe(false);
});

test("an address with no account is asked for its code like any other, and leaves none behind", async () => {
  const email = `${randomUUID()}@example.com`;
  const asked = await post({}, { email });
  expect(pageOf(asked, "en")).toContain(`We sent a code to ${email}`);
  await post(asked, { code: mailedCode() });
  const left = backend.db.collection("users").where("email", "==", email);
  expect((await left.get()).size).toBe(0);
});

test("a mistyped address and an expired code each lead back to the first step", async () => {
  expect(pageOf(await post({}, { email: '"><sam' }), "en")).toMatch(
    /value="&quot;&gt;&lt;sam".*Enter an e-mail address/s,
  );
  const user = await backend.addUser("Sample Rep");
  const asked = await post({}, { email: user.email });
  backend.advance(11 * 60_000);
  expect(pageOf(await post(asked, { code: mailedCode() }), "en")).toMatch(
    /That code has expired.*Send code/s,
  );
  expect(await exists(user)).toBe(true);
});
