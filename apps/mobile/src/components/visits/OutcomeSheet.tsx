import type { KnockedDoor, Outcome } from "@hailstep/domain";

import type { ReactNode } from "react";
import { Button, Callout, GuardedSheet, Row } from "..";
import { useRow } from "../../hooks";
import { usePinActions } from "../../hooks/pins";
import { useOutcomeForm } from "../../hooks/visits";
import { t } from "../../i18n";
import { shortDoor } from "../../lib/Format";
import { hasTypedText, placeOf } from "../../lib/visits/Draft";
import type { Draft } from "../../lib/visits/Draft";
import { ONE_TAP, OutcomeButtons } from "./OutcomeButtons";
import { OutcomeFields } from "./OutcomeFields";

type OutcomeSheetProps = Partial<Pick<Draft, "visitId" | "values">> & {
  /** Where no pin has this id, saving makes one at the door. */
  pinId: string;
  door: KnockedDoor;
  initialOutcome?: Outcome;
  /** In place of the door's address. */
  title?: string;
  /** Shown above the fields. */
  children?: ReactNode;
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

  async function forbid(): Promise<void> {
    if (!(await form.trigger("note"))) return;
    if (await markDoNotKnock(pinId, placeOf(door), note)) close();
  }

  return (
    <GuardedSheet
      title={detailed ? `${t(`common.outcome.${detailed}`)}\n${title}` : title}
      hasUnsaved={props.hasUnsaved || hasTypedText(form.values)}
      onClose={close}
    >
      {isForbidden && <Callout tone="caution" text={t("pins.doNotKnock")} />}
      {props.children}
      <OutcomeFields form={form} pinId={pinId} isDetailed={detailed !== null} />
      <Callout tone="bad" text={form.failure} />
      {detailed ? (
        <Row>
          <Button
            kind="plain"
            label={t("visits.chooseAgain")}
            onPress={chooseAgain}
          />
          <Button
            fill
            label={t("common.save")}
            busy={form.isSaving}
            onPress={form.submit}
          />
        </Row>
      ) : (
        <>
          <OutcomeButtons outcomes={["appointment"]} onPress={choose}>
            {!isForbidden && (
              <Button
                fill
                kind="destructive"
                label={t("pins.doNotKnock")}
                onPress={forbid}
              />
            )}
          </OutcomeButtons>
          <OutcomeButtons
            outcomes={["come_back", "interested"]}
            onPress={choose}
          />
          <OutcomeButtons outcomes={ONE_TAP} onPress={choose} />
        </>
      )}
    </GuardedSheet>
  );
}
