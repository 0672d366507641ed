import type { ImportFile } from "@hailstep/file-formats";
import type { LatLng } from "@hailstep/geo";

export type AddressServices = {
  /** The phone's own guess. It is stored only once a person has accepted it. */
  suggestAddress(point: LatLng): Promise<string | null>;
  /** Null where the person picks none. */
  pickFile(): Promise<ImportFile | null>;
};
