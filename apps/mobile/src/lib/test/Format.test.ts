import { useSettings } from "../../stores";
import { formatDateTime, formatPhone } from "../Format";

// As on a phone, whose engine gives no offsets and lacks some zones.
beforeAll(() => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (/Offset|Etc\//.test(JSON.stringify(options))) throw new RangeError();
    return new DateTimeFormat(locale, options);
  });
});

test.each([
  ["2026-05-07T02:30:00Z", "America/Chicago", "May 6, 2026, 9:30 PM CDT"],
  ["2026-01-07T06:05:00Z", "America/Chicago", "Jan 7, 2026, 12:05 AM CST"],
  ["2026-03-08T09:30:00Z", "America/Phoenix", "Mar 8, 2026, 2:30 AM MST"],
  ["2026-05-07T02:30:00Z", "Etc/GMT+5", "May 7, 2026, 2:30 AM UTC"],
])("on a phone, %s in %s reads %s", (time, zone, shown) => {
  expect(formatDateTime(time, zone)).toBe(shown);
});

test.each([
  ["4055550100", "(405) 555-0100"],
  ["+14055550100", "(405) 555-0100"],
  ["405-555-0100 x12", "405-555-0100 x12"],
  ["+525555501000", "+525555501000"],
])("the phone number %s reads %s", (typed, shown) => {
  expect(formatPhone(typed)).toBe(shown);
});

test("Spanish tells the time by the 12-hour clock, as in the US", () => {
  useSettings.setState({ language: "es" });
  expect(formatDateTime("2026-05-07T02:30:00Z", "America/Chicago")).toBe(
    "6 may 2026, 9:30 PM CDT",
  );
});
