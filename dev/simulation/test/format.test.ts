import { anyTable, tableNames } from "@hailstep/domain";
import { MINUTE, crew } from "./Crew";
import stored from "./format-1.json";

// The fixture is sample data as a phone stored it in format 1. Phones in the
// field hold the like, so a release that fails here needs a migration. Never
// make the fixture anew.

const HOME = "sync/rep/sample/";

test("a store of format 1 opens offline, and its queue is sent", async () => {
  const { db, time, phoneOf } = crew();
  const rep = await phoneOf("rep", (phone) => {
    phone.setSignal("none");
    Object.entries(stored).forEach((entry) => phone.disk.write(...entry));
  });
  expect(rep.unsent).toHaveLength(11);
  expect(rep.replica.status.notices).toMatchObject([
    { payload: { note: "Sample conflict" } },
  ]);
  expect(await rep.rows("pins")).toHaveLength(7);
  expect(await rep.rows("deals")).toMatchObject([{ stage: "inspected" }]);
  for (const table of tableNames) {
    const rows = await rep.rows(table);
    expect(anyTable(table).schema.array().parse(rows)).toEqual(rows);
  }

  const { shards } = JSON.parse(stored[`${HOME}manifest`]);
  for (const [table, , , , pages] of shards.filter((one) => one[1] !== "#")) {
    const held = pages.flatMap(([name]) =>
      JSON.parse(stored[`${HOME}pages/${name}`]),
    );
    held.forEach(({ row }) => db.put(table, row, anyTable(table).scopes(row)));
  }
  rep.phone.setSignal("good");
  await time.until(rep.replica.retry());
  await time.pass(MINUTE);
  expect(rep.unsent).toEqual([]);
  expect(db.rows("visits").map(({ note }) => note)).toEqual(
    expect.arrayContaining(["Sample failure", "Sample note"]),
  );
});
