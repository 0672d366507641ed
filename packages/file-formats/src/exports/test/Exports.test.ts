import { outlineFields, reportOf } from "@hailstep/domain";
import { appointmentsCalendar, territoriesGeoJson } from "..";
import { reportCsv } from "../ReportCsv";

const names = {
  company: "Sample Roofing",
  timeZone: "America/Chicago",
  person: (id) => (id ? "Sample rep" : ""),
  territory: () => "",
};
const corners = [
  [0, 0],
  [1, 0],
  [0, 1],
  [0, 0],
];
const territory = (id) => ({
  ...{ id, name: id, repIds: [] },
  ...outlineFields({ type: "Polygon", coordinates: [corners] }),
});
const deal = (id) => ({
  id,
  contactName: "END:VCALENDAR",
  door: { lat: 35, lng: -97, address: null },
  updatedAt: "2026-06-10T15:00:00.000Z",
  appointmentAt: "2026-06-12T19:30:00.000Z",
});

test.each([
  ["territories", territoriesGeoJson, territory],
  ["appointments", appointmentsCalendar, deal],
])("%s written in parts, some empty, make the same file", (_, write, rowOf) => {
  const file = (...parts) =>
    parts
      .map((ids, at) =>
        write(ids.map(rowOf), names, {
          isFirst: at === 0,
          isLast: at === parts.length - 1,
        }),
      )
      .join("");
  expect(file(["a"], [], ["b", "c"], [])).toBe(file(["a", "b", "c"]));
});

test("an exported report has its figures and the disclaimer", () => {
  const day = "2026-06-10";
  const report = reportOf(
    ["doors", "outcomes:appointment", "opened:10", "deals:won"].map(
      (measure) => ({ repId: "rep", place: "", day, measure, count: 1 }),
    ),
    null,
  );
  const filter = { from: day, to: day, repId: null, territoryId: null };
  const disclaimer = "Not proof of damage.";

  expect(
    reportCsv({ report, filter, disclaimer }, names).split("\r\n"),
  ).toEqual(
    expect.arrayContaining([
      "Rep,Sample rep,2026-06-10,2026-06-10,1,0,0,0,0,1,1,0,100.0%,0",
      "2026-06-10,1",
      "10:00,1,0",
      disclaimer,
    ]),
  );
});
