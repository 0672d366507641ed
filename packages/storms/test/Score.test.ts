import { qualifies, scoreOf, stormDayOf } from "../src";

test.each([
  ["hail", 1.75, "final", 0, 80],
  ["hail", 1.75, "preliminary", 0, 55],
  ["hail", 1.75, "revised", 0, 70],
  ["wind", 70, "final", 0, 40],
  ["hail", 1.75, "final", 1.49, 80],
  ["hail", 1.75, "final", 1.5, 79],
  ["hail", 1.75, "final", 1.9999, 78],
  ["hail", 4, "preliminary", 0, 85],
  ["hail", 4, "final", 4, 100],
  ["hail", 4, "final", 7, 98],
  ["wind", 58, "preliminary", 5, 0],
])(
  "%s of %d that is %s scores, at %d miles, %d",
  (hazard, magnitude, status, miles, total) => {
    expect(scoreOf({ hazard, magnitude, status }, miles).total).toBe(total);
  },
);

test("an inch of hail and 58 mph of wind qualify, and less does not", () => {
  const sizes = [
    ["hail", 1],
    ["hail", 0.99],
    ["wind", 58],
    ["wind", 57],
  ];
  expect(
    sizes.map(([hazard, magnitude]) => qualifies({ hazard, magnitude })),
  ).toEqual([true, false, true, false]);
});

test("a storm day turns at noon UTC", () => {
  expect(stormDayOf("2026-05-07T11:59:00Z")).toBe("2026-05-06");
  expect(stormDayOf("2026-05-07T12:00:00Z")).toBe("2026-05-07");
});
