import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PhotoServices } from "../lib/photos/Services";
import { fileToShare } from "./Sharing";

const FOLDER = "photos";
const keptFile = (name: string): File => new File(Paths.document, FOLDER, name);

export const photoServices: PhotoServices = {
  photoFiles: {
    async keep(uri, name) {
      new Directory(Paths.document, FOLDER).create({ idempotent: true });
      await new File(uri).move(keptFile(name));
    },
    async read(name) {
      const file = keptFile(name);
      return file.exists ? file.base64() : null;
    },
    cache: (name) => Image.writeToCacheAsync(keptFile(name).uri, name),
    async remove(name) {
      const file = keptFile(name);
      if (file.exists) file.delete();
    },
    async uriOf(name) {
      const file = keptFile(name);
      if (file.exists) return file.uri;
      const path = await Image.getCachePathAsync(name);
      return path && `file://${path}`;
    },
  },

  async sharePdf({ name, html }) {
    // Android would otherwise print at the phone's text size, past each page's end.
    const { uri } = await printToFileAsync({ html, textZoom: 100 });
    const file = fileToShare(name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf" });
  },
};
