import { insert, newPin, siteOf, update, withoutStop } from "@hailstep/domain";
import type { Import, Lead, Pin, Write } from "@hailstep/domain";
import { uniq } from "es-toolkit";
import type { MemberContext } from "../../core";
import type { StoreView } from "../../rows";
import type { Outcome } from "../Parts";
import { placerOf } from "../../territories/Placer";
import { fillBetween, withLead } from "./Fills";
import { pinOf, pinsAround, placeLeads } from "./LeadDoors";
import type { PlacedLead } from "./LeadDoors";

/** Marks these pins, which then leave every route. */
async function markWrites(
  view: StoreView,
  { createdBy: authorId, createdAt: at }: Import,
  marks: readonly { pin: Pin; note: string }[],
  updatedAt: string,
): Promise<Write[]> {
  const pinIds = marks.map(({ pin }) => pin.id);
  const routes = await view.resolve(() =>
    uniq(pinIds.flatMap((pinId) => view.find("routes", pinId))),
  );
  return [
    ...marks.map(({ pin, note }) =>
      insert("doNotKnockMarks", {
        id: pin.id,
        pinId: pin.id,
        authorId,
        note,
        at,
        site: siteOf(pin),
      }),
    ),
    ...routes.map((route) =>
      update("routes", { ...pinIds.reduce(withoutStop, route), updatedAt }),
    ),
  ];
}

/** What these rows of a list write: a pin for each new door, and blanks filled. */
export async function leadWrites(
  context: MemberContext,
  view: StoreView,
  record: Import,
  leads: readonly Lead[],
): Promise<{ writes: Write[]; outcome: Outcome }> {
  const { placed, unplaced } = await placeLeads(context, leads);
  const held = await pinsAround(context, view, placed);
  const placement = await placerOf(
    view,
    placed.map(({ door }) => door),
  );
  const at = context.now().toISOString();
  const blankPin = ({ door, pinId }: PlacedLead): Pin =>
    newPin({
      ...door,
      ...placement(door),
      id: pinId,
      workspaceId: context.workspace.id,
      createdBy: record.createdBy,
      createdAt: at,
    });

  const pins = new Map(held.map((pin) => [pin.id, pin]));
  const outcome: Outcome = {
    houses: 0,
    made: [],
    filled: [],
    skipped: [],
    unplaced,
  };
  const writes: Write[] = [];
  const marks: { pin: Pin; note: string }[] = [];
  for (const row of placed) {
    const { line, note } = row.lead;
    const isMarkOnly = record.kind === "doNotKnock";
    const lead = isMarkOnly ? { ...row.lead, note: "" } : row.lead;
    const existing = pinOf(row, pins, record.id);
    const before = existing ?? blankPin(row);
    const pin = withLead(before, lead, record.id);
    const fill = fillBetween(before, pin);
    // An old export must not bring back a mark or a name that has been cleared.
    const isExported = !isMarkOnly && pin.id === lead.pinId;
    if (existing && (fill.fields.length === 0 || isExported)) {
      const isOurs = existing.lead?.importId === record.id;
      outcome.skipped.push({ line, reason: isOurs ? "repeat" : "known" });
      continue;
    }
    if (existing) outcome.filled.push(fill);
    else outcome.made.push(pin.id);
    if (fill.fields.includes("doNotKnock")) {
      marks.push({ pin, note: isMarkOnly ? note : "" });
    }
    pins.set(pin.id, pin);
    writes.push(update("pins", pin));
  }
  writes.push(...(await markWrites(view, record, marks, at)));
  return { writes, outcome };
}
