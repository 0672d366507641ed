import type { Handler } from "../core";
import { Refusal } from "../core";
import { editTerritories } from "./EditTerritories";

/** Its pins stay, and leave its reps' phones. */
export const deleteTerritory: Handler<"deleteTerritory"> = (input, context) =>
  editTerritories(context, [
    {
      id: input.territoryId,
      next(held) {
        if (!held) throw new Refusal("not_found");
        return null;
      },
    },
  ]);
