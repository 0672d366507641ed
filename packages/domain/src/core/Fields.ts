import { latLngSchema } from "@hailstep/geo";
import { z } from "zod";

/** The version of every stored format: documents, queued changes, backups. */
export const FORMAT = 1;
export const MAX_NOTE_LENGTH = 1000;

// A check's message is a code, which the app words in the user's language.

/** Safe in a document's path, a scope and a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/);

/** UTC with milliseconds, so that times sort and compare as text. */
export const timeSchema = z.iso.datetime({ precision: 3 });

export function textSchema(most: number): z.ZodString {
  return z.string().trim().max(most, "too_long");
}

export const nameSchema = textSchema(60).min(1, "required");
export const noteSchema = z.string().max(MAX_NOTE_LENGTH, "note_too_long");
export const addressSchema = textSchema(200).min(1, "required");

export const emailSchema = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, "").toLowerCase())
  .pipe(z.email("email_invalid").max(254, "email_invalid"));

export const phoneSchema = textSchema(40).refine(
  (typed) => typed === "" || typed.replace(/\D/g, "").length >= 7,
  "phone_invalid",
);

/** Either part may be empty. */
export const contactSchema = z.strictObject({
  name: textSchema(100),
  phone: phoneSchema,
});
export type Contact = z.infer<typeof contactSchema>;

/** Enough of a pin to find the house without it. */
export const doorSchema = latLngSchema.extend({
  address: addressSchema.nullable(),
});
export type Door = z.infer<typeof doorSchema>;

export function doorOf({ lat, lng, address }: Door): Door {
  return { lat, lng, address };
}
