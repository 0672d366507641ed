import type { PartName } from "../../components/deals";
import { PhotoWatcher } from "../../components/photos";
import { DealScreen } from "../../screens/DealScreen";
import { EditDealScreen } from "../../screens/EditDealScreen";
import { EvidenceCaseScreen } from "../../screens/EvidenceCaseScreen";
import { EvidenceCasesScreen } from "../../screens/EvidenceCasesScreen";
import { PhotoScreen } from "../../screens/PhotoScreen";
import { PhotosScreen } from "../../screens/PhotosScreen";
import { ADMINS, MEMBERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type DealsParams = {
  Deal: { pinId: string; dealId: string };
  EditDeal: DealsParams["Deal"] & { part: PartName };
  Photos: { pinId: string };
  Photo: { pinId: string; photoId: string };
  EvidenceCases: undefined;
  /** Without a `caseId`, a new case for this pin. */
  EvidenceCase: { pinId: string; caseId?: string };
};

export const dealsScreens: ScreenList = {
  Deal: { component: DealScreen, title: "deals.deal.title", shownTo: MEMBERS },
  EditDeal: {
    component: EditDealScreen,
    title: "deals.deal.edit",
    shownTo: MEMBERS,
  },
  EvidenceCases: {
    component: EvidenceCasesScreen,
    title: "evidence.list.title",
    shownTo: ADMINS,
  },
  EvidenceCase: {
    component: EvidenceCaseScreen,
    title: "evidence.case.title",
    shownTo: ADMINS,
  },
  Photos: { component: PhotosScreen, title: "photos.title", shownTo: MEMBERS },
  Photo: {
    component: PhotoScreen,
    title: "photos.viewer.title",
    shownTo: MEMBERS,
  },
};

export const dealsWatchers: Watcher[] = [
  { component: PhotoWatcher, shownTo: MEMBERS },
];
