import { addressSchema } from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import type { ReactNode } from "react";
import { z } from "zod";
import { useSave, useZodForm } from "../../hooks";
import { t } from "../../i18n";
import { toast } from "../../stores";
import { Callout } from "../feedback";
import { Button, TextField } from "../forms";
import { GuardedSheet } from "..";

const schema = z.object({ address: addressSchema });

type AddressSheetProps = { title: string; pin: Pin; onClose(): void };

export function AddressSheet({ pin, ...sheet }: AddressSheetProps): ReactNode {
  const save = useSave();
  const held = { address: pin.address ?? "" };
  const form = useZodForm(schema, held, async ({ address }) => {
    await save("setAddress", { pinId: pin.id, address });
    toast(t("common.saved"));
    sheet.onClose();
  });

  return (
    <GuardedSheet {...sheet} hasUnsaved={form.formState.isDirty}>
      <TextField
        control={form.control}
        name="address"
        label={t("pins.address.label")}
        keypad="name"
        onSubmitEditing={form.submit}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        label={t("common.save")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </GuardedSheet>
  );
}
