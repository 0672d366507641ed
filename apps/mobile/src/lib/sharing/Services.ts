/** A file to hand over: its text, or an address to download it from. */
type SharedFile = { name: string; mimeType: string } & (
  { text: string } | { url: string }
);

export type SharingServices = { share(file: SharedFile): Promise<void> };

/** What a user typed, made fit to be part of a file's name. */
export function fileNamePart(typed: string): string {
  const words = typed.match(/[\p{L}\p{N}]+/gu) ?? ["hailstep"];
  return words.join("-").slice(0, 60);
}
