import { doorSearch, resultsOf } from "../Search";

const at = (address, index) => ({ address, lat: 35 + index / 100, lng: -97 });
const houses = [
  "1230 North Main Street, Enid, OK 73701",
  "123 North Main Street, Enid, OK 73701",
  "123 S Main St, Norman, OK 73069",
  "40 5th Ave",
  "7 Peña Blvd",
].map(at);
const pins = [
  {
    ...houses[4],
    id: "a",
    contact: { name: "José O'Neil", phone: "(405) 555-0142" },
  },
  { ...at(null, 9), id: "b", contact: null },
];

function find(query) {
  const found = {
    pins: doorSearch(pins)(query),
    houses: doorSearch(houses)(query),
  };
  const results = resultsOf(query, pins, found);
  return [
    ...results.pins.map(({ id }) => id),
    ...results.houses.map((house) => houses.indexOf(house)),
  ];
}

test.each([
  ["123 n main", [1, 0]],
  ["123 south main street", [2]],
  ["123 ma", [1, 2, 0]],
  ["main norm", [2]],
  ["fifth avenue", [3]],
  ["5th", [3]],
  ["7 pena", ["a"]],
  ["jose oneil", ["a"]],
  ["oneal", ["a"]],
  ["+1 405-555-0142", ["a"]],
  ["0142", ["a"]],
  ["124 n main", []],
  ["?", []],
])("%j finds %j", (query, expected) => {
  expect(find(query)).toEqual(expected);
});
