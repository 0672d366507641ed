import { randomUUID as newId } from "node:crypto";
import { testWorkspace } from "../../../test/TestWorkspace";
import { dealNotes, deals } from "../..";

let work, rep, colleague, admin, pinId, ref;

function book(member, name) {
  const dealId = newId();
  const contact = { name, phone: "405 555 0100" };
  const outcome = "appointment";
  member.save("logOutcome", { pinId, visitId: dealId, outcome, contact });
  return { pinId, dealId };
}
const deal = () => work.row("deals", ref.dealId);
const pin = () => work.row("pins", pinId);
const edit = (member, details, on = ref) =>
  member.save("editDeal", { ...on, details, noteId: newId() });
const move = (member, stage, on = ref, more = {}) =>
  member.save("moveDeal", { ...on, stage }, more);
const note = (member, text) =>
  member.save("addDealNote", { ...ref, text, noteId: newId() });

beforeEach(() => {
  work = testWorkspace();
  [rep, colleague, admin] = ["rep", "rep", "admin"].map((role) =>
    work.addMember(role),
  );
  work.addTerritory([rep, colleague]);
  pinId = rep.dropPin();
  ref = book(rep, "Sample Homeowner");
});

test("winning a deal closes it, records who moved it and makes the pin a customer", () => {
  move(rep, "proposal");
  move(admin, "won", ref, { baseVersion: 1 });
  expect(deal()).toMatchObject({
    stage: "won",
    closedAt: expect.any(String),
    requestedBy: admin.id,
    history: [
      { stage: "appointment", byId: rep.id },
      { stage: "proposal", byId: rep.id },
      { stage: "won", byId: admin.id },
    ],
  });
  expect(pin()).toMatchObject({ status: "customer", wasCustomer: true });
});

test("a win that is taken back leaves the pin as it was", () => {
  move(rep, "won");
  move(rep, "proposal");
  expect(deal().closedAt).toBeNull();
  expect(pin()).toMatchObject({ status: "appointment", wasCustomer: false });
});

test("taking back a second win leaves a past customer marked as one", () => {
  move(rep, "won");
  const second = book(rep, "Sample Homeowner");
  expect(move(rep, "proposal")).toEqual({ refusal: "deal_open_already" });
  move(rep, "won", second);
  move(rep, "lost", second);
  expect(pin().wasCustomer).toBe(true);
});

test("the server wins where another phone moved the card first", () => {
  move(admin, "lost");
  const late = move(rep, "won", ref, { baseVersion: 0 });
  expect(late.notices).toEqual(["stage_conflict"]);
  expect([deal().stage, pin().status]).toEqual(["lost", "appointment"]);
});

test("reordering a column is no change of stage", () => {
  rep.save("moveDeal", { ...ref, stage: "appointment", rank: 5 });
  expect(deal()).toMatchObject({ rank: 5, version: 0, history: [{}] });
});

test("only a lost deal keeps a reason", () => {
  edit(rep, { lostReason: "price" });
  expect(deal().lostReason).toBeNull();
  move(rep, "lost");
  edit(rep, { lostReason: "price" });
  expect(deal().lostReason).toBe("price");
  move(rep, "proposal");
  expect(deal().lostReason).toBeNull();
});

test("two devices' edits and notes all stand", () => {
  edit(rep, { value: 12500 });
  edit(admin, { insurer: "Sample Mutual" });
  note(rep, "North slope");
  note(colleague, "Dog in the yard");
  expect(deal()).toMatchObject({ value: 12500, insurer: "Sample Mutual" });
  expect(work.rows("dealNotes").map(({ text }) => text)).toEqual([
    "North slope",
    "Dog in the yard",
  ]);
});

test("a teammate cannot alter a deal, and a stranger cannot tell that it exists", () => {
  const stranger = work.addMember("rep");
  const give = { ...ref, assigneeId: colleague.id };
  expect([
    edit(colleague, { value: 1 }),
    move(colleague, "won"),
    rep.save("reassignDeal", give),
    move(stranger, "won"),
    note(stranger, "Hello"),
    edit(rep, { assigneeId: colleague.id }),
  ]).toEqual(
    [
      "not_yours",
      "not_yours",
      "admins_only",
      "not_found",
      "not_found",
      "malformed",
    ].map((refusal) => ({ refusal })),
  );
});

test("offline work on a deal that joined a teammate's becomes notes on theirs", () => {
  const alias = book(colleague, "Another Name");
  expect(edit(colleague, { value: 9000 }, alias).notices).toEqual([
    "details_noted",
  ]);
  expect(move(colleague, "won", alias).notices).toEqual(["stage_not_yours"]);
  expect(work.rows("deals")).toMatchObject([
    { contactName: "Sample Homeowner", value: null, stage: "appointment" },
  ]);
  expect(work.rows("dealNotes")).toMatchObject([
    { details: { contactName: "Another Name" } },
    { details: { value: 9000 } },
  ]);
});

test("a deal's new rep reads its notes and works it from outside the territory", () => {
  const outsider = work.addMember("rep");
  note(rep, "Gate code 12");
  admin.save("reassignDeal", { ...ref, assigneeId: outsider.id });
  expect(dealNotes.scopes(work.rows("dealNotes")[0])).toContain(
    `u:${outsider.id}`,
  );
  move(outsider, "won");
  expect(pin().status).toBe("customer");
  expect(admin.save("reassignDeal", { ...ref, assigneeId: "gone" })).toEqual({
    refusal: "assignee_unknown",
  });
});

test("erasure leaves a deal's figures and nothing of its homeowner", () => {
  edit(rep, {
    value: 12500,
    contactEmail: "sample@example.com",
    insurer: "Sample Mutual",
    claimNumber: "SAMPLE-1",
  });
  const erased = deals.erased(deal());
  expect(JSON.stringify(erased)).not.toMatch(/sample|555 0100/i);
  expect(erased.value).toBe(12500);
});

test("a rep who has lost the territory gets no later appointment's details", () => {
  pinId = admin.dropPin();
  work.unassign(rep);
  book(rep, "Late Work");
  book(colleague, "Sample Homeowner");
  const [joined] = work.rows("dealNotes");
  expect(dealNotes.scopes(joined)).not.toContain(`u:${rep.id}`);
});
