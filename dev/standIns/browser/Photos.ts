import type { PhotoServices } from "@hailstep/mobile/src/lib/photos/Services";
import { createStore, del, get, set } from "idb-keyval";

/** Each file is held as a data address. */
const kept = createStore("hailstep-photos", "files");
const cached = new Map<string, string | undefined>();
const keptUri = (name: string): Promise<string | undefined> => get(name, kept);

async function dataUriOf(uri: string): Promise<unknown> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result);
    reader.onerror = reject;
  });
}

export const photoServices: PhotoServices = {
  photoFiles: {
    keep: async (uri, name) => set(name, await dataUriOf(uri), kept),
    read: async (name) => (await keptUri(name))?.split(",")[1] ?? null,
    cache: async (name) => void cached.set(name, await keptUri(name)),
    remove: (name) => del(name, kept),
    uriOf: async (name) => (await keptUri(name)) ?? cached.get(name) ?? null,
  },

  /** Opens the browser's print dialog, which saves the PDF. */
  async sharePdf({ name, html }) {
    document.getElementById("printed")?.remove();
    const frame = document.createElement("iframe");
    Object.assign(frame, { id: "printed", title: name, hidden: true });
    frame.srcdoc = html;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
};
