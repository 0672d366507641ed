import { isClosedStage, stageSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { useDealMoves } from "../../hooks/deals";
import { useOneAtATime } from "../../hooks/useOneAtATime";
import { t } from "../../i18n";
import { Button, IconButton } from "../forms";
import { Row } from "../layout";
import { MoveSheet } from "./MoveSheet";
import { STAGE_LOOKS } from "./StageTag";

const STAGES = stageSchema.options;

type StageButtonsProps = { deal: Deal };

/** One tap for the next stage, and a sheet for any other. */
export function StageButtons({ deal }: StageButtonsProps): ReactNode {
  const [question, moves] = useDealMoves();
  const taps = useOneAtATime();
  const next =
    !isClosedStage(deal.stage) && STAGES[STAGES.indexOf(deal.stage) + 1];
  const elsewhere = {
    icon: "swap-horizontal",
    label: t("deals.move.action"),
    onPress: () => moves.ask({ deal, about: "stage" }),
  } as const;
  return (
    <Row>
      {next ? (
        <>
          <IconButton raised {...elsewhere} />
          <Button
            fill
            icon={STAGE_LOOKS[next].icon}
            label={t("deals.move.next", { stage: t(`common.stage.${next}`) })}
            disabled={taps.isResting}
            onPress={() => taps.run(() => moves.move(deal, next))}
          />
        </>
      ) : (
        <Button fill kind="secondary" {...elsewhere} />
      )}
      {question && <MoveSheet {...question} moves={moves} />}
    </Row>
  );
}
