import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import { t } from "../../i18n";
import { formatMeeting, localDay } from "../../lib/Format";
import { Row, Stack } from "../layout/Stack";
import { Button } from "./Button";
import { Chip } from "./Chip";
import type { Option } from "./Choices";
import { DayPicker } from "./DayPicker";
import { Field } from "./Field";
import type { BoundProps } from "./Field";
import { IconButton } from "./IconButton";
import { TimePicker, atMinute } from "./TimePicker";

const DEFAULT_MINUTE = 10 * 60;

type DateTimeFieldProps<Values extends FieldValues, Parsed> = BoundProps<
  Values,
  Parsed
> & {
  /** Times that take one tap, such as "Tomorrow". */
  quick?: readonly Option<string>[];
  earliest?: Date;
  clearable?: boolean;
};

/** A day from the calendar and a time on it, held as an ISO time or null. */
export function DateTimeField<Values extends FieldValues, Parsed>(
  props: DateTimeFieldProps<Values, Parsed>,
): ReactNode {
  const { control, name, label, hint, quick, earliest, clearable } = props;
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const time = field.value ? new Date(field.value) : null;

  function choose(value: string | null): void {
    field.onChange(value);
    setIsPicking(false);
  }

  function chooseDay(day: string): void {
    const minute = time && time.getHours() * 60 + time.getMinutes();
    choose(atMinute(parseISO(day), minute ?? DEFAULT_MINUTE).toISOString());
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Stack role="group" aria-label={label}>
        {quick && (
          <Row wrap>
            {quick.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                selected={option.value === field.value}
                onPress={() => choose(option.value)}
              />
            ))}
          </Row>
        )}
        <Row>
          <Button
            fill
            kind="secondary"
            icon="calendar"
            label={time ? formatMeeting(time) : t("common.date.none")}
            onPress={() => setIsPicking(!isPicking)}
          />
          {clearable && time && (
            <IconButton
              icon="close"
              label={t("common.clear")}
              onPress={() => choose(null)}
            />
          )}
        </Row>
        {isPicking && (
          <DayPicker
            day={time && localDay(time)}
            earliest={earliest && localDay(earliest)}
            onChange={chooseDay}
          />
        )}
        {time && (
          <TimePicker time={time} onChange={(at) => choose(at.toISOString())} />
        )}
      </Stack>
    </Field>
  );
}
