import { boundsOf, boxArea, distanceMiles } from "@hailstep/geo";
import { changesSince, keepSignal, signalOf } from "../..";
import { ROOF, testWorkspace } from "../../../test/TestWorkspace";

const AT = "2026-05-01T22:00:00.000Z";
const SOURCE = {
  feed: "radar",
  provider: "Sample provider",
  product: "Sample product",
  originalId: "1",
  retrievedAt: AT,
  url: "",
  issuedAt: null,
  absentSince: null,
  magnitude: 1.75,
  occurredAt: AT,
  point: null,
};
const bounds = { south: 35.5, west: -99, north: 35.7, east: -96 };
const SWATH = {
  id: "swath",
  kind: "radar",
  hazard: "hail",
  magnitude: 1.75,
  basis: "estimated",
  occurredAt: AT,
  endedAt: null,
  day: "2026-05-01",
  score: 55,
  status: "preliminary",
  precisionMiles: 0.6,
  sources: [SOURCE],
  series: "sample",
  retired: null,
  replacedBy: null,
  isSample: true,
  geometry: boxArea(bounds),
  bounds,
  place: null,
  timeZone: "America/Chicago",
  stormId: null,
};
const kept = keepSignal(SWATH, ROOF);

test("a case keeps the part of a swath near its roof, at the same distance", () => {
  const { geometry } = signalOf(kept.signal);
  const { east, west } = boundsOf(geometry);
  expect(east - west).toBeLessThan(0.3);
  expect(distanceMiles(ROOF, geometry)).toBeCloseTo(2.25, 1);
});

test.each([
  [{}, []],
  [{ stormId: "regrouped", sources: [{ ...SOURCE, retrievedAt: "" }] }, []],
  [{ magnitude: 2, status: "revised" }, ["magnitude", "status"]],
  [{ occurredAt: "2026-05-01T23:00:00.000Z" }, ["time"]],
  [{ bounds: { ...bounds, east: -95 } }, ["place"]],
  [{ sources: [{ ...SOURCE, absentSince: AT }] }, ["missing"]],
  [{ retired: "withdrawn" }, ["withdrawn"]],
  [{ retired: "replaced" }, ["replaced"]],
])("a source's change %j is told as %j", (change, kinds) => {
  expect(changesSince(kept, { ...SWATH, ...change })).toEqual(kinds);
});

test("only an admin saves or deletes a case, which follows its pin", () => {
  const work = testWorkspace();
  const [rep, admin] = [work.addMember("rep"), work.addMember("admin")];
  const ref = { pinId: rep.dropPin(), caseId: "case" };
  const chosen = { ...ref, title: "Hail", signals: [kept], photoIds: [] };
  expect(rep.save("saveCase", chosen)).toEqual({ refusal: "admins_only" });
  admin.save("saveCase", chosen);
  rep.save("setAddress", { pinId: ref.pinId, address: "1 Sample St" });
  expect(work.row("evidenceCases", "case")).toMatchObject({
    signalIds: ["swath"],
    door: { address: "1 Sample St" },
  });

  const huge = { ...kept.signal, geometry: " ".repeat(400_000) };
  expect(
    admin.save("saveCase", { ...chosen, signals: [{ ...kept, signal: huge }] }),
  ).toEqual({ refusal: "case_too_large" });
  expect(rep.save("deleteCase", ref)).toEqual({ refusal: "admins_only" });
  admin.save("deleteCase", ref);
  expect(work.row("evidenceCases", "case")).toBeUndefined();
});

test("a case takes a photo that its phone has yet to upload, and no other unknown one", () => {
  const admin = testWorkspace().addMember("admin");
  const photoIds = ["queued"];
  const chosen = {
    pinId: admin.dropPin(),
    caseId: "case",
    title: "Hail",
    signals: [],
    photoIds,
  };
  const refusals = [
    chosen,
    { ...chosen, unsentPhotoIds: photoIds },
    chosen,
  ].map((payload) => admin.save("saveCase", payload).refusal);
  expect(refusals).toEqual(["not_found", undefined, undefined]);
});
