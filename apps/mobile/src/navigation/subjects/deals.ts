import { PhotoWatcher } from "../../components/photos";
import { PhotoScreen } from "../../screens/PhotoScreen";
import { PhotosScreen } from "../../screens/PhotosScreen";
import { MEMBERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type DealsParams = {
  Deal: { pinId: string; dealId: string };
  EditDeal: DealsParams["Deal"] & { part: "contact" | "job" | "claim" };
  Photos: { pinId: string };
  Photo: { pinId: string; photoId: string };
  EvidenceCases: undefined;
  /** Without a `caseId`, a new case for this pin. */
  EvidenceCase: { pinId: string; caseId?: string };
};

export const dealsScreens: ScreenList = {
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
