import { gunzipSync } from "node:zlib";
import { alertFeature, spcText } from "../../../dev/weather/Formats";
import { latestIssueIn, readWeatherFile } from "../src";
import { archiveOf, events, file, mapOf, mesh, report, spc } from "./Files";

const SPC_NAME = "260506_rpts_filtered.csv";
const eventsText = (reports) => String(gunzipSync(events(reports).bytes));
const cut = (whole, bytes) => ({
  ...whole,
  bytes: whole.bytes.subarray(0, -bytes),
});

describe("Storm Events", () => {
  test("50 knots is 58 mph and qualifies, while 49 knots and small hail do not", async () => {
    const signals = await mapOf(
      events([
        report({ id: 1, hazard: "wind", magnitude: 58 }),
        report({ id: 2, hazard: "wind", magnitude: 56 }),
        report({ id: 3, magnitude: 0.88 }),
      ]),
    );
    expect(signals).toMatchObject([
      { magnitude: 58, basis: "measured", status: "final", score: 28 },
    ]);
    expect(signals[0].sources[0].url).toMatch(
      /ncei\.noaa\.gov.*event-details\/1$/,
    );
  });

  test.each([
    ["CST-6", "2026-05-06T06:05:00.000Z"],
    ["GST10", "2026-05-05T14:05:00.000Z"],
  ])("five past midnight in %s, written as 5, is %s", async (zone, time) => {
    const text = eventsText([report({ at: "2026-05-06T06:05:00Z" })]);
    const [signal] = await mapOf(file("year.csv", text.replace("CST-6", zone)));
    expect(signal.occurredAt).toBe(time);
  });

  test("marine hail is left out, and an odd row is counted and skipped", async () => {
    const text = eventsText([
      report(),
      report({ id: 2, lat: "" }),
      report({ id: 3 }),
    ]);
    const odd = `${text.replace('"Hail"', '"Marine Hail"')}not,a,row\n`;
    const { signals, skipped } = await readWeatherFile(file("year.csv", odd));
    expect([signals.map((s) => s.sources[0].originalId), skipped]).toEqual([
      ["3"],
      2,
    ]);
  });

  test("a record that runs over two lines is read, among other kinds of event", async () => {
    const [header, hail] = eventsText([report()])
      .split("\n")
      .map((line) => `${line},"CSV"`);
    const flood = hail.replace("Hail", "Flood");
    const broken = [flood, hail].map((line) =>
      line.replace("sample, ", "sample,\n"),
    );
    const text = [header, flood, ...broken, flood, flood, ""].join("\n");
    const { signals, skipped } = await readWeatherFile(file("year.csv", text));
    expect([signals.length, skipped]).toEqual([1, 0]);
  });

  test("the listing gives a year's latest issue", () => {
    const names = ["2026-09-18", "2026-10-20", "2026-08-01"].map(
      (on) => events([], on).name,
    );
    expect(latestIssueIn(names.join("<br>"), 2026)).toBe(names[1]);
  });
});

describe("SPC reports", () => {
  test("a time before noon UTC is on the next date, and a comma or quote shifts nothing", async () => {
    const text = spcText([]).replace(
      "Time,Size",
      '0258,60,Brookland,PA,Potter,PA,41.83,-77.8,A 6" limb, down. (CTP)\n1533,UNK,Angola,Labette,KS,37.05,-95.47,(ICT)\nTime,Size',
    );
    expect(await mapOf(file(SPC_NAME, text))).toMatchObject([
      {
        hazard: "wind",
        magnitude: 60,
        status: "preliminary",
        occurredAt: "2026-05-07T02:58:00.000Z",
        geometry: { coordinates: [-77.8, 41.83] },
      },
    ]);
  });

  test("an odd row is counted and skipped, and withdraws nothing", async () => {
    const both = [report(), report({ lat: 36 })];
    const archive = await archiveOf(spc(both));
    const { skipped } = await archive.add(
      file(SPC_NAME, spcText(both).replace(",36,", ",north,")),
    );
    expect([skipped, archive.onMap().length]).toEqual([1, 2]);
  });
});

test.each([
  [SPC_NAME, spcText([report()])],
  ["year.csv", eventsText([report()])],
])(
  "%s reads the same with a BOM, CRLF and no last newline",
  async (name, text) => {
    const saved = `\uFEFF${text.trimEnd().replaceAll("\n", "\r\n")}`;
    const clean = await mapOf(file(name, text));
    expect(clean).toHaveLength(1);
    expect(await mapOf(file(name, saved))).toEqual(clean);
  },
);

test.each([
  ["is empty", file(SPC_NAME, "")],
  ["is an HTML", file(SPC_NAME, "\n<!DOCTYPE html><title>Not found</title>")],
  ["is an HTML", file(events([]).name, "<html>Down for maintenance</html>")],
  ["is cut off", cut(spc([report()]), 25)],
  ["is cut off", file(SPC_NAME, spcText([]).split("Time,Size")[0])],
  ["is cut off", cut(events([report()]), 30)],
  ["is cut off", cut(file("year.csv", eventsText([report()])), 40)],
  ["is cut off", cut(mesh(["11"], 1440, "2026-05-07T12:00:00Z"), 30)],
  ["is cut off", file("alerts.json", '{"features": [{"id"')],
  ["holds no list of alerts", file("alerts.json", '{"status": 500}')],
  ["needs one, as YYMMDD", file("today.csv", spcText([report()]))],
  ["is not Storm Events", file("leads.csv", "Name,Address\nA,B\n")],
])(
  "a file that %s is refused by name, and removes nothing (%#)",
  async (cause, bad) => {
    const archive = await archiveOf(spc([report()]));
    await expect(archive.add(bad)).rejects.toThrow(
      new RegExp(`^${bad.name}: .*${cause}`),
    );
    expect(archive.onMap()).toHaveLength(1);
  },
);

test("a warning gives one signal for each hazard, however many messages it has", async () => {
  const ring = [
    [-97, 35],
    [-96, 35],
    [-96, 36],
    [-97, 35],
  ];
  const message = (minute, more) =>
    alertFeature({
      number: 7,
      ring,
      sent: `2026-05-06T23:${minute}:00Z`,
      ends: "2026-05-06T23:45:00Z",
      ...more,
    });
  const features = [
    message(30, { action: "CAN" }),
    message(20, { action: "CON", hail: "1.50", wind: "60 MPH" }),
    message(10, { hail: "Up to .75", wind: "61 knots" }),
  ];
  const signals = await mapOf(
    file("alerts.json", JSON.stringify({ features })),
  );
  expect(
    signals.map((s) => [s.hazard, s.magnitude, s.basis, s.sources.length]),
  ).toEqual([
    ["wind", 70, "forecast", 2],
    ["hail", 1.5, "forecast", 1],
  ]);
});

test("a sample is marked, and has no link to NOAA", async () => {
  const [signal] = await mapOf({ ...spc([report()]), isSample: true });
  expect(signal).toMatchObject({
    isSample: true,
    sources: [{ provider: "Hailstep sample data", url: "" }],
  });
});
