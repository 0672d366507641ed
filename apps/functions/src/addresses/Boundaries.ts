import { MAX_CORNERS, outlineFault } from "@hailstep/domain";
import type { Boundary, SkippedRow, TerritoryInput } from "@hailstep/domain";
import { simplifyArea, untangleArea } from "@hailstep/geo";
import type { Area } from "@hailstep/geo";
import { v5 as uuidFromName } from "uuid";
import { matchingAny, tableRef } from "../core";
import type { MemberContext } from "../core";
import { saveTerritories } from "../territories/saveTerritories";
import { NOTHING_DONE } from "./Parts";
import type { Outcome } from "./Parts";

/** Published outlines may have thousands of corners, and cross themselves. */
function mended(polygon: Area): Area | null {
  if (!outlineFault(polygon)) return polygon;
  const untangled = untangleArea(simplifyArea(polygon, MAX_CORNERS));
  const area = untangled && simplifyArea(untangled, MAX_CORNERS);
  return area && !outlineFault(area) ? area : null;
}

/** Makes a territory of each boundary, unless one has its name and outline. */
export async function saveBoundaries(
  context: MemberContext,
  importId: string,
  boundaries: readonly Boundary[],
): Promise<Outcome> {
  const workspaceId = context.workspace.id;
  const namesakes = await matchingAny(
    boundaries.map(({ name }) => name),
    (names) =>
      tableRef(context.db, workspaceId, "territories").where(
        "name",
        "in",
        names,
      ),
  );
  const heldIds = new Map(
    namesakes.map((held) => [held.get("name") + held.get("polygon"), held.id]),
  );

  const territories: TerritoryInput[] = [];
  const skipped: SkippedRow[] = [];
  for (const { line, name, colour, ...boundary } of boundaries) {
    // A part that is sent again saves the same territories again.
    const id = uuidFromName(String(line), importId);
    const polygon = mended(boundary.polygon);
    const key = name + JSON.stringify(polygon);
    if (!polygon || (heldIds.get(key) ?? id) !== id) {
      skipped.push({ line, reason: polygon ? "known" : "bad_outline" });
      continue;
    }
    heldIds.set(key, id);
    territories.push({ id, name, polygon, colour: colour ?? undefined });
  }
  if (territories.length > 0) {
    await saveTerritories({ workspaceId, territories }, context);
  }
  return { ...NOTHING_DONE, made: territories.map(({ id }) => id), skipped };
}
