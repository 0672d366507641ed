import { remindersFor } from "../../lib/followUps/Reminders";
import { askToNotify } from "../Notifications";
import { reminderServices } from "../Reminders";

const mockScheduled = new Map();
jest.mock("../Notifications", () => ({ askToNotify: jest.fn() }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  getAllScheduledNotificationsAsync: async () => [...mockScheduled.values()],
  cancelScheduledNotificationAsync: async (id) => mockScheduled.delete(id),
  scheduleNotificationAsync: async (it) => mockScheduled.set(it.identifier, it),
}));

const at = (hour, minute = 0) => new Date(2026, 4, 4, hour, minute);
const errand = (id, time, kind = "followUp") => ({
  id,
  kind,
  at: time.toISOString(),
  door: { address: "101 Elm St, Enid, OK 73701" },
  contact: { name: "Pat Example" },
});
const set = (errands, now = at(9)) =>
  reminderServices.reminders.replace(remindersFor(errands, now), now);
const ringTimes = () =>
  [...mockScheduled.values()].map(({ trigger }) => new Date(trigger.date));

beforeEach(() => {
  mockScheduled.clear();
  askToNotify.mockReset().mockResolvedValue(true);
});

test("a follow-up rings 15 minutes ahead, and an appointment 30", async () => {
  await set([errand("a", at(17)), errand("b", at(18), "appointment")]);
  expect(ringTimes()).toEqual([at(16, 45), at(17, 30)]);
  expect([...mockScheduled.values()][0].content).toMatchObject({
    title: "Follow-up at 5:00 PM",
    body: "101 Elm St · Pat Example",
  });
});

test("a moved follow-up rings once, and a done one not at all", async () => {
  void set([errand("a", at(17)), errand("b", at(18))]);
  await set([errand("a", at(19))]);
  expect(ringTimes()).toEqual([at(18, 45)]);
});

test("one that is late is left to ring, and one that has rung is not repeated", async () => {
  const errands = [errand("a", at(17))];
  await set(errands);
  await set(errands, at(16, 50));
  expect(ringTimes()).toEqual([at(16, 45)]);
  mockScheduled.clear();
  await set(errands, at(16, 50));
  expect(ringTimes()).toEqual([]);
});

test("no more are set than iOS holds", async () => {
  await set(Array.from({ length: 99 }, (_, n) => errand(n, at(10, n))));
  expect(mockScheduled.size).toBe(50);
});

test("permission is asked only once there is something to remind of", async () => {
  mockScheduled.set("other", { identifier: "other" });
  await set([]);
  expect(askToNotify).not.toHaveBeenCalled();
  askToNotify.mockResolvedValue(false);
  expect(await set([errand("a", at(17))])).toBe(false);
  expect([...mockScheduled.keys()]).toEqual(["other"]);
});
