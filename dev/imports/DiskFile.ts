import type { ImportFile } from "@hailstep/file-formats";
import { fstatSync, openSync, readSync } from "node:fs";
import path from "node:path";

/** A file on this computer, as a phone's picker would hand it over. */
export function diskFile(file: string): ImportFile {
  const handle = openSync(file, "r");
  return {
    name: path.basename(file),
    size: fstatSync(handle).size,
    read(offset, length) {
      const bytes = new Uint8Array(length);
      readSync(handle, bytes, 0, length, offset);
      return bytes;
    },
  };
}
