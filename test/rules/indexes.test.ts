import {
  serverTables,
  sharedTables,
  tableNames,
  tables,
} from "@hailstep/domain";
import declared from "../../firestore.indexes.json";
import { missingIndex, serves } from "./queries/Indexes";
import { findShapes } from "./queries/Shapes";
import { UNKNOWN } from "./queries/Source";

const inEach = (names, shape) =>
  names.map((collection) => ({ ...shape, collection }));

/** Fills in what the source takes from the list of tables as it runs. */
function spelledOut(shape) {
  if (
    shape.file.endsWith("rows/StoreView.ts") &&
    shape.filters[0]?.[0] === UNKNOWN
  ) {
    return Object.entries(tables)
      .filter(([, { lookup }]) => lookup)
      .map(([collection, { lookup }]) => {
        const filter = [lookup.field, lookup.isList ? "array-contains" : "=="];
        return {
          ...shape,
          collection,
          filters: [filter, ...shape.filters.slice(1)],
        };
      });
  }
  if (shape.collection !== UNKNOWN) return [shape];
  if (!shape.file.startsWith("apps/mobile")) {
    return inEach([...tableNames, ...Object.keys(serverTables)], shape);
  }
  const isByTable = shape.filters.some(([field]) => field === "table");
  const followed = isByTable
    ? []
    : [...tableNames, ...Object.keys(sharedTables)];
  return inEach([...followed, "tombstones"], shape);
}

const found = findShapes().flatMap(spelledOut);
const isClear = (shape) =>
  !shape.unreadable &&
  ![...shape.filters, ...shape.order].flat().includes(UNKNOWN);
const shapes = found.filter(isClear);

test("every query in the source can be followed to its collection and fields", () => {
  expect(found.filter((shape) => !isClear(shape))).toEqual([]);
});

test("every query has its index, which the emulator would not ask for", () => {
  const missing = shapes
    .filter(missingIndex)
    .map((shape) => `${shape.file}: ${JSON.stringify(missingIndex(shape))}`);
  expect([...new Set(missing)]).toEqual([]);
});

test("every composite index serves a query that was found", () => {
  const isUsed = (index) => shapes.some((shape) => serves(index, shape));
  expect(declared.indexes.filter((index) => !isUsed(index))).toEqual([]);
});

test.each([
  [
    "a match with a sort",
    { filters: [["status", "=="]], order: [["at", "asc"]] },
  ],
  [
    "an index's fields sorted the other way",
    { filters: [["scopes", "array-contains"]], order: [["syncedAt", "desc"]] },
  ],
  [
    "one field across a collection group",
    { isGroup: true, filters: [["repId", "=="]] },
  ],
  ["a field of an exempt map", { filters: [["effects.madePin", "=="]] }],
])("%s would be caught", (_, query) => {
  expect(
    missingIndex({ collection: "visits", order: [], ...query }),
  ).not.toBeNull();
});

test("rate limits and sign-in codes expire by themselves", () => {
  expect(declared.fieldOverrides).toEqual(
    expect.arrayContaining(
      ["limits", "signInCodes"].map((collectionGroup) => ({
        collectionGroup,
        fieldPath: "expiresAt",
        ttl: true,
        indexes: [],
      })),
    ),
  );
});
