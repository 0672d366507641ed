import type { KnockedDoor, Outcome } from "@hailstep/domain";

import type { ReactNode } from "react";
import { Button, ButtonRow, Callout, GuardedSheet } from "..";
import { confirmLeaving, useRow } from "../../hooks";
import { usePinActions } from "../../hooks/pins";
import { useOutcomeForm } from "../../hooks/visits";
import { t } from "../../i18n";
import { shortDoor } from "../../lib/Format";
import { hasTypedText } from "../../lib/visits/Draft";
import type { Draft } from "../../lib/visits/Draft";
import { ONE_TAP, OutcomeButton } from "./OutcomeButton";
import { OutcomeFields } from "./OutcomeFields";

const OUTCOMES: Outcome[] = [
  "appointment",
  "come_back",
  "interested",
  ...ONE_TAP,
];

type OutcomeSheetProps = Partial<Pick<Draft, "visitId" | "values">> & {
  /** Where no pin has this id, saving makes one at the door. */
  pinId: string;
  door: KnockedDoor;
  initialOutcome?: Outcome;
  /** In place of the door's address. */
  title?: string;
  /** Shown above the fields. `leave` asks before typed text is lost. */
  children?(leave: (then: () => void) => Promise<void>): ReactNode;
  /** Whether something has been typed into `children`. */
  hasUnsaved?: boolean;
  onSaved?(): void;
  onClose(): void;
};

export function OutcomeSheet(props: OutcomeSheetProps): ReactNode {
  const { pinId, door, visitId, title = shortDoor(door), onClose } = props;
  const values = props.values ?? { outcome: props.initialOutcome };
  const form = useOutcomeForm({ pinId, door, visitId, values }, () => {
    props.onSaved?.();
    onClose();
  });
  const { markDoNotKnock } = usePinActions();
  const isForbidden = useRow("pins", pinId).row?.doNotKnock;
  const { outcome, note } = form.values;
  const detailed = outcome && !ONE_TAP.includes(outcome) ? outcome : null;
  const hasUnsaved = props.hasUnsaved || hasTypedText(form.values);

  function choose(chosen: Outcome): void {
    if (form.isSaving) return;
    form.setValue("outcome", chosen);
    if (ONE_TAP.includes(chosen)) void form.submit();
  }

  function chooseAgain(): void {
    form.setValue("outcome", "no_answer");
    form.clearErrors();
  }

  function close(): void {
    form.discard();
    onClose();
  }

  async function leave(then: () => void): Promise<void> {
    if (hasUnsaved && !(await confirmLeaving())) return;
    close();
    then();
  }

  async function forbid(): Promise<void> {
    if (!(await form.trigger("note"))) return;
    if (await markDoNotKnock(pinId, door, note)) close();
  }

  return (
    <GuardedSheet
      title={detailed ? t(`common.outcome.${detailed}`) : title}
      detail={detailed ? title : undefined}
      hasUnsaved={hasUnsaved}
      onClose={close}
    >
      {isForbidden && <Callout tone="caution" text={t("pins.doNotKnock")} />}
      {props.children?.(leave)}
      <OutcomeFields form={form} pinId={pinId} isDetailed={detailed !== null} />
      <Callout tone="bad" text={form.failure} />
      {detailed ? (
        <ButtonRow>
          <Button
            kind="plain"
            label={t("visits.chooseAgain")}
            onPress={chooseAgain}
          />
          <Button
            label={t("common.save")}
            busy={form.isSaving}
            onPress={form.submit}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          {!isForbidden && (
            <Button
              tall
              kind="destructive"
              label={t("pins.doNotKnock")}
              onPress={forbid}
            />
          )}
          {OUTCOMES.map((one) => (
            <OutcomeButton
              key={one}
              outcome={one}
              onPress={() => choose(one)}
            />
          ))}
        </ButtonRow>
      )}
    </GuardedSheet>
  );
}
