import { addDays } from "date-fns/addDays";
import { nextSaturday } from "date-fns/nextSaturday";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { sortBy } from "es-toolkit";
import type { Contact, Door } from "../core";
import type { Deal } from "../deals";
import type { FollowUp } from "./FollowUp";

// Days are those of the zone that `now` is in: for a plain Date, the phone's.

/** Two appointments that start less than this apart clash. */
const APPOINTMENT_MS = 60 * 60_000;
const HOURS = { saturday: 10, tomorrow: 17, evening: 18, dusk: 20 };

/** A time at which someone is expected at a door. */
export type Errand = {
  kind: "followUp" | "appointment";
  /** The id of its FollowUp or Deal. */
  id: string;
  pinId: string;
  assigneeId: string;
  at: string;
  door: Door;
  contact: Contact | null;
  note: string;
};

/** The open follow-ups and the appointments yet to be kept, soonest first. */
export function errandsOf(
  followUps: readonly FollowUp[],
  deals: readonly Deal[],
): Errand[] {
  const due = followUps
    .filter(({ status }) => status === "open")
    .map((row): Errand => ({ ...row, kind: "followUp", at: row.dueAt }));
  const booked = deals.flatMap(({ appointmentAt: at, ...deal }): Errand[] => {
    if (deal.stage !== "appointment" || !at) return [];
    const contact = { name: deal.contactName, phone: deal.contactPhone };
    return [{ ...deal, kind: "appointment", at, contact, note: "" }];
  });
  return sortBy([...due, ...booked], ["at", "id"]);
}

export type Agenda = Record<"overdue" | "today" | "upcoming", Errand[]>;

/** Follow-ups by their day, with the appointments from today on. */
export function agendaOf(errands: readonly Errand[], now: Date): Agenda {
  const today = startOfDay(now);
  const tomorrow = addDays(today, 1);
  const agenda: Agenda = { overdue: [], today: [], upcoming: [] };
  for (const errand of errands) {
    const at = new Date(errand.at);
    const day = at < today ? "overdue" : at < tomorrow ? "today" : "upcoming";
    if (errand.kind === "followUp" || day !== "overdue")
      agenda[day].push(errand);
  }
  return agenda;
}

/** The appointments at other doors that one at this time would run into. */
export function clashesWith(
  { pinId, at }: Pick<Errand, "pinId" | "at">,
  errands: readonly Errand[],
): Errand[] {
  return errands.filter(
    (other) =>
      other.kind === "appointment" &&
      other.pinId !== pinId &&
      Math.abs(Date.parse(other.at) - Date.parse(at)) < APPOINTMENT_MS,
  );
}

type QuickDate = {
  name: "evening" | "tomorrow" | "saturday";
  at: string;
};

/** Times when people are home. The evening slips as it nears, until dusk. */
export function quickDates(now: Date): QuickDate[] {
  const on = (name: QuickDate["name"], day: Date, hour: number): QuickDate => ({
    name,
    at: new Date(setHours(startOfDay(day), hour)).toISOString(),
  });
  const inAnHour = Math.round(now.getHours() + now.getMinutes() / 60) + 1;
  const evening = Math.max(HOURS.evening, inAnHour);
  return [
    ...(evening <= HOURS.dusk ? [on("evening", now, evening)] : []),
    on("tomorrow", addDays(now, 1), HOURS.tomorrow),
    on("saturday", nextSaturday(now), HOURS.saturday),
  ];
}
