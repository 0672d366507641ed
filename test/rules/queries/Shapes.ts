import { uniq, uniqBy } from "es-toolkit";
import ts from "typescript";
import {
  UNKNOWN,
  allCalls,
  fileOf,
  methodOf,
  originsOf,
  sdkFunctionOf,
  textsOf,
} from "./Source";

const STARTS = ["collection", "collectionGroup"];
const NARROWS = ["where", "orderBy"];
const NEEDS_NO_INDEX =
  /^(limit|offset|select|count|(start|end)(At|After|Before))$/;

const nameOf = (call) => methodOf(call) ?? sdkFunctionOf(call);
const explained = new Set();

function collectionsOf(call, stack) {
  const names = textsOf(call.arguments.at(-1), stack);
  const isGroup = nameOf(call) === "collectionGroup";
  return names.map((collection) => ({
    collection,
    isGroup,
    filters: [],
    order: [],
    file: fileOf(call),
  }));
}

function narrowed(shapes, { node: call, stack }) {
  const name = ts.isCallExpression(call) ? nameOf(call) : undefined;
  const file = fileOf(call);
  if (NEEDS_NO_INDEX.test(name)) return shapes;
  if (!NARROWS.includes(name)) return [{ file, unreadable: call.getText() }];
  explained.add(call);
  if (shapes.length === 0) return [{ file, unreadable: call.getText() }];

  const [field, how] = call.arguments;
  const list = name === "where" ? "filters" : "order";
  const clauses = textsOf(field, stack).flatMap((path) =>
    (how ? textsOf(how, stack) : ["asc"]).map((way) => [path, way]),
  );
  // A variable that two clauses name has one value in both.
  const variable = `${file} ${field.getText()}`;
  return shapes.flatMap(({ known = {}, ...shape }) =>
    shape.unreadable
      ? shape
      : clauses
          .filter(([path]) => (known[variable] ?? path) === path)
          .map((clause) => ({
            ...shape,
            file,
            known: { ...known, [variable]: clause[0] },
            [list]: [...shape[list], clause],
          })),
  );
}

/** The app's `query(base, ...clauses)`. A clause may be one of several, or absent. */
function composed(call, stack) {
  const [base, ...clauses] = call.arguments;
  return clauses.reduce(
    (shapes, clause) => [
      ...(ts.isSpreadElement(clause) ? shapes : []),
      ...originsOf(clause, stack).flatMap((origin) => narrowed(shapes, origin)),
    ],
    shapesOf(base, stack),
  );
}

/** Each query that an expression may be. None, for anything else. */
function shapesOf(expression, outer = []) {
  return originsOf(expression, outer).flatMap(({ node, stack }) => {
    const name = ts.isCallExpression(node) ? nameOf(node) : undefined;
    if (STARTS.includes(name)) return collectionsOf(node, stack);
    if (name === "query") return composed(node, stack);
    if (!NARROWS.includes(name) && !NEEDS_NO_INDEX.test(name)) return [];
    const base = methodOf(node)
      ? shapesOf(node.expression.expression, stack)
      : [];
    return narrowed(base, { node, stack });
  });
}

function queryRunBy(call) {
  if (sdkFunctionOf(call) === "query") return [call];
  if (!["get", "stream"].includes(methodOf(call))) return [];
  return [call.arguments[0] ?? call.expression.expression];
}

/**
 * Every query in the source, as `{ file, collection, isGroup, filters, order }`,
 * or `{ file, unreadable }`. A clause that cannot be followed to where it is run
 * counts as a query by itself, so none goes unseen.
 */
export function findShapes() {
  const run = allCalls.flatMap(queryRunBy).flatMap((query) => shapesOf(query));
  const rest = allCalls.flatMap((call) =>
    NARROWS.includes(nameOf(call)) && !explained.has(call)
      ? shapesOf(call)
      : [],
  );
  const sums = allCalls
    .filter((call) =>
      /^(aggregate|getAggregateFromServer|findNearest)$/.test(nameOf(call)),
    )
    .map((call) => ({ file: fileOf(call), unreadable: call.getText() }));
  return uniqBy([...run, ...rest, ...sums], (shape) => JSON.stringify(shape));
}

/** Every collection that the source names. */
export function findCollections() {
  const named = allCalls
    .filter((call) => STARTS.includes(nameOf(call)))
    .flatMap((call) => textsOf(call.arguments.at(-1)));
  return uniq(named).filter((name) => name !== UNKNOWN);
}
