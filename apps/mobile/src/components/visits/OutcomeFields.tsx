import type { ReactNode } from "react";
import { DateTimeField, Stack, TextField } from "..";
import { useNow } from "../../hooks";
import { useTextSize } from "../../hooks/useTextSize";
import type { OutcomeForm } from "../../hooks/visits";
import { t } from "../../i18n";
import { quickDateOptions } from "../../lib/followUps/Wording";
import { hasContact } from "../../lib/visits/Draft";
import { ClashNotice } from "./ClashNotice";

type OutcomeFieldsProps = {
  form: OutcomeForm;
  pinId: string;
  isDetailed: boolean;
};

export function OutcomeFields(props: OutcomeFieldsProps): ReactNode {
  const { control, values } = props.form;
  const { isDetailed } = props;
  const now = useNow();
  const { isCramped } = useTextSize();
  const date =
    values.outcome === "appointment" ? "appointmentAt" : "followUpAt";
  return (
    <>
      {(isDetailed || values[date]) && (
        <DateTimeField
          key={date}
          clearable
          control={control}
          name={date}
          label={t(`visits.fields.${date}`)}
          quick={isDetailed ? quickDateOptions(now) : undefined}
          earliest={now}
        />
      )}
      {date === "appointmentAt" && values.appointmentAt && (
        <ClashNotice pinId={props.pinId} at={values.appointmentAt} />
      )}
      {(isDetailed || hasContact(values)) && (
        <Stack style={!isCramped && { flexDirection: "row" }}>
          {(["name", "phone"] as const).map((part) => (
            <Stack key={part} fill={!isCramped}>
              <TextField
                control={control}
                name={`contact.${part}`}
                keypad={part}
                autoComplete="off"
                label={t(`visits.fields.${part}`)}
              />
            </Stack>
          ))}
        </Stack>
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label={t("visits.fields.note")}
        style={{ minHeight: 52, maxHeight: 160 }}
      />
    </>
  );
}
