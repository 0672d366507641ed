import type { ImportFile } from "@hailstep/file-formats";
import type { LatLng } from "@hailstep/geo";

export type AddressServices = {
  /** The phone's own guess. It is stored only once a person has accepted it. */
  suggestAddress(point: LatLng): Promise<string | null>;
  /** False where the geocoder's terms keep its answers to the one who asked. */
  maySuggestionsBeShared: boolean;
  /** Null where the person picks none. */
  pickFile(): Promise<ImportFile | null>;
};
