import type { Outcome } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button } from "..";
import { t } from "../../i18n";

/** These need no details. The commonest is last, nearest the right thumb. */
export const ONE_TAP: readonly Outcome[] = ["not_interested", "no_answer"];

type OutcomeButtonProps = {
  outcome: Outcome;
  fill?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export function OutcomeButton({
  outcome,
  ...button
}: OutcomeButtonProps): ReactNode {
  return (
    <Button
      {...button}
      tall
      kind={outcome === "no_answer" ? "primary" : "secondary"}
      label={t(`common.outcome.${outcome}`)}
    />
  );
}
