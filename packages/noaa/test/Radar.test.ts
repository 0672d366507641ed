import { contains, countCorners, insideTest, partsOf } from "@hailstep/geo";
import { HAIL_SIZES } from "@hailstep/storms";
import { readdirSync } from "node:fs";
import { describeWithShared, sharedPath } from "../../../test/sharedData";
import { readHailGrid } from "../src/radar/HailGrid";
import { traceSwaths } from "../src/radar/Swaths";
import { archiveOf, mapOf, mesh, sharedFile, sharedJson } from "./Files";

const CLOSE = "2026-05-07T12:00:00Z";
const cell = (row, column) => ({
  lat: 35.505 - row / 100,
  lng: -97.505 + column / 100,
});
const sizesAt = (signals, point) =>
  signals
    .filter((s) => contains(s.geometry, point))
    .map((s) => s.magnitude)
    .sort();

test("a cluster gives one signal for each size that it reaches, and keeps its hole", async () => {
  const signals = await mapOf(mesh(["211..", "1.1..", "111.1"], 1440, CLOSE));

  expect(sizesAt(signals, cell(0, 0))).toEqual([1, 1.25, 1.5, 1.75, 2]);
  expect(sizesAt(signals, cell(1, 1))).toEqual([]);
  expect(sizesAt(signals, cell(2, 4))).toEqual([1]);
  expect(signals).toHaveLength(6);
  expect(signals[0]).toMatchObject({
    kind: "radar",
    basis: "estimated",
    day: "2026-05-06",
    occurredAt: "2026-05-06T12:00:00.000Z",
    endedAt: "2026-05-07T12:00:00.000Z",
  });
});

test("a swath that radar noise has riddled with holes still fits in a document", async () => {
  const sieve = Array.from(
    { length: 165 },
    (_, row) => `${(row % 2 ? "1." : "11").repeat(82)}1`,
  );
  const [swath] = await mapOf(mesh(sieve, 1440, CLOSE));
  expect(countCorners(swath.geometry)).toBeLessThanOrEqual(25_000);
  expect(sizesAt([swath], cell(82, 82))).toEqual([1]);
});

test("an outer ring runs anticlockwise, as GeoJSON asks", async () => {
  const [{ geometry }] = await mapOf(mesh(["11"], 1440, CLOSE));
  const [[ring]] = partsOf(geometry);
  const turn = ring
    .slice(1)
    .reduce(
      (sum, [x, y], at) => sum + (ring[at][0] - x) * (ring[at][1] + y),
      0,
    );
  expect(turn).toBeGreaterThan(0);
});

test("today's swath grows under one id, and the closed day's replaces it", async () => {
  const second = mesh(["111."], 60, "2026-05-07T00:00:00Z");
  const archive = await archiveOf(mesh(["..11"], 60, "2026-05-06T23:00:00Z"));
  const [{ id }] = archive.onMap();

  await archive.add(second);
  expect(archive.onMap()).toMatchObject([
    {
      id,
      occurredAt: "2026-05-06T22:00:00.000Z",
      endedAt: "2026-05-07T00:00:00.000Z",
    },
  ]);
  expect([0, 3].map((at) => sizesAt(archive.onMap(), cell(0, at)))).toEqual([
    [1],
    [1],
  ]);

  await archive.add(mesh(["1111"], 1440, CLOSE));
  await archive.add(second);
  const [closed, ...doubles] = archive.onMap();
  expect(doubles).toEqual([]);
  expect(archive.all().find((s) => s.id === id)).toMatchObject({
    retired: "replaced",
    replacedBy: closed.id,
  });
});

describeWithShared("radar", "MRMS's real grids", () => {
  test("every cell is counted, and every probe lands in its band", () => {
    const names = readdirSync(sharedPath("radar/files")).filter((name) =>
      name.endsWith(".json"),
    );
    expect(names).toHaveLength(8);
    for (const name of names) {
      const known = sharedJson("radar/files", name);
      const grid = readHailGrid(sharedFile("radar/files", known.file));
      const swaths = traceSwaths(grid).signals.map((s) => [
        s.magnitude,
        insideTest(s.geometry),
      ]);

      expect(Date.parse(grid.endedAt)).toBe(Date.parse(known.validTime));
      expect(
        HAIL_SIZES.map(
          (_, below) => grid.cells.filter(([, level]) => level > below).length,
        ),
      ).toEqual(known.atLeast.map(({ cells }) => cells));
      for (const probe of known.probes) {
        const found = swaths
          .filter(([, holds]) => holds(probe))
          .map(([inches]) => inches);
        const reached = known.atLeast
          .filter(({ mm }) => probe.mm >= mm)
          .map(({ inches }) => inches);
        expect({ name, probe, sizes: found }).toEqual({
          name,
          probe,
          sizes: reached,
        });
      }
    }
  });

  test("each swath of two real hours leads to one of its size in the closed day", async () => {
    const stamps = [
      "60min_00.50_20240527-23",
      "60min_00.50_20240528-00",
      "1440min_00.50_20240528-12",
    ];
    const archive = await archiveOf(
      ...stamps.map((stamp) =>
        sharedFile("radar/files", `MRMS_MESH_Max_${stamp}0000.grib2.gz`),
      ),
    );
    const sizes = new Map(archive.onMap().map((s) => [s.id, s.magnitude]));
    const hourly = archive.all().filter(({ retired }) => retired);

    expect([...sizes.values()].filter((size) => size === 1)).toHaveLength(388);
    expect(hourly.length).toBeGreaterThan(100);
    expect(hourly.map((s) => sizes.get(s.replacedBy))).toEqual(
      hourly.map((s) => s.magnitude),
    );
  });
});
