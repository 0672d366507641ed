import { districtTokens } from "@hailstep/domain";
import { boundsAround } from "@hailstep/geo";
import { countBy } from "es-toolkit";
import {
  alertFeature,
  spcText,
  stormEventsFile,
  stormEventsName,
} from "../../../../../dev/weather/Formats";
import { ingest } from "../ingest";
import { NOW, startTestWeather } from "./TestWeather";

jest.mock("firebase-functions/logger");

const HOUR = 3_600_000;
const FEEDS = ["events", "radar", "spc", "warnings"];
const SAMPLE_KINDS = { radar: 7, report: 5, warning: 4 };

let weather;
afterEach(() => weather.stop());
const kinds = async () => countBy(await weather.onMap(), ({ kind }) => kind);

test("the schedules store signals with lineage, place and tokens, and a second run writes none", async () => {
  weather = await startTestWeather();
  await weather.ingest();
  const signals = await weather.rows("stormSignals");

  expect(await kinds()).toEqual(SAMPLE_KINDS);
  expect(
    signals.find((s) => s.kind === "report" && s.magnitude === 2),
  ).toMatchObject({
    score: 65,
    place: "Oklahoma City, OK",
    timeZone: "America/Chicago",
    scopes: expect.arrayContaining(
      districtTokens(boundsAround({ lat: 35.49, lng: -97.56 }, 0)),
    ),
    sources: [
      {
        provider: "NWS Storm Prediction Center",
        url: "https://www.spc.noaa.gov/climo/reports/260506_rpts.html",
      },
    ],
  });
  expect(
    (await weather.rows("storms"))
      .map((s) => [s.day, s.radarInches, s.hailReports])
      .sort(),
  ).toEqual([
    ["2026-05-06", 2, 4],
    ["2026-05-08", 1.25, 0],
  ]);

  weather.requests.length = 0;
  await weather.ingest();
  expect(await weather.rows("stormSignals")).toEqual(signals);
  const files = weather.requests.filter(({ url }) => /spc|radar/.test(url));
  expect(
    files.map(({ headers }) => [
      headers["user-agent"],
      "if-none-match" in headers,
    ]),
  ).toEqual(Array(4).fill(["Hailstep (hailstep-dev@example.com)", true]));
});

test("runs that overlap leave each signal and storm once", async () => {
  weather = await startTestWeather();
  await Promise.all(
    [...FEEDS, ...FEEDS].map((feed) =>
      ingest.step({ feed }, null, weather.server),
    ),
  );
  expect(await kinds()).toEqual(SAMPLE_KINDS);
  expect(
    (await weather.rows("storms")).filter((s) => !s.isRetired),
  ).toHaveLength(2);
});

test("a backfill goes newest first, and carries on from where a step ran out of time", async () => {
  weather = await startTestWeather({ WEATHER_DAYS: undefined });
  weather.answer = (request, response, replay) => {
    weather.advance(1000);
    replay(request, response);
  };
  await weather.fire("Spc");
  await weather.runJobs(1);
  const oldest = async () =>
    (await weather.onMap()).map(({ day }) => day).sort()[0];
  expect(await oldest()).toBe("2026-04-18");

  await weather.runJobs();
  const older = weather.requests
    .map(({ url }) => /\d{6}/.exec(url)[0])
    .filter((date) => date < "260507");
  expect(await oldest()).toBe("2025-12-29");
  expect(older).toEqual([...new Set(older)].sort().reverse());
  expect([older.length, older.at(-1)]).toEqual([364, "250508"]);
});

test("the closed day replaces today's swath without doubles, and its storm keeps its id", async () => {
  weather = await startTestWeather({ WEATHER_DAYS: "1" });
  await weather.ingest("Radar");
  const [running] = await weather.onMap();
  weather.advance(22 * HOUR);
  await weather.ingest("Radar");

  const closed = await weather.onMap();
  expect(closed.map((s) => [s.endedAt, s.stormId])).toEqual(
    Array(2).fill(["2026-05-09T12:00:00.000Z", running.stormId]),
  );
  expect(
    (await weather.rows("stormSignals")).find(({ id }) => id === running.id),
  ).toMatchObject({
    retired: "replaced",
    replacedBy: closed.find((s) => s.magnitude === running.magnitude).id,
  });
});

test("a final absorbs a report across noon UTC, and lets it go once revised to another day", async () => {
  weather = await startTestWeather({ WEATHER_DAYS: "9" });
  const hail = { id: 9, hazard: "hail", magnitude: 1.5, lat: 40, lng: -100 };
  const issue = async (on, at) => {
    const name = stormEventsName(2026, on);
    Object.assign(weather.files, {
      "events/": name,
      [name]: stormEventsFile([{ ...hail, at }]),
    });
    await weather.ingest("Events");
  };
  const standing = async () =>
    (await weather.onMap())
      .filter((s) => s.bounds.south === 40)
      .map((s) => [s.status, s.day, s.sources.length])
      .sort();

  await issue("2026-05-07", "2026-05-04T11:55:00Z");
  weather.files["260504_rpts_filtered.csv"] = spcText([
    { ...hail, at: "2026-05-04T12:05:00Z" },
  ]);
  await weather.ingest("Spc");
  expect(await standing()).toEqual([["final", "2026-05-03", 2]]);

  await issue("2026-05-08", "2026-05-07T20:00:00Z");
  expect(await standing()).toEqual([
    ["preliminary", "2026-05-04", 1],
    ["revised", "2026-05-07", 2],
  ]);
});

