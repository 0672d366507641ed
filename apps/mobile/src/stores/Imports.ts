import type { ImportFile, Plan, Sheet } from "@hailstep/file-formats";
import { create } from "zustand";

export type OpenedFile = { file: ImportFile; sheets: [Sheet, ...Sheet[]] };

/** A file that is being previewed. */
export type Draft = OpenedFile & { id: string; plan: Plan };

/** An import that this phone is sending, or was until `failure`. */
export type Sending = { opened: OpenedFile; share: number; failure?: string };

type Imports = {
  draft: Draft | null;
  sendings: Record<string, Sending | undefined>;
};

export const useImports = create<Imports>(() => ({
  draft: null,
  sendings: {},
}));

export function correctPlan(corrections: Partial<Plan>): void {
  useImports.setState(({ draft }) => ({
    draft: draft && { ...draft, plan: { ...draft.plan, ...corrections } },
  }));
}

export function setSending(importId: string, sending?: Sending): void {
  useImports.setState(({ sendings }) => ({
    sendings: { ...sendings, [importId]: sending },
  }));
}
