import { FileProblem } from "./FileProblem";

const CHUNK_BYTES = 64 * 1024;
/** For a format that has to be held whole. */
const MAX_UNPACKED_BYTES = 50_000_000;

/** A stretch of a file, and the share of the file that has been read with it. */
export type Piece<Data> = { data: Data; share: number };

/** Bytes that can be read any number of times, a little at a time. */
export type Stream = { name: string; chunks(): Iterable<Piece<Uint8Array>> };

export function* chunksOf(
  size: number,
  read: (offset: number, length: number) => Uint8Array,
): Iterable<Piece<Uint8Array>> {
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, size - offset);
    yield { data: read(offset, length), share: (offset + length) / size };
  }
}

export function* textOf(stream: Stream): Iterable<Piece<string>> {
  const decoder = new TextDecoder();
  for (const { data, share } of stream.chunks()) {
    yield { data: decoder.decode(data, { stream: true }), share };
  }
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > MAX_UNPACKED_BYTES) throw new FileProblem("file_too_large");
}

/** The whole of a stream, or as much as gives `enough` bytes. */
export function bytesOf(
  stream: Stream,
  { enough = Infinity, check = checkUnpackedSize } = {},
): Uint8Array<ArrayBuffer> {
  const chunks: [offset: number, data: Uint8Array][] = [];
  let size = 0;
  for (const { data } of stream.chunks()) {
    chunks.push([size, data]);
    size += data.length;
    if (size >= enough) break;
    check(size);
  }
  const bytes = new Uint8Array(size);
  for (const [offset, data] of chunks) bytes.set(data, offset);
  return bytes.subarray(0, enough);
}

export function wholeTextOf(stream: Stream): string {
  return new TextDecoder().decode(bytesOf(stream)).trim();
}
