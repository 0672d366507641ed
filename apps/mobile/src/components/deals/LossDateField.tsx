import type { LatLng } from "@hailstep/geo";
import { uniqBy } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useServices } from "../../hooks";
import type { DealForm } from "../../hooks/deals";
import { useRoofHistory } from "../../hooks/weather";
import { t } from "../../i18n";
import { wordDetail } from "../../lib/deals/Wording";
import { localDay } from "../../lib/Format";
import { localDate, signalTitle } from "../../lib/weather";
import { Button, Choice, DayPicker } from "../forms";
import { Stack } from "../layout";

type LossDateFieldProps = Pick<DealForm, "control"> & { roof: LatLng };

/** One of the roof's storm days, or any other that the insurer has on file. */
export function LossDateField({
  control,
  roof,
}: LossDateFieldProps): ReactNode {
  const { now } = useServices();
  const { field } = useController({ control, name: "dateOfLoss" });
  const { storms, isLoading } = useRoofHistory(roof);
  const [isPicking, setIsPicking] = useState(false);
  const dateOfLoss = field.value;

  const days = storms.flatMap(({ evidence }) => {
    // A report knows its minute. Radar knows only a window, which may span two days.
    const best =
      evidence.find((e) => e.signal.kind === "report") ?? evidence[0];
    if (!best) return [];
    const { signal } = best;
    const value = localDay(signal.occurredAt, signal.timeZone);
    return { value, label: `${localDate(signal)} · ${signalTitle(signal)}` };
  });
  const label = wordDetail({ dateOfLoss }, "dateOfLoss");
  const chosen = dateOfLoss ? [{ value: dateOfLoss, label }] : [];
  const hasNone = days.length === 0 && !isLoading;

  function choose(day: string | null): void {
    field.onChange(day);
    setIsPicking(false);
  }

  return (
    <Stack>
      <Choice
        label={t("deals.fields.dateOfLoss")}
        hint={t(hasNone ? "deals.form.noStorms" : "deals.form.lossHint")}
        options={uniqBy([...days, ...chosen], ({ value }) => value)}
        value={dateOfLoss ?? undefined}
        onChange={(day) => choose(day === dateOfLoss ? null : day)}
      />
      <Button
        kind="secondary"
        icon="calendar"
        label={t("deals.form.otherDay")}
        onPress={() => setIsPicking(!isPicking)}
      />
      {isPicking && (
        <DayPicker
          day={dateOfLoss}
          latest={localDay(now())}
          onChange={choose}
        />
      )}
    </Stack>
  );
}
