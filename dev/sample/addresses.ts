import { importAs } from "../imports/ImportAs";
import { memoryFile } from "../imports/MemoryFile";
import type { Sample } from "./Crew";
import { SAMPLE_HOUSES } from "./Houses";

/** The made-up neighbourhood, imported as a county's file would be. */
export async function seedAddresses({ admin }: Sample): Promise<void> {
  const rows = SAMPLE_HOUSES.map(({ address, lat, lng }) => [
    address,
    lat,
    lng,
  ]);
  const csv = [["Address", "Latitude", "Longitude"], ...rows].join("\n");
  await importAs(admin, memoryFile("sample-neighborhood.csv", csv));
}
