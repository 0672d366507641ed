import type { ReactNode } from "react";
import { useInterruptedPick, usePhotoUploads } from "../../hooks/photos";

export function PhotoWatcher(): ReactNode {
  usePhotoUploads();
  useInterruptedPick();
  return null;
}
