import {
  MAX_CORNERS_AT_ONCE,
  outlineFault,
  outlineFields,
  territoryColour,
} from "@hailstep/domain";
import { countCorners } from "@hailstep/geo";
import { sumBy } from "es-toolkit";
import { Refusal } from "../core";
import type { Handler } from "../core";
import { announce } from "../inbox";
import { editTerritories } from "./EditTerritories";

/** Makes or alters several territories: all of them, or none. */
export const saveTerritories: Handler<"saveTerritories"> = async (
  { workspaceId, territories },
  context,
) => {
  const corners = sumBy(territories, ({ polygon }) =>
    polygon ? countCorners(polygon) : 0,
  );
  if (corners > MAX_CORNERS_AT_ONCE) throw new Refusal("outlines_too_large");
  for (const { name = "", polygon } of territories) {
    const fault = polygon && outlineFault(polygon);
    if (fault) throw new Refusal(fault, { name });
  }

  const { jobId, edits } = await editTerritories(
    context,
    territories.map(({ id, polygon, colour, repIds, ...given }, index) => ({
      id,
      next(held) {
        const outline = polygon ? outlineFields(polygon) : held;
        const name = given.name ?? held?.name;
        if (!outline || !name) throw new Refusal("not_found");
        return {
          ...outline,
          id,
          workspaceId,
          name,
          colour: colour ?? held?.colour ?? territoryColour(index),
          repIds: repIds ?? held?.repIds ?? [],
        };
      },
    })),
  );
  await announce(context, edits);
  return { jobId };
};
