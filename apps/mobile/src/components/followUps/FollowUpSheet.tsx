import { followUpFormSchema } from "@hailstep/domain";
import type { Errand } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { v4 as newId } from "uuid";
import { Button, Callout, DateTimeField, GuardedSheet, TextField } from "..";
import { useMember, useNow, useSave, useZodForm } from "../../hooks";
import { t } from "../../i18n";
import { shortDoor } from "../../lib/Format";
import { quickDateOptions } from "../../lib/followUps/Wording";
import { toast } from "../../stores";
import { PersonChoice } from "../team";

type FollowUpSheetProps = {
  pinId: string;
  /** The one to reschedule. Without it, a new one is added. */
  followUp?: Errand;
  onClose(): void;
};

export function FollowUpSheet(props: FollowUpSheetProps): ReactNode {
  const { pinId, followUp, onClose } = props;
  const { userId, isAdmin } = useMember();
  const now = useNow();
  const save = useSave();
  const [followUpId] = useState(() => followUp?.id ?? newId());
  const { at: dueAt = null, note = "", assigneeId = userId } = followUp ?? {};
  const change = followUp ? "rescheduleFollowUp" : "addFollowUp";
  const form = useZodForm(
    followUpFormSchema,
    { dueAt, note, assigneeId },
    async (values) => {
      await save(change, { ...values, followUpId, pinId });
      toast(t(`changes.${change}`));
      onClose();
    },
  );

  return (
    <GuardedSheet
      title={followUp ? shortDoor(followUp.door) : t("followUps.add")}
      hasUnsaved={form.watch("note") !== note}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="dueAt"
        label={t("visits.fields.followUpAt")}
        quick={quickDateOptions(now)}
        earliest={now}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t("visits.fields.note")}
      />
      {isAdmin && (
        <PersonChoice
          label={t("routes.assignTo")}
          value={form.watch("assigneeId")}
          onChange={(id) => form.setValue("assigneeId", id)}
        />
      )}
      <Callout tone="bad" text={form.failure} />
      <Button
        label={t("common.save")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </GuardedSheet>
  );
}
