import { countBy, range } from "es-toolkit";
import { bestDoors, byStreet, hiddenFrom, newPin, planRoutes } from "../src";

const START = { lat: 35, lng: -97 };
const door = (id, more = {}) =>
  newPin({ id, lat: 35 + id / 1e4, lng: -97, territoryIds: [], ...more });
const doors = (count) => range(count).map((id) => door(id));
const ids = (stops) => stops.map(({ id }) => id);

test("sixty doors are one route, by nearest neighbour", () => {
  const [route, ...others] = planRoutes(START, doors(60).reverse(), ["ana"]);
  expect([ids(route.stops), route.start, others]).toEqual([
    range(60),
    START,
    [],
  ]);
});

test.each([61, 121, 600])(
  "%i doors become even routes that follow on",
  (count) => {
    const routes = planRoutes(START, doors(count).reverse(), ["ana"]);
    const sizes = routes.map(({ stops }) => stops.length);
    expect(routes).toHaveLength(Math.ceil(count / 60));
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    expect(routes.flatMap(({ stops }) => ids(stops))).toEqual(range(count));
    expect(routes[1].stops[0]).toMatchObject(routes[1].start);
  },
);

test("reps get even shares, in as many routes as those take", () => {
  const routes = planRoutes(START, doors(200), ["ana", "bo", "cy"]);
  const walkers = routes.flatMap((r) => r.stops.map(() => r.assigneeId));
  expect(routes).toHaveLength(6);
  expect(Object.values(countBy(walkers, String)).sort()).toEqual([66, 67, 67]);
});

test("nobody is given a route of one stop", () => {
  expect(planRoutes(START, doors(5), ["ana", "bo", "cy"])).toHaveLength(2);
  expect(planRoutes(START, doors(1), ["ana"])).toEqual([]);
});

test("F24: a street is one street however it is spelt", () => {
  const stops = [
    "101 North Elm Street",
    "102 N Elm St, Enid, OK 73701",
    "103 1/2 n. elm st.",
    "104 N ELM ST Apt 2",
  ].map((address, id) => door(id, { address }));
  expect(ids(byStreet(START, stops))).toEqual([0, 2, 3, 1]);
});

test("best doors go by score, without the recent, unwilling and forbidden", () => {
  const knocked = (day) => ({
    knocks: [{ at: `2026-05-${day}T00:00:00.000Z` }],
  });
  const pins = [
    door(0),
    door(1, knocked("02")),
    door(2, knocked("04")),
    door(3, { status: "not_interested" }),
    door(4, { doNotKnock: true }),
    door(5),
  ];
  const scored = pins.map((pin) => ({ pin, score: pin.id < 2 ? 40 : 90 }));
  expect(ids(bestDoors(scored, 2, new Date("2026-05-10")))).toEqual([5, 1]);
});

test("a pin is hidden from a rep unless it is theirs or in their territory", () => {
  const pins = [
    door(0, { createdBy: "ana" }),
    door(1, { territoryIds: ["south", "north"] }),
    door(2, { territoryIds: ["south"] }),
  ];
  const territories = [
    { id: "north", repIds: ["ana"] },
    { id: "south", repIds: ["bo"] },
  ];
  expect(ids(hiddenFrom("ana", pins, territories))).toEqual([2]);
});
