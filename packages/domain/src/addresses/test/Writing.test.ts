import { parseCoordinates, parseDegrees, tidyAddress } from "..";

test.each([
  [
    "18510 county road 949,rockwall,tx,75087",
    "18510 County Road 949, Rockwall, TX 75087",
  ],
  [
    "12b NW 23RD ST APT 4C, MCKINNEY, TX",
    "12B NW 23rd St Apt 4C, McKinney, TX",
  ],
  ["9 fm 552", "9 FM 552"],
  ["11-1/2 DeWolfe St", "11-1/2 DeWolfe St"],
])("%j is stored as %j", (written, tidy) => {
  expect(tidyAddress(written)).toBe(tidy);
});

test.each([
  "35.49, -97.545",
  "35.490000 −97.545000",
  "(35.49,-97.545)",
  "35.49° N, 97.545° W",
  `35°29'24.0"N 97°32'42.0"W`,
  "https://www.google.com/maps/@35.49,-97.545,19z",
  "https://maps.apple.com/?ll=35.49%2C-97.545&q=Pin",
])("the pasted %j is a place in Oklahoma City", (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(35.49, 9),
    lng: expect.closeTo(-97.545, 9),
  });
});

test.each(["123 45", "405.555.0100", "12 Elm St"])(
  "%j is no coordinate",
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);

test.each(["", "about 35.4", "0x23", "35.4.9", "35 75"])(
  "%j is no number of degrees",
  (text) => {
    expect(parseDegrees(text)).toBeNaN();
  },
);
