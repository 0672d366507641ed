import { inviteCodeSchema, inviteLink, readEmails } from "../..";

const BOTH = ["ana@example.com", "bo@example.com"];

test.each([
  "ana@example.com, bo@example.com",
  " Ana@Example.com bo@example.com ana@example.com.",
  "ana@example.com;\r\n\r\nbo@example.com;",
  '"Diaz, Ana" <ana@example.com>, Bo Lee <bo@example.com>',
  "Diaz, Ana <ana@example.com>; Lee, Bo <bo@example.com>",
  "Ana Diaz\tana@example.com\nBo Lee\tmailto:bo@example.com\n",
])("%j holds two addresses", (text) => {
  expect(readEmails(text)).toEqual({ emails: BOTH, wrong: [] });
});

test("an entry that is no address is named, never dropped", () => {
  expect(readEmails("ana@example.com, bo.example.com\ncy@example")).toEqual({
    emails: ["ana@example.com"],
    wrong: ["bo.example.com", "cy@example"],
  });
});

test.each([
  "AB01C-DEFGH-23456-789JK",
  " abolc defgh 23456 789jk.\n",
  inviteLink("AB01C-DEFGH-23456-789JK"),
])("%j is read as the same code", (typed) => {
  expect(inviteCodeSchema.parse(typed)).toBe("AB01CDEFGH23456789JK");
});
