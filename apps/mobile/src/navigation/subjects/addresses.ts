import { AddressWatcher } from "../../components/addresses/AddressWatcher";
import { ImportAreaScreen } from "../../screens/ImportAreaScreen";
import { ImportPreviewScreen } from "../../screens/ImportPreviewScreen";
import { ImportScreen } from "../../screens/ImportScreen";
import { ImportsScreen } from "../../screens/ImportsScreen";
import { PlaceLeadScreen } from "../../screens/PlaceLeadScreen";
import { SearchScreen } from "../../screens/SearchScreen";
import { ADMINS, MEMBERS } from "../Routes";
import type { ScreenList, Watcher } from "../Routes";

export type AddressesParams = {
  Imports: undefined;
  ImportPreview: undefined;
  ImportArea: undefined;
  Import: { importId: string };
  PlaceLead: { importId: string; part: number; line: number };
  Search: undefined;
};

export const addressesScreens: ScreenList = {
  Imports: {
    component: ImportsScreen,
    title: "addresses.imports.title",
    shownTo: ADMINS,
  },
  ImportPreview: {
    component: ImportPreviewScreen,
    title: "addresses.preview.title",
    shownTo: ADMINS,
  },
  ImportArea: {
    component: ImportAreaScreen,
    title: "addresses.area.title",
    shownTo: ADMINS,
  },
  Import: {
    component: ImportScreen,
    title: "addresses.import.title",
    shownTo: ADMINS,
  },
  PlaceLead: {
    component: PlaceLeadScreen,
    title: "addresses.place.title",
    shownTo: ADMINS,
  },
  Search: { component: SearchScreen, title: "common.search", shownTo: MEMBERS },
};

export const addressesWatchers: Watcher[] = [
  { component: AddressWatcher, shownTo: MEMBERS },
];
