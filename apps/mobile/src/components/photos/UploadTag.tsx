import type { ReactNode } from "react";
import { t } from "../../i18n";
import type { ShownPhoto } from "../../lib/photos/ShownPhoto";
import { Tag } from "../feedback";

const LOOKS = {
  queued: { tone: "caution", icon: "cloud-upload-outline" },
  uploaded: { tone: "good", icon: "cloud-check-outline" },
  failed: { tone: "bad", icon: "alert-circle-outline" },
} as const;

type UploadTagProps = { photo: ShownPhoto };

export function UploadTag({ photo }: UploadTagProps): ReactNode {
  const state = photo.uploadState;
  return <Tag {...LOOKS[state]} label={t(`photos.states.${state}`)} />;
}
