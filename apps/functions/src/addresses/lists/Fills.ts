import type { Lead, Pin } from "@hailstep/domain";

/** The blanks that a list filled on a pin that was there already. */
export type Fill = Pick<Pin, "id" | "version"> & {
  knocks: number;
  fields: ("status" | "contact" | "lead" | "wasCustomer" | "doNotKnock")[];
};

/** The pin with a lead's facts in its blanks. What the field has said stays. */
export function withLead(pin: Pin, lead: Lead, importId: string): Pin {
  const { name, phone, email, note } = lead;
  const isUnworked = pin.status === "new" && pin.knocks.length === 0;
  return {
    ...pin,
    // The version stays, so a knock that is still on its way wins over the list.
    status: isUnworked ? lead.status : pin.status,
    contact: pin.contact ?? (name || phone ? { name, phone } : null),
    lead: pin.lead ?? { importId, email, note },
    wasCustomer: pin.wasCustomer || lead.wasCustomer,
    doNotKnock: pin.doNotKnock || lead.doNotKnock,
  };
}

export function fillBetween(before: Pin, after: Pin): Fill {
  const fields: Fill["fields"] = (
    ["status", "contact", "wasCustomer", "doNotKnock"] as const
  ).filter((field) => before[field] !== after[field]);
  if (!before.lead && (after.lead?.email || after.lead?.note))
    fields.push("lead");
  const { id, version, knocks } = before;
  return { id, version, knocks: knocks.length, fields };
}

/** The pin without what an import filled in and nobody has altered since. */
export function withoutFill(pin: Pin, fill: Fill, importId: string): Pin {
  const isUnknocked = pin.knocks.length === fill.knocks;
  const undoes = (field: Fill["fields"][0]): boolean =>
    fill.fields.includes(field) && isUnknocked && pin.version === fill.version;
  return {
    ...pin,
    status: undoes("status") ? "new" : pin.status,
    contact: undoes("contact") ? null : pin.contact,
    wasCustomer: pin.wasCustomer && !undoes("wasCustomer"),
    lead: pin.lead?.importId === importId ? null : pin.lead,
  };
}
