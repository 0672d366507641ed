import { cellCountsOf, housePinId } from "@hailstep/domain";
import { randomUUID as newId } from "node:crypto";
import { box, refusal, startTestServer } from "../../../test/TestServer";

const ROOF = { lat: 35.46756, lng: -97.516428, address: null };
let backend, company, rep, colleague, territory;
beforeAll(async () => (backend = await startTestServer()));
beforeEach(async () => {
  company = await backend.addCompany();
  rep = await company.addMember();
  colleague = await company.addMember();
  territory = await company.addTerritory(box(35.4, -97.6, 35.5, -97.5), [
    rep.id,
    colleague.id,
  ]);
});
afterAll(() => backend.stop());

async function dropPin() {
  const pinId = newId();
  await rep.save("dropPin", { pinId, ...ROOF });
  return pinId;
}
const visit = (pinId, outcome, more = {}) => ({
  pinId,
  visitId: newId(),
  outcome,
  ...more,
});

test("a pin keeps its exact place and takes its scopes from the server", async () => {
  expect(await company.row("pins", await dropPin())).toMatchObject({
    ...ROOF,
    status: "new",
    territoryId: territory.id,
    scopes: [`u:${rep.id}`, `t:${territory.id}`, "c:9y69ub"],
  });
  expect((await company.rows("cellTotals")).flatMap(cellCountsOf)).toEqual([
    expect.objectContaining({ cell: "9y69ub", pins: 1, unknocked: 1 }),
  ]);
});

test("an appointment sent five times at once makes one Visit and one Deal", async () => {
  const pinId = await dropPin();
  const change = rep.change("logOutcome", visit(pinId, "appointment"));
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => rep.push([change, change])),
  );
  expect(replies.flat()).toEqual(
    Array(10).fill({ id: change.id, status: "applied", notices: [] }),
  );
  expect(await company.rows("visits")).toHaveLength(1);
  expect(await company.rows("deals")).toMatchObject([{ stage: "appointment" }]);
  expect(await company.row("pins", pinId)).toMatchObject({ version: 1 });
});

test("the server wins a conflict, and both visits and the follow-up are kept", async () => {
  const pinId = await dropPin();
  await colleague.save("logOutcome", visit(pinId, "not_interested"));
  const followUpAt = "2030-01-01T15:00:00.000Z";
  const late = visit(pinId, "come_back", { note: "Ask for Sam", followUpAt });
  expect(await rep.save("logOutcome", late)).toMatchObject({
    notices: ["status_conflict"],
  });
  expect(await company.row("pins", pinId)).toMatchObject({
    status: "not_interested",
    openFollowUps: 1,
  });
  expect(await company.rows("visits")).toHaveLength(2);
});

test("a device's own earlier outcomes are no conflict", async () => {
  const pinId = await dropPin();
  const results = await rep.push(
    ["no_answer", "interested"].map((outcome) =>
      rep.change("logOutcome", visit(pinId, outcome)),
    ),
  );
  expect(results).toMatchObject([{ notices: [] }, { notices: [] }]);
  expect(await company.row("pins", pinId)).toMatchObject({
    status: "interested",
    version: 2,
  });
});

test("a bad change holds back only what depends on it, across batches", async () => {
  const missing = newId();
  const results = await rep.push([
    rep.change("logOutcome", visit(missing, "no_answer")),
    { id: "odd" },
    rep.change("dropPin", { pinId: newId(), ...ROOF }, { format: 2 }),
    ...Array.from({ length: 30 }, () =>
      rep.change("dropPin", { pinId: newId(), ...ROOF }),
    ),
    rep.change("logOutcome", visit(missing, "interested")),
  ]);
  expect(results.map((result) => result.reason ?? result.status)).toEqual([
    "not_found",
    "malformed",
    "unknown_format",
    ...Array(30).fill("applied"),
    "held",
  ]);
});

test("undoing an appointment leaves the pin as it was, and tombstones", async () => {
  const pinId = await dropPin();
  await rep.save("logOutcome", visit(pinId, "no_answer"));
  const wrong = visit(pinId, "appointment", {
    contact: { name: "Sam", phone: "" },
  });
  await rep.save("logOutcome", wrong);
  await rep.save("undoOutcome", { pinId, visitId: wrong.visitId });

  expect(await company.row("pins", pinId)).toMatchObject({
    status: "no_answer",
    contact: null,
  });
  expect(await company.rows("deals")).toEqual([]);
  const tombstones = await company.rows("tombstones");
  expect(tombstones.map(({ table }) => table).sort()).toEqual([
    "deals",
    "visits",
  ]);
});

test("another rep's appointment joins the open deal as a note", async () => {
  const pinId = await dropPin();
  const book = (name) =>
    visit(pinId, "appointment", { contact: { name, phone: "" } });
  const second = book("Second");
  await rep.save("logOutcome", book("First"));
  expect(await colleague.save("logOutcome", second)).toMatchObject({
    notices: ["deal_joined"],
  });
  expect(await company.rows("deals")).toMatchObject([
    { contactName: "First", aliases: [second.visitId] },
  ]);
  expect(await company.rows("dealNotes")).toMatchObject([
    { details: { contactName: "Second" } },
  ]);
});

test("a second drop on a house joins the first and grants no access", async () => {
  const house = { lat: 36, lng: -97, address: "1 Sample St" };
  const pinId = housePinId(house);
  await rep.save("dropPin", { pinId, ...house });
  const results = await colleague.push([
    colleague.change("dropPin", { pinId, ...house }),
    colleague.change("logOutcome", visit(pinId, "no_answer")),
  ]);
  expect(results).toMatchObject([{ status: "applied" }, { status: "applied" }]);
  const [pin, ...others] = await company.rows("pins");
  expect(others).toEqual([]);
  expect(pin.status).toBe("no_answer");
  expect(pin.scopes).not.toContain(`u:${colleague.id}`);
});

test("a queue is never taken from someone other than its author", async () => {
  const changes = [rep.change("dropPin", { pinId: newId(), ...ROOF })];
  await expect(
    colleague.call("pushChanges", { authorId: rep.id, changes }),
  ).rejects.toMatchObject(refusal("signed_out"));
  expect(await company.rows("pins")).toEqual([]);
});
