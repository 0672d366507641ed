import { lostReasonSchema, rankAt, stageSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import type { DealMoves, MoveQuestion } from "../../hooks/deals";
import { t } from "../../i18n";
import { dealName } from "../../lib/deals/Wording";
import { Button, ButtonRow } from "../forms";
import { ListGroup, ListRow, Sheet } from "../layout";
import { STAGE_LOOKS } from "./StageTag";

const STEPS = [
  ["up", -1],
  ["down", 1],
] as const;

type MoveSheetProps = MoveQuestion & {
  moves: DealMoves;
  /** The cards of its column, where it can be reordered too. */
  column?: Deal[];
};

function Reasons({ deal, moves }: MoveSheetProps): ReactNode {
  return (
    <>
      <ListGroup>
        {lostReasonSchema.options.map((reason) => (
          <ListRow
            acts
            key={reason}
            title={t(`deals.lost_${reason}`)}
            onPress={() => moves.lose(deal, reason)}
          />
        ))}
      </ListGroup>
      <Button
        kind="plain"
        label={t("deals.move.skip")}
        onPress={() => moves.lose(deal, null)}
      />
    </>
  );
}

function Places({ deal, moves, column = [] }: MoveSheetProps): ReactNode {
  const index = column.findIndex(({ id }) => id === deal.id);
  const others = column.filter(({ id }) => id !== deal.id);
  return (
    <>
      <ListGroup>
        {stageSchema.options
          .filter((stage) => stage !== deal.stage)
          .map((stage) => (
            <ListRow
              acts
              key={stage}
              icon={STAGE_LOOKS[stage].icon}
              title={t(`common.stage.${stage}`)}
              onPress={() => moves.move(deal, stage)}
            />
          ))}
      </ListGroup>
      {index >= 0 && others.length > 0 && (
        <ButtonRow>
          {STEPS.map(([way, step]) => (
            <Button
              key={way}
              kind="secondary"
              icon={`arrow-${way}`}
              label={t(`deals.move.${way}`)}
              disabled={!column[index + step]}
              onPress={() =>
                moves.move(deal, deal.stage, rankAt(others, index + step))
              }
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}

/** All that dragging does, without dragging. */
export function MoveSheet(props: MoveSheetProps): ReactNode {
  const isLost = props.about === "reason";
  return (
    <Sheet
      title={t(isLost ? "deals.move.why" : "deals.move.action")}
      detail={dealName(props.deal)}
      onClose={() => props.moves.ask(null)}
    >
      {isLost ? <Reasons {...props} /> : <Places {...props} />}
    </Sheet>
  );
}
