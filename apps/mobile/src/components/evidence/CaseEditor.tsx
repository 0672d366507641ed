import { MAX_CASE_PHOTOS } from "@hailstep/domain";
import { intersection, xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { Space } from "../../constants";
import { useCaseForm } from "../../hooks/evidence";
import type { CaseForm, CaseStart } from "../../hooks/evidence";
import { t, tCode } from "../../i18n";
import { formatDoor } from "../../lib/Format";
import { Callout, Disclaimer, ProgressBar } from "../feedback";
import { Button, ButtonRow, TextField } from "../forms";
import { Screen, Section, Stack, Text } from "../layout";
import { PhotoGrid, PhotoTrouble } from "../photos";
import { CaseSignals } from "./CaseSignals";

type ActionsProps = { form: CaseForm };

function Actions({ form }: ActionsProps): ReactNode {
  const { title, signalIds, photoIds } = form.formState.errors;
  const fault = title ? "case_title_invalid" : (signalIds ?? photoIds)?.message;
  const { isBusy, progress } = form.pdf;
  return (
    <>
      <Callout tone="bad" text={fault ? tCode(fault) : form.failure} />
      {isBusy && (
        <ProgressBar label={t("evidence.case.preparing")} share={progress} />
      )}
      <ButtonRow>
        <Button
          kind="secondary"
          label={t("common.save")}
          onPress={form.submit}
        />
        <Button
          icon="file-pdf-box"
          label={t("evidence.case.share")}
          busy={isBusy || form.isSaving}
          onPress={form.saveAndShare}
        />
      </ButtonRow>
    </>
  );
}

export function CaseEditor(start: CaseStart): ReactNode {
  const form = useCaseForm(start);
  const { control, album } = form;
  const { field } = useController({ control, name: "photoIds" });
  const allIds = album.photos.map(({ id }) => id);
  const count = intersection(field.value, allIds).length;

  const header = (
    <Stack gap="l" style={{ padding: Space.l }}>
      <Text variant="title">{formatDoor(start.door)}</Text>
      <TextField
        control={control}
        name="title"
        label={t("evidence.case.name")}
      />
      <CaseSignals form={form} />
      <Section
        title={t("photos.title")}
        aside={
          <Text colour="muted">{t("evidence.case.chosen", { count })}</Text>
        }
      >
        <PhotoTrouble {...album} />
        {allIds.length === 0 && (
          <Text colour="muted">{t("evidence.case.noPhotos")}</Text>
        )}
        {count < allIds.length && allIds.length <= MAX_CASE_PHOTOS && (
          <Button
            kind="secondary"
            label={t("evidence.case.all")}
            onPress={() => field.onChange(allIds)}
          />
        )}
      </Section>
    </Stack>
  );

  return (
    <Screen scrolls={false} footer={<Actions form={form} />}>
      <PhotoGrid
        photos={album.photos}
        header={header}
        footer={
          <Stack style={{ padding: Space.l }}>
            <Disclaimer />
          </Stack>
        }
        chosenIds={field.value}
        onPress={(id) => field.onChange(xor(field.value, [id]))}
      />
    </Screen>
  );
}
