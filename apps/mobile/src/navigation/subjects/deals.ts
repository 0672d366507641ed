import type { ScreenList, Watcher } from "../Routes";

export type DealsParams = {
  Deal: { pinId: string; dealId: string };
  Photos: { pinId: string };
  EvidenceCases: undefined;
  /** Without a `caseId`, a new case for this pin. */
  EvidenceCase: { pinId: string; caseId?: string };
};

export const dealsScreens: ScreenList = {};

export const dealsWatchers: Watcher[] = [];
