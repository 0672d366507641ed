import type { CallInput, CallOutput, Import } from "@hailstep/domain";
import { sumBy } from "es-toolkit";
import type { ImportFile } from "./OpenFile";
import { readParts } from "./Parts";
import type { Plan } from "./Plan";
import type { Sheet } from "./sheets/Sheet";
import type { Survey } from "./Survey";

/** Calls the server in one workspace. */
export type ImportCall = <
  N extends "startImport" | "sendImportPart" | "finishImport",
>(
  name: N,
  input: Omit<CallInput<N>, "workspaceId">,
) => Promise<CallOutput<N>>;

export function startImport(
  call: ImportCall,
  importId: string,
  { file, plan, survey }: { file: ImportFile; plan: Plan; survey: Survey },
): Promise<Import> {
  return call("startImport", {
    importId,
    kind: plan.kind,
    name: file.name.slice(0, 200),
    source: { size: file.size, plan: JSON.stringify(plan) },
    rows: survey.usable + sumBy(survey.skipped, ({ count }) => count),
    bounds: survey.bounds,
  });
}

/** Sends the parts that the server lacks, so it also takes up a broken import. */
export async function sendImport(
  call: ImportCall,
  { id: importId, source, parts }: Import,
  sheets: readonly [Sheet, ...Sheet[]],
  onProgress?: (share: number) => Promise<void>,
): Promise<void> {
  if (!source) return;
  const plan = JSON.parse(source.plan) as Plan;
  let part = 0;
  for (const { data, share } of readParts(sheetOf(sheets, plan), plan)) {
    if (data && part >= parts) {
      await call("sendImportPart", { importId, part, ...data });
    }
    if (data) part++;
    await onProgress?.(share);
  }
  await call("finishImport", { importId });
}

export function sheetOf(
  sheets: readonly [Sheet, ...Sheet[]],
  plan: Pick<Plan, "sheet">,
): Sheet {
  return sheets.find(({ name }) => name === plan.sheet) ?? sheets[0];
}
