import type { Deal } from "@hailstep/domain";
import { addHours } from "date-fns/addHours";
import { compact } from "es-toolkit";
import { ICalCalendar } from "ical-generator";
import type { PartWriter } from "./Csv";

/** Each event keeps its id, so that importing again moves it and doubles none. */
export const appointmentsCalendar: PartWriter<Deal> = (deals, names, ends) => {
  const calendar = new ICalCalendar({
    prodId: { company: "Hailstep", product: "Hailstep" },
  });
  for (const deal of deals) {
    const { appointmentAt, contactName, door } = deal;
    if (!appointmentAt) continue;
    const place = door.address ?? `${door.lat}, ${door.lng}`;
    calendar.createEvent({
      id: `${deal.id}@hailstep`,
      stamp: new Date(deal.updatedAt),
      start: new Date(appointmentAt),
      end: addHours(appointmentAt, 1),
      summary: `${names.company}: ${contactName || place}`,
      location: { title: place, geo: { lat: door.lat, lon: door.lng } },
      description: compact([
        deal.contactPhone,
        deal.contactEmail,
        names.person(deal.assigneeId),
      ]).join("\n"),
    });
  }
  const whole = `${calendar.toString()}\r\n`;
  return whole.slice(
    ends.isFirst ? 0 : whole.search(/BEGIN:VEVENT|END:VCALENDAR/),
    ends.isLast ? undefined : whole.lastIndexOf("END:VCALENDAR"),
  );
};
