import { MovePinScreen } from "../../screens/MovePinScreen";
import { PinScreen } from "../../screens/PinScreen";
import { MEMBERS } from "../Routes";
import type { ScreenList } from "../Routes";

export type PinsParams = {
  Pin: { pinId: string };
  MovePin: { pinId: string };
};

export const pinsScreens: ScreenList = {
  Pin: { component: PinScreen, title: "pins.title", shownTo: MEMBERS },
  MovePin: {
    component: MovePinScreen,
    title: "pins.move.title",
    shownTo: MEMBERS,
  },
};
