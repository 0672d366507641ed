import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharingServices } from "../lib/sharing/Services";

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

export const sharingServices: SharingServices = {
  async share({ name, mimeType, ...source }) {
    const file = fileToShare(name);
    if ("url" in source) await File.downloadFileAsync(source.url, file);
    else file.write(source.text);
    await shareAsync(file.uri, { mimeType });
  },
};
