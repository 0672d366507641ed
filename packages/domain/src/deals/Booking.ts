import { insert, remove, update } from "../core";
import type { ChangeContext, Contact, Write } from "../core";
import type { Pin } from "../pins";
import type { Deal } from "./Deal";
import { noteOn } from "./DealNote";
import { newDeal } from "./NewDeal";

type Booking = {
  /** The visit's id, which its Deal, or its alias and note, takes too. */
  id: string;
  contact: Contact | null;
  appointmentAt: string | null;
};

/** Whether a deal has this id, or has it as an alias. */
export function goesBy(deal: Deal, dealId: string): boolean {
  return deal.id === dealId || deal.aliases.includes(dealId);
}

export function findDeal(
  { view }: Pick<ChangeContext, "view">,
  pinId: string,
  dealId: string,
): Deal | undefined {
  return view.find("deals", pinId).find((deal) => goesBy(deal, dealId));
}

/**
 * An appointment opens a Deal, or joins the pin's open one. Another rep's
 * details become a note, and are never written over the deal's.
 */
export function book(
  { id, contact, appointmentAt }: Booking,
  pin: Pin,
  context: ChangeContext,
): { writes: Write[]; isAnothers: boolean } {
  const { view, actor, at } = context;
  const given = {
    contactName: contact?.name ?? "",
    contactPhone: contact?.phone ?? "",
    appointmentAt,
  };
  const deal = view.find("deals", pin.id).find((d) => d.closedAt === null);
  if (!deal) {
    const start = { id, assigneeId: actor.userId, createdAt: at, ...given };
    return {
      writes: [insert("deals", newDeal(pin, start))],
      isAnothers: false,
    };
  }

  const isAnothers = deal.assigneeId !== actor.userId;
  const { contactName, contactPhone } = deal;
  const held = { contactName, contactPhone, appointmentAt: deal.appointmentAt };
  const newer = {
    contactName: given.contactName || contactName,
    contactPhone: given.contactPhone || contactPhone,
    appointmentAt: appointmentAt ?? deal.appointmentAt,
    updatedAt: at,
  };
  const aliases = [...deal.aliases, id];
  const writes = noteOn(
    { ...deal, ...(isAnothers ? {} : newer), aliases },
    {
      id,
      details: given,
      ...(isAnothers ? {} : { replaced: held, replacedAt: deal.updatedAt }),
    },
    context,
  );
  return { writes, isAnothers };
}

/** Takes back a visit's booking, as far as nobody has built on it since. */
export function unbook(
  visit: { id: string; pinId: string; at: string },
  context: ChangeContext,
): Write[] {
  const deal = findDeal(context, visit.pinId, visit.id);
  const notes = context.view.find("dealNotes", visit.pinId);
  if (!deal) return [];
  const isUnaltered =
    deal.updatedAt === visit.at && deal.assigneeId === context.actor.userId;

  if (deal.id === visit.id) {
    const isBuiltOn =
      deal.version > 0 || notes.some(({ dealId }) => dealId === deal.id);
    return isUnaltered && !isBuiltOn ? [remove("deals", deal)] : [];
  }

  const note = notes.find(({ id }) => id === visit.id);
  const aliases = deal.aliases.filter((id) => id !== visit.id);
  const updatedAt = note?.replacedAt ?? deal.updatedAt;
  const earlier = isUnaltered ? { ...note?.replaced, updatedAt } : null;
  return [
    update("deals", { ...deal, ...earlier, aliases }),
    ...(note ? [remove("dealNotes", note)] : []),
  ];
}
