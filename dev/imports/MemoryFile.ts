import type { ImportFile } from "@hailstep/file-formats";

export function memoryFile(
  name: string,
  content: string | Uint8Array,
): ImportFile {
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
  };
}
