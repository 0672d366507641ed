import { MAX_WATCH_MILES, watchCircleSchema } from "@hailstep/domain";
import type { WatchArea } from "@hailstep/domain";
import type { ReactNode } from "react";
import {
  Button,
  ButtonRow,
  Callout,
  ChoiceField,
  GuardedSheet,
  TextField,
} from "..";
import { useSave, useZodForm } from "../../hooks";
import { t } from "../../i18n";
import { formatMiles } from "../../lib/Format";
import { confirm, toastError } from "../../stores";

const RADII = [10, 25, 50, 75, MAX_WATCH_MILES];

type WatchAreaSheetProps = { area: WatchArea; onClose(): void };

export function WatchAreaSheet({
  area,
  onClose,
}: WatchAreaSheetProps): ReactNode {
  const { id, name, lat, lng, miles } = area;
  const save = useSave();
  const form = useZodForm(
    watchCircleSchema,
    { id, name, lat, lng, miles },
    (circle) => save("saveWatchArea", circle).then(onClose),
  );
  const { isDirty } = form.formState;

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t("weather.watch.remove", { name }),
      message: t("weather.watch.removeMessage"),
      action: t("common.delete"),
      destructive: true,
    });
    if (isSure) await save("removeWatchArea", { id }).then(onClose, toastError);
  }

  return (
    <GuardedSheet title={name} hasUnsaved={isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        keypad="name"
        label={t("weather.watch.name")}
      />
      <ChoiceField
        control={form.control}
        name="miles"
        label={t("weather.watch.miles")}
        options={RADII.map((value) => ({
          value,
          label: formatMiles(value, 0),
        }))}
      />
      <Callout tone="bad" text={form.failure} />
      <ButtonRow>
        <Button
          kind="destructive"
          label={t("common.delete")}
          onPress={remove}
        />
        <Button
          label={t("common.done")}
          busy={form.isSaving}
          onPress={form.submit}
        />
      </ButtonRow>
    </GuardedSheet>
  );
}
