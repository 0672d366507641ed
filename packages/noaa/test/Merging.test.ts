import fc from "fast-check";
import { archiveOf, events, mapOf, mesh, report, spc } from "./Files";

const at = (clock) => `2026-05-06T${clock}:00.000Z`;

test.each([
  ["the report", (a, b) => [a, b]],
  ["the final", (a, b) => [b, a]],
])(
  "a final absorbs reports within 2 miles and 15 minutes when %s comes first",
  async (_, order) => {
    const reports = [
      report({ lat: 35.42, at: at("23:15"), magnitude: 1.5 }),
      report({ lat: 35.43 }),
      report({ at: at("23:16") }),
      report({ hazard: "wind", magnitude: 60 }),
    ];
    const archive = await archiveOf(...order(spc(reports), events([report()])));

    const final = archive.onMap().find(({ status }) => status === "final");
    expect(archive.onMap()).toHaveLength(4);
    expect(final.sources.map((s) => [s.feed, s.magnitude])).toEqual([
      ["events", 1.75],
      ["spc", 1.5],
    ]);
    expect(archive.all().filter((s) => s.retired)).toMatchObject([
      { retired: "replaced", replacedBy: final.id },
    ]);
  },
);

test("a reissue revises a record under its id, and keeps the earlier version", async () => {
  const first = events([report({ magnitude: 2 })]);
  const [before] = await mapOf(first);
  const after = await mapOf(
    first,
    events([report({ magnitude: 1.5 })], "2026-11-01"),
    first,
  );

  expect(after).toMatchObject([
    {
      id: before.id,
      status: "revised",
      magnitude: 1.5,
      score: 60,
      sources: [{ magnitude: 1.5 }, { magnitude: 2 }],
    },
  ]);
});

test("a record revised to under an inch leaves the map", async () => {
  const smaller = events([report({ magnitude: 0.75 })], "2026-11-01");
  expect(await mapOf(events([report()]), smaller)).toEqual([]);
});

test("a Storm Events record that a reissue lacks stays, with a note until it is back", async () => {
  const both = [report(), report({ id: 2, at: at("23:30") })];
  const archive = await archiveOf(
    events(both),
    events([both[0]], "2026-10-01"),
  );
  const absences = () =>
    archive.onMap().map((s) => [s.status, s.sources[0].absentSince]);
  expect(absences()).toEqual([
    ["final", null],
    ["final", "2026-10-01T00:00:00.000Z"],
  ]);

  await archive.add(events(both, "2026-11-01"));
  expect(absences()).toEqual([
    ["final", null],
    ["final", null],
  ]);
});

test("an SPC row that is taken back is withdrawn, and one that changes size is revised", async () => {
  const archive = await archiveOf(
    spc([report(), report({ at: at("23:30") })]),
    spc([report({ magnitude: 2 })]),
  );
  expect(archive.all().map((s) => [s.status, s.retired])).toEqual([
    ["revised", null],
    ["preliminary", "withdrawn"],
  ]);
});

test("an SPC row that is reissued at another time and place is revised, and its old id leads on", async () => {
  const corrected = spc([report({ lat: 35.41, at: at("23:05") })]);
  const archive = await archiveOf(spc([report()]), corrected, corrected);
  const [old, current] = archive.all();
  expect(archive.onMap()).toEqual([current]);
  expect(old.replacedBy).toBe(current.id);
  expect(current).toMatchObject({
    status: "revised",
    sources: [{ occurredAt: at("23:05") }, { occurredAt: at("23:00") }],
  });
});

test("an SPC row that gives way to two near it is withdrawn, since either could be it", async () => {
  const two = spc([report({ lat: 35.41 }), report({ lat: 35.42 })]);
  const statuses = (await mapOf(spc([report()]), two)).map((s) => s.status);
  expect(statuses).toEqual(["preliminary", "preliminary"]);
});

test("repeating files, or interleaving the sources in any order, leaves the same signals", async () => {
  const anyReports = fc
    .array(
      fc.record({
        magnitude: fc.constantFrom(0.75, 1, 2),
        lat: fc.constantFrom(35.4, 35.42, 35.44),
        at: fc.constantFrom(at("23:00"), at("23:10"), at("23:20")),
      }),
      { minLength: 1, maxLength: 4 },
    )
    .map((rows) => rows.map((row, index) => report({ ...row, id: index + 1 })));
  const anyPicture = fc.array(fc.stringMatching(/^[..12]{4}$/), {
    minLength: 2,
    maxLength: 2,
  });
  const anyTurns = fc.array(fc.tuple(fc.nat(4), fc.boolean()), {
    maxLength: 12,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(anyReports, anyReports, anyReports, anyReports),
      fc.tuple(anyPicture, anyPicture, fc.boolean()),
      anyTurns,
      async ([early, late, first, second], [one, two, isClosed], turns) => {
        const sources = [
          [spc(early), spc(late)],
          [events(first), events(second, "2026-11-01")],
          [mesh(one, 60, at("22:00"))],
          [mesh(two, 60, at("23:00"))],
          isClosed
            ? [mesh(["2222", "2222"], 1440, "2026-05-07T12:00:00Z")]
            : [],
        ];
        const inOrder = await mapOf(...sources.flat());
        const taken = turns.flatMap(([source, isRepeated]) =>
          isRepeated
            ? sources[source].slice(0, 1)
            : sources[source].splice(0, 1),
        );
        expect(await mapOf(...taken, ...sources.reverse().flat())).toEqual(
          inOrder,
        );
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});
