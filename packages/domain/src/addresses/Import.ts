import { areaSchema, boundsSchema, latLngSchema } from "@hailstep/geo";
import { z } from "zod";
import {
  addressSchema,
  contactSchema,
  idSchema,
  nameSchema,
  noteSchema,
  textSchema,
  timeSchema,
} from "../core";
import { pinStatusSchema } from "../pins/Pin";
import { colourSchema } from "../territories/Territory";

export const fileKindSchema = z.enum([
  "addresses",
  "leads",
  "doNotKnock",
  "boundaries",
]);
export type FileKind = z.infer<typeof fileKindSchema>;

/** The most rows of a file that one call carries. */
export const ROWS_IN_PART: Record<FileKind, number> = {
  addresses: 50_000,
  leads: 200,
  doNotKnock: 200,
  boundaries: 100,
};
export const MAX_IMPORT_ROWS = 2_000_000;
export const MAX_IMPORT_BOUNDARIES = 2000;
export const MAX_PINNED_HOUSES = 50_000;

const lineSchema = z.int().min(1);

export const skippedRowSchema = z.object({
  line: lineSchema,
  reason: z.enum([
    "no_address",
    "no_coordinates",
    "bad_coordinates",
    "projected",
    "swapped",
    "no_outline",
    "bad_outline",
    "extra_cells",
    "not_utf8",
    "too_long",
    "repeat",
    "known",
  ]),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;
export type SkipReason = SkippedRow["reason"];

/** A list and not an object, since a county sends millions of these. */
export const houseRowSchema = z.tuple([
  lineSchema,
  latLngSchema.shape.lat,
  latLngSchema.shape.lng,
  addressSchema,
]);
export type HouseRow = z.infer<typeof houseRowSchema>;

export const leadSchema = z.object({
  line: lineSchema,
  /** Only in Hailstep's own export. */
  pinId: z.uuid().nullable(),
  address: addressSchema.nullable(),
  place: latLngSchema.nullable(),
  status: pinStatusSchema,
  ...contactSchema.shape,
  email: textSchema(254),
  note: noteSchema,
  doNotKnock: z.boolean(),
  wasCustomer: z.boolean(),
});
export type Lead = z.infer<typeof leadSchema>;

export const boundarySchema = z.object({
  line: lineSchema,
  name: nameSchema,
  polygon: areaSchema,
  colour: colourSchema.nullable(),
});
export type Boundary = z.infer<typeof boundarySchema>;

/** One file, or one "Pin every house". */
export const importSchema = z.object({
  id: idSchema,
  kind: z.enum([...fileKindSchema.options, "houses"]),
  /** The file's or the area's. */
  name: textSchema(200),
  state: z.enum([
    "sending",
    "working",
    "done",
    "stopped",
    "takingBack",
    "takenBack",
  ]),
  jobId: z.string().nullable(),
  /** The file's size and how it is read, with which sending can be taken up again. */
  source: z.object({ size: z.int(), plan: z.string().max(400_000) }).nullable(),
  /** The rows that will be sent, skipped ones included. */
  rows: z.int().min(0).max(MAX_IMPORT_ROWS),
  bounds: boundsSchema.nullable(),
  /** How many parts have been recorded. */
  parts: z.int(),
  counts: z.object({
    added: z.int(),
    /** Pins that were there already, and had a blank filled in. */
    filled: z.int(),
    skipped: z.int(),
    unplaced: z.int(),
    /** Pins and territories that taking it back left, for the work done on them. */
    kept: z.int(),
  }),
  createdBy: idSchema,
  createdAt: timeSchema,
});
export type Import = z.infer<typeof importSchema>;
