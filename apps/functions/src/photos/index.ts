import type { Subject } from "../core";
import { signPhotos } from "./signPhotos";
import {
  photoSweep,
  releasePhotoFiles,
  sweepPhotoFiles,
} from "./sweepPhotoFiles";
import { uploadPhoto } from "./uploadPhoto";

export { removePhotoFiles } from "./PhotoFiles";

export const photos = {
  calls: { signPhotos, uploadPhoto },
  // Each call holds up to 20 MB three times over, and one at a time its pixels.
  callOptions: {
    uploadPhoto: { memory: "2GiB", concurrency: 8, timeoutSeconds: 300 },
  },
  jobs: [photoSweep],
  schedules: [sweepPhotoFiles],
  triggers: [releasePhotoFiles],
} satisfies Subject;
