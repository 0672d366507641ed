import { TZDate } from "@date-fns/tz";
import { housePinId } from "@hailstep/domain";
import type { Outcome, Payload } from "@hailstep/domain";
import { addDays } from "date-fns/addDays";
import { set } from "date-fns/set";
import { randomUUID } from "node:crypto";
import { pushAll } from "./Crew";
import type { Sample } from "./Crew";

/** Of each rep's houses, the first are knocked, and the next only pinned. */
export const KNOCKED = 60;
export const PINNED = 100;
const DOORS_A_DAY = 15;

// Sample data: made-up homeowners, and numbers that are reserved for fiction.
const DAY: [Outcome, string?][] = [
  ["no_answer"],
  ["not_interested", "New roof two years ago."],
  ["no_answer"],
  ["appointment", "Dents on the gutters. Wants an inspection."],
  ["no_answer"],
  ["interested", "Will talk it over tonight."],
  ["no_answer"],
  ["no_answer"],
  ["come_back", "The owner is home after five."],
  ["not_interested"],
  ["no_answer"],
  ["no_answer", "Dog in the yard."],
  ["no_answer"],
];
const FIRST_NAMES = ["Pat", "Lee", "Dana", "Chris", "Morgan", "Sam", "Alex"];

const utc = (time: Date): string => new Date(time).toISOString();

function visitAt(
  index: number,
  pinId: string,
  now: Date,
): Payload<"logOutcome"> {
  const [outcome, note] = DAY[index % DAY.length] ?? ["no_answer"];
  const inDays = (days: number, hours: number): string =>
    utc(
      set(addDays(now, days), {
        hours,
        minutes: 0,
        seconds: 0,
        milliseconds: 0,
      }),
    );
  const contact = {
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} Example`,
    phone: `(405) 555-01${String(index % 100).padStart(2, "0")}`,
  };
  return {
    pinId,
    visitId: randomUUID(),
    outcome,
    note,
    ...(outcome === "come_back" && {
      contact,
      followUpAt: inDays((index % 4) - 1, 17),
    }),
    ...(outcome === "appointment" && {
      contact,
      appointmentAt: inDays(index % 5, 9 + (index % 8)),
    }),
  };
}

/** A few days of each rep's work, up to yesterday. */
export async function seedKnocks({
  driver,
  company,
  reps,
}: Sample): Promise<void> {
  const now = new TZDate(
    driver.server.now(),
    company.target.workspace.timeZone,
  );
  const timeOf = (index: number): string =>
    utc(
      set(addDays(now, Math.floor((index - KNOCKED) / DOORS_A_DAY)), {
        hours: 11,
        minutes: (index % DOORS_A_DAY) * 31,
      }),
    );

  for (const [turn, rep] of reps.entries()) {
    const pins = rep.houses
      .slice(0, PINNED)
      .map((house) => ({ ...house, pinId: housePinId(house) }));
    const drops = pins.map((pin) =>
      rep.change("dropPin", pin, { madeAt: timeOf(0) }),
    );
    const visits = pins.slice(0, KNOCKED).map(({ pinId }, index) =>
      rep.change("logOutcome", visitAt(index + turn * KNOCKED, pinId, now), {
        madeAt: timeOf(index),
      }),
    );
    await pushAll(rep, [...drops, ...visits]);
  }
}
