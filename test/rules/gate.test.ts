import { anyTable, mayWrite, tableNames } from "@hailstep/domain";

const actor = (userId, role) => ({
  workspaceId: "w",
  userId,
  role,
  scopes: [],
  formerScopes: [],
});
const PEOPLE = {
  owner: actor("ana", "rep"),
  colleague: actor("bo", "rep"),
  admin: actor("cy", "admin"),
};

/**
 * Who may make and remove a row that is a rep's, and the only fields that the
 * server may alter in it for a colleague. Widening one means altering this too.
 */
const GATE = {
  pins: {
    create: ["owner"],
    remove: ["owner", "admin"],
    byColleague:
      "status version changedOn updatedAt territoryId territoryIds contact knocks joinedBy openFollowUps photoCount doNotKnock wasCustomer",
  },
  visits: {
    create: ["owner"],
    remove: ["owner", "admin"],
    byColleague: "site",
    isSealed: true,
  },
  doNotKnockMarks: {
    create: ["owner"],
    remove: ["admin"],
    byColleague: "site",
    isSealed: true,
  },
  dealNotes: {
    create: ["owner"],
    remove: ["owner", "admin"],
    byColleague: "site readerId",
    isSealed: true,
  },
  photos: {
    create: ["owner"],
    remove: ["owner", "admin"],
    byColleague: "site",
    isSealed: true,
  },
  followUps: {
    create: ["owner", "admin"],
    remove: ["owner", "admin"],
    byColleague: "door site",
  },
  deals: {
    create: ["owner", "admin"],
    remove: ["owner", "admin"],
    byColleague: "aliases door site",
  },
  routes: {
    create: ["owner", "admin"],
    remove: ["owner", "admin"],
    byColleague: "doneStops skippedStops doors status totalMiles updatedAt",
  },
  territories: { create: ["admin"], remove: ["admin"] },
  watchAreas: { create: ["admin"], remove: ["admin"] },
  evidenceCases: { create: ["admin"], remove: ["admin"], byColleague: "door" },
  teammates: { isSealed: true },
  cellTotals: { isSealed: true },
  addressCells: { isSealed: true },
};

function rowOf(table) {
  const { schema, access } = anyTable(table);
  const row = Object.fromEntries(
    Object.keys(schema.shape).map((field) => [field, ["held"]]),
  );
  return access.owner.field ? { ...row, [access.owner.field]: "ana" } : row;
}

const whoMay = (edit) =>
  Object.keys(PEOPLE).filter((who) => mayWrite(PEOPLE[who], edit));

describe.each(tableNames)("the gate on %s", (table) => {
  const before = rowOf(table);
  const alterableBy = (who) =>
    [...Object.keys(before), "scopes", "unheardOf"]
      .filter((field) =>
        mayWrite(PEOPLE[who], {
          table,
          before,
          after: { ...before, [field]: ["new"] },
        }),
      )
      .sort();

  test("lets only those listed make and remove a row", () => {
    const { create = [], remove = [] } = GATE[table];
    expect(whoMay({ table, before: null, after: before })).toEqual(create);
    expect(whoMay({ table, before, after: null })).toEqual(remove);
  });

  test("lets others alter only the fields listed, and nobody what says whose it is", () => {
    const { byColleague, isSealed } = GATE[table];
    const derived = byColleague?.split(" ").sort() ?? [];
    expect(alterableBy("colleague")).toEqual(derived);
    if (isSealed) expect(alterableBy("admin")).toEqual(derived);

    const fixed =
      /^(id|workspaceId|pinId|createdBy|authorId|repId|scopes|unheardOf)$/;
    const alterable = [...alterableBy("owner"), ...alterableBy("admin")];
    expect(alterable.filter((field) => fixed.test(field))).toEqual([]);
    expect(alterableBy("owner")).not.toContain("assigneeId");
  });
});

test("a colleague may fill an empty address, and take a stop off a route but not reorder it", () => {
  const may = (table, field, from, to) =>
    mayWrite(PEOPLE.colleague, {
      table,
      before: { ...rowOf(table), [field]: from },
      after: { ...rowOf(table), [field]: to },
    });
  expect(may("pins", "address", null, "1 Sample St")).toBe(true);
  expect(may("routes", "stops", ["a", "b", "c"], ["a", "c"])).toBe(true);
  expect(may("routes", "stops", ["a", "b", "c"], ["c", "a"])).toBe(false);
});
