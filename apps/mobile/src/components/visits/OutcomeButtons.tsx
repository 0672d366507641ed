import type { Outcome } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, Row } from "..";
import { t } from "../../i18n";

/** These need no details. The commonest is last, nearest the right thumb. */
export const ONE_TAP: readonly Outcome[] = ["not_interested", "no_answer"];

type OutcomeButtonsProps = {
  outcomes: readonly Outcome[];
  disabled?: boolean;
  /** Another button, ahead of these in the row. */
  children?: ReactNode;
  onPress(outcome: Outcome): void;
};

export function OutcomeButtons(props: OutcomeButtonsProps): ReactNode {
  return (
    <Row style={{ minHeight: 60 }}>
      {props.children}
      {props.outcomes.map((outcome) => (
        <Button
          key={outcome}
          fill
          kind={outcome === "no_answer" ? "primary" : "secondary"}
          label={t(`common.outcome.${outcome}`)}
          disabled={props.disabled}
          onPress={() => props.onPress(outcome)}
        />
      ))}
    </Row>
  );
}
