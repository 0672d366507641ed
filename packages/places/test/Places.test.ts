import { localityOf, searchTowns } from "../src";

const names = (text) =>
  searchTowns(text, "America/Chicago", 5).map(({ name }) => name);

test.each([
  [35.34, -97.49, "Moore, OK", "America/Chicago"],
  [39.26, -103.69, "Limon, CO", "America/Denver"],
  [24.465, -100.215, null, "America/Monterrey"],
])("%d, %d lies by %s in %s", (lat, lng, place, timeZone) => {
  expect(localityOf({ lat, lng })).toEqual({ place, timeZone });
});

test.each([
  ["dallas", "Dallas, TX"],
  ["Dallas, GA", "Dallas, GA"],
  ["  moore oklahoma ", "Moore, OK"],
  ["saint louis mo", "St. Louis, MO"],
  ["Ft. Worth", "Fort Worth, TX"],
  ["canon city", "Cañon City, CO"],
  ["oklahoma c", "Oklahoma City, OK"],
])("searching for %j offers %s first", (typed, town) => {
  expect(names(typed)[0]).toBe(town);
});

test("punctuation alone, and a town abroad, find nothing", () => {
  expect(names(".*")).toEqual([]);
  expect(names("Winnipeg")).toEqual([]);
});
