import type { Deal, LostReason, Stage } from "@hailstep/domain";
import { useMemo, useState } from "react";
import { v4 as newId } from "uuid";
import { t } from "../../i18n";
import { offerUndo, toastError } from "../../stores";
import { useSave } from "../sync";

type Place = {
  stage: Stage;
  rank?: number | null;
  lostReason?: LostReason | null;
};

/** What the move sheet is asking about a deal. */
export type MoveQuestion = { deal: Deal; about: "stage" | "reason" };

export type DealMoves = {
  ask(question: MoveQuestion | null): void;
  /** A move to Lost asks for the reason first. */
  move(deal: Deal, stage: Stage, rank?: number | null): Promise<void>;
  lose(deal: Deal, reason: LostReason | null): Promise<void>;
};

export function useDealMoves(): [MoveQuestion | null, DealMoves] {
  const save = useSave();
  const [question, ask] = useState<MoveQuestion | null>(null);

  const moves = useMemo((): DealMoves => {
    async function put(deal: Deal, place: Place): Promise<void> {
      const { stage, rank, lostReason } = place;
      const ref = { pinId: deal.pinId, dealId: deal.id };
      await save("moveDeal", { ...ref, stage, rank });
      if (!lostReason) return;
      const details = { lostReason };
      await save("editDeal", { ...ref, details, noteId: newId() });
    }

    function commit(deal: Deal, place: Place): Promise<void> {
      ask(null);
      return put(deal, place).then(() => {
        if (place.stage === deal.stage) return;
        const stage = t(`common.stage.${place.stage}`);
        offerUndo(t("deals.move.done", { stage }), () => put(deal, deal));
      }, toastError);
    }

    return {
      ask,
      move: async (deal, stage, rank) =>
        stage === "lost" && deal.stage !== "lost"
          ? ask({ deal, about: "reason" })
          : commit(deal, { stage, rank }),
      lose: (deal, lostReason) => commit(deal, { stage: "lost", lostReason }),
    };
  }, [save]);
  return [question, moves];
}
