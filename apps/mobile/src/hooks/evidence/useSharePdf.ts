import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { PrintedPhoto } from "../../lib/evidence/PhotoBlocks";
import { printedPhoto } from "../../lib/evidence/PrintedPhotos";
import { caseHtml, historyHtml } from "../../lib/evidence/Report";
import type { Report } from "../../lib/evidence/Report";
import { formatDoor } from "../../lib/Format";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { fileNamePart } from "../../lib/sharing/Services";
import { toastError } from "../../stores";
import { useMember } from "../sync";
import { useServices } from "../useServices";

/** With `photos` it is a case, and without them a one-page storm history. */
type Content = Pick<Report, "title" | "door" | "entries"> & {
  photos?: ShownPhoto[];
};

type SharePdf = {
  share(content: Content): void;
  isBusy: boolean;
  /** The share of the photos that are ready. */
  progress: number;
};

export function useSharePdf(): SharePdf {
  const { photoFiles, sharePdf, now } = useServices();
  const { workspace } = useMember();
  const [progress, setProgress] = useState(0);

  /** One at a time, since each is a whole bitmap while it is being shrunk. */
  async function prepare(photos: ShownPhoto[]): Promise<PrintedPhoto[]> {
    const ready: PrintedPhoto[] = [];
    for (const photo of photos) {
      setProgress(ready.length / photos.length);
      ready.push(await printedPhoto(photo, photoFiles));
    }
    setProgress(1);
    return ready;
  }

  const { mutate: share, isPending: isBusy } = useMutation({
    async mutationFn({ photos, ...content }: Content) {
      const report = { ...content, workspace, preparedAt: now() };
      const html = photos
        ? caseHtml(report, await prepare(photos))
        : historyHtml(report);
      const name = fileNamePart(`${formatDoor(report.door)} ${report.title}`);
      await sharePdf({ name: `${name}.pdf`, html });
    },
    onError: toastError,
  });
  return { share, isBusy, progress };
}
