import { photoLabelSchema, photoTagSchema } from "@hailstep/domain";
import type { ReactNode } from "react";
import { confirmLeaving, useUnsavedGuard, useZodForm } from "../../hooks";
import { usePhotoActions } from "../../hooks/photos";
import { t } from "../../i18n";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { Callout } from "../feedback";
import { Button, ButtonRow, ChoiceField, TextField } from "../forms";
import { Screen, Stack } from "../layout";
import { PhotoImage } from "./PhotoImage";

type PhotoLabelFormProps = { photo: ShownPhoto; onClose(): void };

export function PhotoLabelForm(props: PhotoLabelFormProps): ReactNode {
  const { photo, onClose } = props;
  const { label } = usePhotoActions();
  const form = useZodForm(
    photoLabelSchema,
    { tag: photo.tag, caption: photo.caption },
    (values) => label(photo, values).then(onClose),
  );
  const { isDirty } = form.formState;
  useUnsavedGuard(isDirty);

  async function cancel(): Promise<void> {
    if (!isDirty || (await confirmLeaving())) onClose();
  }

  const footer = (
    <ButtonRow>
      <Button kind="plain" label={t("common.cancel")} onPress={cancel} />
      <Button label={t("common.save")} onPress={form.submit} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <TextField
        multiline
        control={form.control}
        name="caption"
        label={t("photos.label.caption")}
      />
      <ChoiceField
        control={form.control}
        name="tag"
        label={t("photos.label.tag")}
        options={photoTagSchema.options.map((value) => ({
          value,
          label: t(`photos.tag_${value}`),
        }))}
      />
      <Callout tone="bad" text={form.failure} />
      <Stack fill style={{ minHeight: 160 }}>
        <PhotoImage photo={photo} size="full" fit="contain" />
      </Stack>
    </Screen>
  );
}
