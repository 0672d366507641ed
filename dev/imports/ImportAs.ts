import {
  guessPlan,
  likeliestSheet,
  openFile,
  sendImport,
  startImport,
  surveySheet,
} from "@hailstep/file-formats";
import type { ImportFile, Plan } from "@hailstep/file-formats";
import { randomUUID } from "node:crypto";
import type { Phone } from "../drive";

/** Does what the import screen does, and gives the import's id. Jobs are left queued. */
export async function importAs(
  { call }: Pick<Phone, "call">,
  file: ImportFile,
  corrections: Partial<Plan> = {},
): Promise<string> {
  const sheets = await openFile(file);
  const sheet = likeliestSheet(sheets);
  const plan = { ...guessPlan(file.name, sheet), ...corrections };
  const survey = await surveySheet(sheet, plan);
  const record = await startImport(call, randomUUID(), { file, plan, survey });
  await sendImport(call, record, sheets);
  return record.id;
}
