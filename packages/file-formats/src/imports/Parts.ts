import { ROWS_IN_PART } from "@hailstep/domain";
import type { PartRows } from "@hailstep/domain";
import { countCorners } from "@hailstep/geo";
import type { Plan } from "./Plan";
import { readRows } from "./ReadRows";
import type { ReadRow } from "./ReadRows";
import { fullAddress } from "./rows/Fields";
import type { Sheet } from "./sheets/Sheet";
import type { Piece } from "./Stream";

/** An outline takes the room of one row for each so many corners. */
const CORNERS_IN_ROW = 500;

const emptyPart = (): PartRows => ({
  houses: [],
  leads: [],
  boundaries: [],
  skipped: [],
});

function add(part: PartRows, row: ReadRow): void {
  if ("reason" in row) return void part.skipped.push(row);
  if ("polygon" in row) return void part.boundaries.push(row);
  const { line, place, person } = row;
  const address = fullAddress(row.door);
  if (person)
    part.leads.push({ ...person, line, place, address: address || null });
  else if (place) part.houses.push([line, place.lat, place.lng, address]);
}

/**
 * A sheet as the parts to send, which are the same at each reading. Between
 * them come pieces without data, which only tell how far the reading has got.
 */
export function* readParts(
  sheet: Sheet,
  plan: Plan,
): Iterable<Piece<PartRows | null>> {
  let part = emptyPart();
  let size = 0;
  for (const { data, share } of readRows(sheet, plan)) {
    for (const row of data) {
      add(part, row);
      size +=
        "polygon" in row
          ? Math.ceil(countCorners(row.polygon) / CORNERS_IN_ROW)
          : 1;
      if (size < ROWS_IN_PART[plan.kind]) continue;
      yield { data: part, share };
      [part, size] = [emptyPart(), 0];
    }
    yield { data: null, share };
  }
  if (size > 0) yield { data: part, share: 1 };
}
