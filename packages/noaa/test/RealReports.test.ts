import { qualifies } from "@hailstep/storms";
import { countBy, memoize } from "es-toolkit";
import { describeWithShared } from "../../../test/sharedData";
import { latestIssueIn, mergeDelivery, readWeatherFile } from "../src";
import { sharedFile, sharedJson } from "./Files";

describeWithShared("weather", "NOAA's real reports and warnings", () => {
  const expected = memoize(() => sharedJson("weather", "expected.json"));
  const read = memoize((name) => readWeatherFile(sharedFile("weather", name)));
  const filesLike = (pattern) =>
    Object.entries(expected().files).filter(([name]) => pattern.test(name));
  const summary = ({ hazard, occurredAt, magnitude, geometry }) =>
    [
      hazard,
      occurredAt.replace(".000", ""),
      magnitude,
      ...geometry.coordinates,
    ].join();
  const wanted = (row) =>
    [row.hazard, row.utc, row.magnitude, row.lng, row.lat].join();

  test.each([
    ["Storm Events", /csv\.gz$/, 3],
    ["SPC", /\/spc\//, 11],
    ["alerts", /nws-alerts/, 4],
  ])(
    "each %s file gives its known counts and rows",
    async (_, pattern, count) => {
      expect(filesLike(pattern)).toHaveLength(count);
      for (const [name, known] of filesLike(pattern)) {
        const delivery = await read(name);
        const signals = mergeDelivery([], delivery);
        const { hail = 0, wind = 0 } = countBy(signals, (s) => s.hazard);
        expect([name, hail, wind, delivery.skipped]).toEqual([
          name,
          known.qualifyingHail,
          known.qualifyingWind,
          0,
        ]);
        const rows = new Set(signals.map(summary));
        expect(
          known.spotRows.filter((row) => row.utc && !rows.has(wanted(row))),
        ).toEqual([]);
      }
    },
  );

  test("a warning shows its largest size, and keeps it through a cancellation", async () => {
    const [[page]] = filesLike(/Pasted/);
    const warning = mergeDelivery([], await read(page)).filter(
      ({ sources }) => sources[0].originalId === "2025.KOUN.SV.W.0987",
    );
    expect(warning.map((s) => [s.kind, s.hazard, s.magnitude]).sort()).toEqual([
      ["warning", "hail", 2],
      ["warning", "wind", 70],
    ]);
  });

  test("final records absorb the SPC reports that they match", async () => {
    for (const [name, known] of Object.entries(expected().linking)) {
      const [[year]] = filesLike(new RegExp(known.against));
      const reports = await read(name);
      const finals = await read(year);
      const month = reports.days[0].slice(0, 7);
      const signals = finals.signals.filter(({ day }) => day.startsWith(month));
      const all = mergeDelivery(mergeDelivery([], reports), {
        ...finals,
        signals,
      });
      const absorbers = all
        .filter(({ sources }) => sources.length > 1)
        .map(({ sources }) => sources[0].originalId);

      expect(all.filter((s) => s.retired === "replaced")).toHaveLength(
        known.linked,
      );
      expect(absorbers).toHaveLength(known.distinctFinalRecords);
      expect(absorbers).toEqual(
        expect.arrayContaining(known.examples.map((e) => e.eventId)),
      );
    }
  });

  test("the 2024 reissue revises three records, and keeps the 209 that it lacks", async () => {
    const known = expected().revision2024;
    const before = mergeDelivery([], await read(known.earlier));
    const after = mergeDelivery(before, await read(known.later));

    expect(
      after
        .filter((s) => s.status === "revised")
        .map(summary)
        .sort(),
    ).toEqual(
      known.changedSignal
        .map((change) => change.after)
        .filter(qualifies)
        .map(wanted)
        .sort(),
    );
    expect(after.filter((s) => s.sources[0].absentSince).length).toBe(
      known.removedQualifying,
    );
    expect(after.filter((s) => !s.retired).length).toBe(
      before.length + known.addedQualifying,
    );
  });

  test("a year's file is found in NCEI's listing", () => {
    const listing = String(
      sharedFile("weather", "files/storm-events/se_files.yml").bytes,
    );
    expect(latestIssueIn(listing, 2018)).toBe(
      "StormEvents_details-ftp_v1.0_d2018_c20181116.csv.gz",
    );
    expect(latestIssueIn(listing, 2019)).toBeNull();
  });
});
