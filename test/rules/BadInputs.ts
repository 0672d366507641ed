import { cloneDeep, get, set } from "es-toolkit/compat";

/** The path of each text, number, flag and null in an input. */
function leavesOf(value, path = []) {
  if (value === null || typeof value !== "object") return [path];
  return Object.entries(value).flatMap(([key, inner]) =>
    leavesOf(inner, [...path, key]),
  );
}

const withValue = (input, path, value) => set(cloneDeep(input), path, value);
const isId = (path) => /(\bid|Ids?)(\.\d+)?$/.test(path.join("."));

export const FORGED = {
  role: "owner",
  version: 99,
  scopes: ["w:all"],
  createdBy: "someone",
  repId: "someone",
};

/** Inputs that no schema should let through, each a sound one with one fault. */
export function malformed(input) {
  const leaves = leavesOf(input);
  const texts = leaves.filter((path) => typeof get(input, path) === "string");
  const each = (fault, paths, value) =>
    paths.map((path) => [
      `${fault} ${path.join(".")}`,
      withValue(input, path, value(get(input, path))),
    ]);
  return [
    ["nothing", null],
    ["a list", [input]],
    ...Object.entries(FORGED).map(([field, value]) => [
      `a forged ${field}`,
      { ...input, [field]: value },
    ]),
    ...each("slashes in", texts.filter(isId), (id) => `${id}/pins/${id}`),
    ...each("an oversized", texts, () => "x".repeat(5000)),
    ...each("an object for", leaves, () => ({ odd: true })),
  ];
}

/** The input with one id at a time from another scene. */
export function withForeignIds(input, foreign) {
  const differing = leavesOf(input).filter(
    (path) => isId(path) && get(input, path) !== get(foreign, path),
  );
  return differing.map((path) => [
    path.join("."),
    withValue(input, path, get(foreign, path)),
  ]);
}

/** The input in someone else's name, wherever it names its sender. */
export function withForgedAuthor(input, ownId, otherId) {
  return leavesOf(input)
    .filter((path) => get(input, path) === ownId)
    .map((path) => [path.join("."), withValue(input, path, otherId)]);
}
