import { boardOf, dealFormSchema, newDeal, rankAt } from "../..";

const PIN = { id: "p", lat: 35, lng: -97, address: null, territoryIds: [] };
const ALL = { repId: null, search: "", closedSince: "2026-05" };
const card = (id, day, more = {}) =>
  newDeal(PIN, {
    id,
    assigneeId: "ana",
    createdAt: `2026-06-0${day}T12:00:00.000Z`,
    ...more,
  });
const DEALS = [
  card("a", 1, { value: 0.1, contactName: "José Muñoz" }),
  card("b", 2, { value: 0.2, contactPhone: "(405) 555-0142" }),
  card("c", 3, { assigneeId: "ben" }),
  card("old", 1, {
    stage: "won",
    closedAt: "2026-04-30T23:59:59.999Z",
    claimNumber: "CLM-77",
  }),
];
const idsOf = (filter, deals = DEALS) =>
  boardOf(deals, { ...ALL, ...filter }).flatMap((column) =>
    column.deals.map(({ id }) => id),
  );

test("a column lists its newest card first and totals to the cent", () => {
  expect(idsOf({})).toEqual(["c", "b", "a"]);
  expect(boardOf(DEALS, ALL).map(({ total }) => total)).toEqual([
    0.3, 0, 0, 0, 0,
  ]);
});

test.each([
  [{ repId: "ben" }, ["c"]],
  [{ search: "munoz JOSE" }, ["a"]],
  [{ search: "405.555.0142" }, ["b"]],
  [{ search: "4055550142" }, ["b"]],
  [{ search: "clm-77" }, ["old"]],
  [{ closedSince: "2026-04" }, ["c", "b", "a", "old"]],
])("the filter %j shows %j", (filter, ids) => {
  expect(idsOf(filter)).toEqual(ids);
});

test.each([
  [0, ["b", "c", "a"]],
  [1, ["c", "b", "a"]],
  [2, ["c", "a", "b"]],
])("a card dropped at place %i stays there", (index, ids) => {
  const [a, b, c] = DEALS;
  const rank = rankAt([c, a], index);
  expect(idsOf({}, [a, { ...b, rank }, c])).toEqual(ids);
});

test.each([
  ["", null],
  ["12500", 12500],
  [" $ 12,500.50 ", 12500.5],
  ["12 500", 12500],
  ["12,500 USD", 12500],
  ["12500.", 12500],
  ["12.5K", 12500],
  ["1.005k", 1005],
  [".99", 0.99],
  ["0", 0],
])("the value typed as %j is %p", (typed, dollars) => {
  expect(dealFormSchema.shape.value.parse(typed)).toBe(dollars);
});

test.each(["12.500", "12,50", "1,2345", "-5", "1e5", "$", "k", "99999999999"])(
  "the value typed as %j is asked for again",
  (typed) => {
    const { error } = dealFormSchema.shape.value.safeParse(typed);
    expect(error.issues).toMatchObject([{ message: "amount_invalid" }]);
  },
);
