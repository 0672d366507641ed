import { doorOf } from "@hailstep/domain";
import type { KnockedDoor, outcomeFormSchema } from "@hailstep/domain";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { spareOf } from "../Spares";

export type OutcomeValues = z.input<typeof outcomeFormSchema>;

/** Only those fields, of a pin or a stop that has more. */
export function placeOf(door: KnockedDoor): KnockedDoor {
  return { ...doorOf(door), accuracy: door.accuracy ?? null };
}

/** What an open outcome sheet holds. */
export type Draft = {
  pinId: string;
  visitId: string;
  door: KnockedDoor;
  values: Partial<OutcomeValues>;
};

export function hasContact({ contact }: Draft["values"]): boolean {
  return Boolean(contact?.name || contact?.phone);
}

export function hasTypedText(values: Draft["values"]): boolean {
  return Boolean(values.note) || hasContact(values);
}

export const { keep: keepDraft, read: readDraft } =
  spareOf<Draft>("outcomeDraft");

/** Set whenever a sheet goes without having been saved or closed. */
export const draftLeft = createStore(() => ({}));
