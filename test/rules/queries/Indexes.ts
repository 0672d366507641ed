import { isEqual, sortBy, uniq, uniqBy } from "es-toolkit";
import declared from "../../../firestore.indexes.json";

const EQUALITIES = ["==", "in"];
const MEMBERSHIPS = ["array-contains", "array-contains-any"];
const WAYS = { asc: "ASCENDING", desc: "DESCENDING" };

/** The fields that a query matches on, and then those that it is sorted by. */
function fieldsOf({ filters, order }) {
  const using = (ops) =>
    uniq(filters.filter(([, op]) => ops(op)).map(([field]) => field));
  const equal = using((op) => EQUALITIES.includes(op));
  const holding = using((op) => MEMBERSHIPS.includes(op));
  const ranges = using((op) => ![...EQUALITIES, ...MEMBERSHIPS].includes(op));

  // Ranges sort too: after the order given, by name, and the way that it ends.
  const lastWay = order.at(-1)?.[1] ?? "asc";
  const sorted = uniqBy(
    [...order, ...ranges.sort().map((field) => [field, lastWay])],
    ([field]) => field,
  ).filter(
    ([field, way], at, all) =>
      field !== "__name__" || way !== (all[at - 1]?.[1] ?? "asc"),
  );
  return {
    matched: [
      ...equal.map((fieldPath) => ({ fieldPath, order: WAYS.asc })),
      ...holding.map((fieldPath) => ({ fieldPath, arrayConfig: "CONTAINS" })),
    ],
    sorted: sorted.map(([fieldPath, way]) => ({ fieldPath, order: WAYS[way] })),
  };
}

const scopeOf = ({ isGroup }) => (isGroup ? "COLLECTION_GROUP" : "COLLECTION");

/** A field is indexed within its collection unless it, or a map above it, is overridden. */
function hasSingleIndex(shape, { fieldPath, ...kind }) {
  const override = sortBy(declared.fieldOverrides, ["fieldPath"]).findLast(
    (o) =>
      o.collectionGroup === shape.collection &&
      `${fieldPath}.`.startsWith(`${o.fieldPath}.`),
  );
  if (!override) return !shape.isGroup && fieldPath !== "__name__";
  const wanted = { ...kind, queryScope: scopeOf(shape) };
  return override.indexes.some((index) => isEqual(index, wanted));
}

export function serves({ collectionGroup, queryScope, fields }, shape) {
  const { matched, sorted } = fieldsOf(shape);
  const inAnyOrder = (some) => sortBy(some, ["fieldPath"]);
  return (
    collectionGroup === shape.collection &&
    queryScope === scopeOf(shape) &&
    isEqual(inAnyOrder(fields.slice(0, matched.length)), inAnyOrder(matched)) &&
    isEqual(fields.slice(matched.length), sorted)
  );
}

/** The index without which production would refuse a query, or null. */
export function missingIndex(shape) {
  const { matched, sorted } = fieldsOf(shape);
  const fields = [...matched, ...sorted];
  // Firestore merges single-field indexes for matches, but not with a sort.
  const isSimple = sorted.length === 0 || fields.length === 1;
  const isServed =
    (isSimple && fields.every((field) => hasSingleIndex(shape, field))) ||
    declared.indexes.some((index) => serves(index, shape));
  return isServed
    ? null
    : { collectionGroup: shape.collection, queryScope: scopeOf(shape), fields };
}
