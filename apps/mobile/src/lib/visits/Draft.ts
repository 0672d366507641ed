import { FORMAT, doorOf } from "@hailstep/domain";
import type { Door, outcomeFormSchema } from "@hailstep/domain";
import type { KeyValueStore } from "@hailstep/sync";
import { noop } from "es-toolkit";
import type { z } from "zod";

export type OutcomeValues = z.input<typeof outcomeFormSchema>;

/** A door, with the accuracy in metres of one that is where the phone is. */
export type KnockedDoor = Door & { accuracy?: number | null };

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

type Author = { userId: string; workspaceId: string };

function keyOf({ userId, workspaceId }: Author): string {
  return `outcomeDraft/${userId}/${workspaceId}`;
}

export function hasContact({ contact }: Draft["values"]): boolean {
  return Boolean(contact?.name || contact?.phone);
}

export function hasTypedText(values: Draft["values"]): boolean {
  return Boolean(values.note) || hasContact(values);
}

/** A draft is only a spare copy, so a full phone is left for Save to report. */
export function keepDraft(
  store: KeyValueStore,
  author: Author,
  draft: Draft | null,
): void {
  const writing = draft
    ? store.setItem(keyOf(author), JSON.stringify({ format: FORMAT, draft }))
    : store.removeItem(keyOf(author));
  writing.catch(noop);
}

export async function readDraft(
  store: KeyValueStore,
  author: Author,
): Promise<Draft | null> {
  const text = await store.getItem(keyOf(author));
  const kept = text
    ? (JSON.parse(text) as { format: number; draft: Draft })
    : null;
  return kept?.format === FORMAT ? kept.draft : null;
}
