import { formatWalk, nameWith } from "../Wording";

test.each([
  ["Elm", "", "Elm"],
  ["Elm, again", ", again", "Elm, again"],
  ["x".repeat(60), " (1/2)", `${"x".repeat(54)} (1/2)`],
])("the name %s takes the ending '%s' once, and fits", (name, ending, both) => {
  expect(nameWith(name, ending)).toBe(both);
});

test("a short walk is told in feet, and a long one in miles", () => {
  expect([0.025, 0.42].map(formatWalk)).toEqual(["130 ft", "0.4 mi"]);
});
