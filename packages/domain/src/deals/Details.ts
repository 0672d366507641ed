import { z } from "zod";
import { contactSchema, emailSchema, textSchema, timeSchema } from "../core";

export const roofTypeSchema = z.enum([
  "asphalt",
  "metal",
  "tile",
  "wood",
  "slate",
  "flat",
  "other",
]);

export const lostReasonSchema = z.enum([
  "competitor",
  "claim_denied",
  "no_damage",
  "price",
  "no_response",
  "other",
]);
export type LostReason = z.infer<typeof lostReasonSchema>;

/** All that a person fills in on a deal. */
export const dealDetailsSchema = z.strictObject({
  contactName: contactSchema.shape.name,
  contactPhone: contactSchema.shape.phone,
  contactEmail: z
    .string()
    .trim()
    .refine(
      (typed) => typed === "" || emailSchema.safeParse(typed).success,
      "email_invalid",
    ),
  /** In dollars. */
  value: z.number().min(0).max(1e9, "amount_invalid").nullable(),
  appointmentAt: timeSchema.nullable(),
  insurer: textSchema(100),
  claimNumber: textSchema(60),
  /** The local day on which the storm fell. */
  dateOfLoss: z.iso.date().nullable(),
  adjusterAt: timeSchema.nullable(),
  roofType: roofTypeSchema.nullable(),
  /** In years. */
  roofAge: z.int().min(0).max(200, "roof_age_invalid").nullable(),
  lostReason: lostReasonSchema.nullable(),
});
export type DealDetails = z.infer<typeof dealDetailsSchema>;

/** The details that tell of the homeowner, left empty. */
export const NO_HOMEOWNER = {
  contactName: "",
  contactPhone: "",
  contactEmail: "",
  insurer: "",
  claimNumber: "",
  dateOfLoss: null,
  adjusterAt: null,
} satisfies Partial<DealDetails>;
