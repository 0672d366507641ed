import { nearestWithin } from "@hailstep/domain";
import type { AddressServices } from "@hailstep/mobile/src/lib/addresses/Services";
import { memoryFile } from "../../imports/MemoryFile";
import { SAMPLE_HOUSES } from "../../sample/Houses";

const GEOCODER_MILES = 0.25;

export const addressServices: AddressServices = {
  // A browser has no geocoder. This one knows the sample streets and, as a
  // phone's does, answers with the nearest address even where that is next door.
  suggestAddress: async (point) =>
    nearestWithin(SAMPLE_HOUSES, point, GEOCODER_MILES)?.address ?? null,
  maySuggestionsBeShared: true,

  async pickFile() {
    const input = document.createElement("input");
    input.type = "file";
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? memoryFile(file.name, new Uint8Array(await file.arrayBuffer()))
      : null;
  },
};
