import type { SharingServices } from "@hailstep/mobile/src/lib/sharing/Services";

function download(name: string, content: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
}

export const sharingServices: SharingServices = {
  async share({ name, mimeType: type, ...source }) {
    if ("text" in source) {
      return download(name, new Blob([source.text], { type }));
    }
    const response = await fetch(source.url);
    if (!response.ok) throw new Error(`The download gave ${response.status}`);
    download(name, await response.blob());
  },
};