test("a next page of warnings is asked of the configured host, by its cursor", async () => {
  weather = await startTestWeather();
  const ring = [
    [-97, 35],
    [-96, 35],
    [-96, 36],
    [-97, 35],
  ];
  const page = (number, more) =>
    JSON.stringify({
      features: [
        alertFeature({
          number,
          ring,
          sent: NOW.toISOString(),
          ends: NOW.toISOString(),
          wind: "60 MPH",
        }),
      ],
      ...more,
    });
  weather.files["limit=500"] = page(1, {
    pagination: { next: "https://elsewhere.invalid/alerts?cursor=abc" },
  });
  weather.files["cursor=abc"] = page(2);
  await weather.ingest("Warnings");
  expect(await kinds()).toEqual({ warning: 2 });
});

test("a host that answers 404, 429, 500, HTML, half a file, too much or nothing loses no signal", async () => {
  weather = await startTestWeather();
  await weather.ingest();
  const signals = await weather.rows("stormSignals");
  const health = async () =>
    (await weather.rows("sourceHealth")).map((h) => [
      h.id,
      h.isFailing,
      h.updatedAt,
    ]);
  const well = await health();
  expect(well).toEqual(FEEDS.map((feed) => [feed, false, expect.any(String)]));

  weather.server.env.WEATHER_TIMEOUT_SECONDS = "0.2";
  for (const answer of [
    (response) => response.writeHead(404).end("<html>Not found</html>"),
    (response) => response.writeHead(429).end(),
    (response) => response.writeHead(500).end(),
    (response) => response.end("<html>Down for maintenance</html>"),
    (response) => response.end(spcText([]).slice(0, 70)),
    (response) =>
      response
        .writeHead(200, { "content-length": 900 })
        .write(spcText([]), () => response.destroy()),
    (response) =>
      response.writeHead(200, { "content-length": 1e9 }).write(spcText([])),
    (response) => response.end(),
    () => {},
  ]) {
    weather.answer = (_, response) => answer(response);
    weather.advance(2 * HOUR);
    await weather.ingest();
    expect(await weather.rows("stormSignals")).toEqual(signals);
    expect(await health()).toEqual(
      well.map(([feed, , at]) => [feed, true, at]),
    );
  }

  delete weather.server.env.WEATHER_TIMEOUT_SECONDS;
  weather.answer = null;
  weather.advance(2 * HOUR);
  await weather.ingest("Spc");
  expect((await health()).map(([, isFailing]) => isFailing)).toEqual([
    true,
    true,
    false,
    true,
  ]);
});

test("an SPC file cut at the end of a row withdraws nothing, and a row that two readings lack is withdrawn", async () => {
  weather = await startTestWeather({ WEATHER_DAYS: "4" });
  const reports = [40, 41, 42].map((lat) => ({
    hazard: "hail",
    magnitude: 1.5,
    lat,
    lng: -100,
    at: "2026-05-04T20:00:00Z",
  }));
  async function onMapAfter(rows, hoursLater) {
    weather.files["260504_rpts_filtered.csv"] = spcText(reports.slice(0, rows));
    weather.advance(hoursLater * HOUR);
    await weather.ingest("Spc");
    return (await weather.onMap()).filter(({ day }) => day === "2026-05-04");
  }

  const whole = await onMapAfter(3, 0);
  expect(whole).toHaveLength(3);
  expect(await onMapAfter(1, 1)).toEqual(whole);
  expect(await onMapAfter(3, 0.1)).toEqual(whole);
  expect(await onMapAfter(1, 1)).toEqual(whole);
  expect(await onMapAfter(2, 0.1)).toHaveLength(2);
  expect(await onMapAfter(0, 1)).toHaveLength(2);
  expect(await onMapAfter(0, 0.1)).toEqual([]);
});

test("a host that asks for a pause is left alone for that long", async () => {
  weather = await startTestWeather();
  weather.answer = (_, response) =>
    response.writeHead(429, { "retry-after": 3600 }).end();
  for (const asked of [1, 1, 2]) {
    await weather.ingest("Spc");
    expect(weather.requests).toHaveLength(asked);
    weather.advance(0.6 * HOUR);
  }
});

test("a schedule names the setting that is missing", async () => {
  weather = await startTestWeather({ WEATHER_SPC_URL: undefined });
  await expect(weather.fire()).rejects.toThrow(
    "The setting WEATHER_SPC_URL is missing.",
  );
});
