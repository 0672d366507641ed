import { areaSchema, latLngSchema } from "@hailstep/geo";
import { z } from "zod";
import { inWorkspace, nothing } from "../core";
import {
  ROWS_IN_PART,
  boundarySchema,
  fileKindSchema,
  houseRowSchema,
  importSchema,
  leadSchema,
  skippedRowSchema,
} from "./Import";

const ofImport = inWorkspace.extend({ importId: z.uuid() });
const part = z.int().min(0);

const partRowsSchema = z.object({
  houses: z.array(houseRowSchema).max(ROWS_IN_PART.addresses),
  leads: z.array(leadSchema).max(ROWS_IN_PART.leads),
  boundaries: z.array(boundarySchema).max(ROWS_IN_PART.boundaries),
  skipped: z.array(skippedRowSchema).max(ROWS_IN_PART.addresses),
});
export type PartRows = z.infer<typeof partRowsSchema>;

export const addressCalls = {
  /** A repeat answers with the import as it stands. */
  startImport: {
    access: "admin",
    input: ofImport.extend({
      kind: fileKindSchema,
      ...importSchema.pick({
        name: true,
        source: true,
        rows: true,
        bounds: true,
      }).shape,
    }),
    output: importSchema,
  },
  /** Parts come in order. One that has come before does nothing. */
  sendImportPart: {
    access: "admin",
    input: ofImport.extend({ part, ...partRowsSchema.shape }),
    output: nothing,
  },
  finishImport: { access: "admin", input: ofImport, output: nothing },
  listImports: {
    access: "admin",
    input: inWorkspace,
    output: z.object({ imports: z.array(importSchema) }),
  },
  readImport: { access: "admin", input: ofImport, output: importSchema },
  readImportReport: {
    access: "admin",
    input: ofImport.extend({ fromPart: part }),
    output: z.object({
      skipped: z.array(skippedRowSchema),
      unplaced: z.array(leadSchema.extend({ part })),
      nextPart: part.nullable(),
    }),
  },
  placeLead: {
    access: "admin",
    input: ofImport.extend({ part, line: z.int(), place: latLngSchema }),
    output: nothing,
  },
  takeImportBack: { access: "admin", input: ofImport, output: nothing },
  searchDoors: {
    access: "member",
    input: inWorkspace.extend({ text: z.string().trim().min(1).max(100) }),
    /** The blocks of the address book, and the cells of pins, to fetch and search. */
    output: z.object({
      blocks: z.array(z.string()),
      cells: z.array(z.string()),
    }),
  },
  countHouses: {
    access: "admin",
    input: inWorkspace.extend({ area: areaSchema }),
    output: z.object({ houses: z.int(), unpinned: z.int() }),
  },
  pinHouses: {
    access: "admin",
    input: ofImport.extend({ area: areaSchema, name: importSchema.shape.name }),
    output: importSchema,
  },
} as const;
