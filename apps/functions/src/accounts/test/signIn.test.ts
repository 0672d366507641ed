import { randomUUID } from "node:crypto";
import { refusal, startTestServer } from "../../../test/TestServer";

const MINUTE = 60_000;
let backend;
let email;
beforeAll(async () => (backend = await startTestServer()));
beforeEach(() => void (email = `${randomUUID()}@example.com`));
afterAll(() => backend.stop());

async function requestCode(typed = email) {
  await backend.call(null, "requestCode", { email: typed });
  return /\d{6}/.exec(backend.mail.at(-1).text)[0];
}
const verify = (code, typed = email) =>
  backend.call(null, "verifyCode", { email: typed, code });
const other = (code, by = 1) =>
  String((Number(code) + by) % 1e6).padStart(6, "0");

test("a code signs in once, whatever the case and spaces", async () => {
  const code = await requestCode(`  ${email.toUpperCase()} `);
  expect(backend.mail.at(-1).to).toBe(email);

  const { token, user } = await verify(` ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(token).toEqual(expect.any(String));
  expect(user).toMatchObject({ email, displayName: "" });
  await expect(verify(code)).rejects.toMatchObject(refusal("code_expired"));
  expect((await verify(await requestCode())).user.id).toBe(user.id);
});

test("neither the code nor the address is stored with its hash", async () => {
  const code = await requestCode();
  const { docs } = await backend.db.collection("signInCodes").get();
  const stored = docs.flatMap((doc) => [doc.id, ...Object.values(doc.data())]);
  expect(stored).toContain(backend.server.keyedHash("code", email, code));
  expect(stored).not.toContain(code);
  expect(stored).not.toContain(email);
});

test("a code lasts 10 minutes", async () => {
  const early = await requestCode();
  backend.advance(9.5 * MINUTE);
  await expect(verify(early)).resolves.toHaveProperty("token");

  const late = await requestCode();
  backend.advance(10 * MINUTE);
  await expect(verify(late)).rejects.toMatchObject(refusal("code_expired"));
});

test("of 50 parallel guesses five are tried, and the lock lasts 15 minutes", async () => {
  const code = await requestCode();
  const reasons = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      verify(other(code, index + 1)).catch((error) => error.reason),
    ),
  );
  expect(reasons.filter((r) => r === "code_wrong")).toHaveLength(4);
  expect(reasons.filter((r) => r === "email_locked")).toHaveLength(46);

  backend.advance(14 * MINUTE);
  await expect(verify(code)).rejects.toMatchObject(refusal("email_locked"));
  await expect(requestCode()).rejects.toMatchObject(refusal("email_locked"));
  backend.advance(MINUTE);
  await expect(verify(await requestCode())).resolves.toHaveProperty("token");
});

test("a new code does not reset the count of wrong ones", async () => {
  const first = await requestCode();
  for (let guess = 0; guess < 4; guess++) {
    await expect(verify(other(first))).rejects.toMatchObject(
      refusal("code_wrong"),
    );
  }
  await expect(verify(other(await requestCode()))).rejects.toMatchObject(
    refusal("email_locked"),
  );
});

test("the right code sent twice at once signs in once", async () => {
  const code = await requestCode();
  const tries = await Promise.allSettled([verify(code), verify(code)]);
  expect(tries.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
});

test("only the device whose reply was lost can repeat a code, while it lasts", async () => {
  const input = { email, code: await requestCode(), attemptId: randomUUID() };
  const send = (more) =>
    backend.call(null, "verifyCode", { ...input, ...more });
  const { user } = await send();
  expect((await send()).user).toEqual(user);
  await expect(send({ attemptId: randomUUID() })).rejects.toMatchObject(
    refusal("code_expired"),
  );
  backend.advance(10 * MINUTE);
  await expect(send()).rejects.toMatchObject(refusal("code_expired"));
});

test("a sixth request within 15 minutes is refused", async () => {
  for (let count = 0; count < 5; count++) await requestCode();
  await expect(requestCode()).rejects.toMatchObject(refusal("rate_limited"));
});

test("no reply tells an address with an account from one without", async () => {
  const replies = async (address) => [
    await verify("000000", address).catch((error) => error.toJSON()),
    await backend.call(null, "requestCode", { email: address }),
    await verify(other(await requestCode(address)), address).catch((error) =>
      error.toJSON(),
    ),
  ];
  const known = await backend.addUser("Sample Rep");
  expect(await replies(known.email)).toEqual(await replies(email));
});

test("an account that someone else made under the address is not signed in to", async () => {
  const planted = await backend.server.auth.createUser({ email });
  const { user } = await verify(await requestCode());
  expect(user.id).not.toBe(planted.uid);
});
