import { caseFormSchema } from "@hailstep/domain";
import type { Door, EvidenceCase } from "@hailstep/domain";
import { useRef, useState } from "react";
import { v4 as newId } from "uuid";
import type { z } from "zod";
import { t } from "../../i18n";
import { Failure } from "../../lib/Failure";
import { toast } from "../../stores";
import { usePinPhotos } from "../photos";
import { useRow, useSave } from "../sync";
import { useUnsavedGuard } from "../useUnsavedGuard";
import { useZodForm } from "../useZodForm";
import type { ZodForm } from "../useZodForm";
import { useCaseSignals } from "./useCaseSignals";
import { useSharePdf } from "./useSharePdf";

type Chosen = z.infer<typeof caseFormSchema>;

export type CaseForm = ZodForm<Chosen, Chosen> & {
  signals: ReturnType<typeof useCaseSignals>;
  album: ReturnType<typeof usePinPhotos>;
  pdf: ReturnType<typeof useSharePdf>;
  /** Takes a signal as its source has it now. */
  renew(signalId: string): void;
  saveAndShare(): Promise<void>;
};

export type CaseStart = {
  pinId: string;
  door: Door;
  saved: EvidenceCase | undefined;
  onSaved(caseId: string): void;
};

export function useCaseForm(start: CaseStart): CaseForm {
  const { pinId, door, saved, onSaved } = start;
  const save = useSave();
  const [renewedIds, setRenewedIds] = useState<string[]>([]);
  const signals = useCaseSignals(door, saved?.signals, renewedIds);
  const album = usePinPhotos(pinId);
  const { row: pin } = useRow("pins", pinId);
  const pdf = useSharePdf();
  const wantsPdf = useRef(false);

  async function submit(chosen: Chosen): Promise<void> {
    const { title, signalIds, photoIds } = chosen;
    if (wantsPdf.current && signalIds.length + photoIds.length === 0) {
      return toast(t("evidence.case.noneChosen"));
    }
    const entries = signals.candidates.filter(({ signal }) =>
      signalIds.includes(signal.id),
    );
    const photos = album.photos.filter(({ id }) => photoIds.includes(id));
    if (!saved || hasUnsaved) {
      const caseId = saved?.id ?? newId();
      const kept = entries.map((entry) => entry.keep());
      const unsentPhotoIds = photos
        .filter(({ uploadState }) => uploadState !== "uploaded")
        .map(({ id }) => id);
      await save("saveCase", {
        caseId,
        pinId,
        title,
        photoIds,
        unsentPhotoIds,
        signals: kept,
      });
      form.reset(chosen);
      setRenewedIds([]);
      onSaved(caseId);
    }
    if (!wantsPdf.current) return toast(t("common.saved"));

    // Only a device that has the pin's rows knows that the others were deleted.
    if (photos.length < photoIds.length && (!pin || album.isLoading)) {
      throw new Failure("case_photo_missing");
    }
    pdf.share({ title, door, entries, photos: photos.reverse() });
  }

  const form = useZodForm(
    caseFormSchema,
    {
      title: saved?.title ?? t("evidence.case.defaultName"),
      signalIds: saved?.signalIds ?? [],
      photoIds: saved?.photoIds ?? [],
    },
    submit,
  );
  const hasUnsaved = form.formState.isDirty || renewedIds.length > 0;
  useUnsavedGuard(hasUnsaved);

  return {
    ...form,
    signals,
    album,
    pdf,
    renew: (signalId) => setRenewedIds([...renewedIds, signalId]),
    async saveAndShare() {
      wantsPdf.current = true;
      await form.submit();
      wantsPdf.current = false;
    },
  };
}
