import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharingServices } from "../lib/sharing/Services";

export const sharingServices: SharingServices = {
  async share({ name, mimeType, ...source }) {
    // The receiving app may read a file after the sheet has closed, so each
    // one stays until the next is shared.
    const folder = new Directory(Paths.cache, "shared");
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    if ("url" in source) await File.downloadFileAsync(source.url, file);
    else file.write(source.text);
    await shareAsync(file.uri, { mimeType });
  },
};
