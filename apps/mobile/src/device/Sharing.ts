import { debounce } from "es-toolkit";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Failure } from "../lib/Failure";
import type { SharingServices } from "../lib/sharing/Services";

const LONGEST_SILENCE_MS = 30_000;

/**
 * The place for a file to share. The receiving app may read it after the sheet
 * has closed, so each one stays until the next is shared.
 */
export function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

/** A backup may take long, so only silence ends the wait. */
async function download(url: string, file: File): Promise<void> {
  const stop = new AbortController();
  const onProgress = debounce(() => stop.abort(), LONGEST_SILENCE_MS);
  onProgress();
  try {
    await File.downloadFileAsync(url, file, {
      signal: stop.signal,
      onProgress,
    });
  } catch (error) {
    throw stop.signal.aborted ? new Failure("timed_out") : error;
  } finally {
    onProgress.cancel();
  }
}

export const sharingServices: SharingServices = {
  async share({ name, mimeType, ...source }) {
    const file = fileToShare(name);
    if ("url" in source) await download(source.url, file);
    else file.write(source.text);
    await shareAsync(file.uri, { mimeType });
  },
};
