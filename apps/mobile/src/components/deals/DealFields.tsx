import { lostReasonSchema, roofTypeSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useMember } from "../../hooks";
import type { DealForm } from "../../hooks/deals";
import { t } from "../../i18n";
import type { DetailName } from "../../lib/deals/Wording";
import { ChoiceField, DateTimeField, TextField } from "../forms";
import { ClashNotice } from "../visits/ClashNotice";
import { LossDateField } from "./LossDateField";

type FieldsProps = Pick<DealForm, "control"> & { deal: Deal };
type Bound = Pick<DealForm, "control"> & { name: DetailName; label: string };

function binder({ control }: FieldsProps): (name: DetailName) => Bound {
  return (name) => ({ control, name, label: t(`deals.fields.${name}`) });
}

function ContactFields(props: FieldsProps): ReactNode {
  const bind = binder(props);
  return (
    <>
      <TextField {...bind("contactName")} keypad="name" />
      <TextField {...bind("contactPhone")} keypad="phone" />
      <TextField {...bind("contactEmail")} keypad="email" />
    </>
  );
}

function JobFields(props: FieldsProps): ReactNode {
  const { deal, control } = props;
  const bind = binder(props);
  const isOwn = useMember().userId === deal.assigneeId;
  const at = useWatch({ control, name: "appointmentAt" });
  return (
    <>
      <TextField
        {...bind("value")}
        keyboardType="numbers-and-punctuation"
        hint={t("deals.form.valueHint")}
      />
      <DateTimeField {...bind("appointmentAt")} clearable />
      {isOwn && at && <ClashNotice pinId={deal.pinId} at={at} />}
      <ChoiceField
        {...bind("roofType")}
        options={roofTypeSchema.options.map((value) => ({
          value,
          label: t(`deals.roof_${value}`),
        }))}
      />
      <TextField
        {...bind("roofAge")}
        keypad="digits"
        hint={t("deals.form.ageHint")}
      />
      {deal.stage === "lost" && (
        <ChoiceField
          {...bind("lostReason")}
          options={lostReasonSchema.options.map((value) => ({
            value,
            label: t(`deals.lost_${value}`),
          }))}
        />
      )}
    </>
  );
}

function ClaimFields(props: FieldsProps): ReactNode {
  const bind = binder(props);
  return (
    <>
      <TextField {...bind("insurer")} keypad="name" />
      <TextField
        {...bind("claimNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <LossDateField control={props.control} roof={props.deal.door} />
      <DateTimeField {...bind("adjusterAt")} clearable />
    </>
  );
}

export const DEAL_FIELDS = {
  contact: ContactFields,
  job: JobFields,
  claim: ClaimFields,
};
