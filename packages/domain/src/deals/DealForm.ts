import { z } from "zod";
import { dealDetailsSchema } from "./Details";

const AMOUNT = /^(\d{1,3}(?:[, ]\d{3})+|\d*)(\.\d*)?\s*(k?)$/;

/**
 * Dollars from "12500", "$12,500.50" or "12.5k". It gives undefined for what
 * could be read two ways, such as "12.500" or "12,50".
 */
function readDollars(typed: string): number | undefined {
  const bare = typed.toLowerCase().replace(/^(us)?\$|^usd|(usd|\$)$/g, "");
  const [, whole, fraction = "", thousands] = AMOUNT.exec(bare.trim()) ?? [];
  if (whole === undefined || !/\d/.test(bare)) return undefined;
  if (!thousands && fraction.length > ".00".length) return undefined;
  const amount = Number(whole.replace(/\D/g, "") + fraction);
  return Math.round(amount * (thousands ? 1000 : 1) * 100) / 100;
}

function typedNumber(
  read: (typed: string) => number | undefined,
  code: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((typed) => (typed === "" ? null : read(typed)))
    .pipe(z.number(code).nullable());
}

const { value, roofAge } = dealDetailsSchema.shape;

/** A deal's details, with its numbers as people type them. */
export const dealFormSchema = dealDetailsSchema.extend({
  value: typedNumber(readDollars, "amount_invalid").pipe(value),
  roofAge: typedNumber(
    (typed) => (/^\d+$/.test(typed) ? Number(typed) : undefined),
    "roof_age_invalid",
  ).pipe(roofAge),
});
