import { xor } from "es-toolkit";
import { create } from "zustand";

/** The pins chosen for the next route. The route builder reads them. */
export const useSelection = create<{ pinIds: string[] }>(() => ({
  pinIds: [],
}));

export function selectPins(pinIds: string[]): void {
  useSelection.setState({ pinIds });
}

export function togglePin(pinId: string): void {
  selectPins(xor(useSelection.getState().pinIds, [pinId]));
}
