import { FileProblem } from "./FileProblem";

const CHUNK_BYTES = 64 * 1024;
/** For a format that has to be held whole. */
const MAX_UNPACKED_BYTES = 50_000_000;

/** A stretch of a file, and the share of the file that has been read with it. */
export type Piece<Data> = { data: Data; share: number };

/** Bytes that can be read any number of times, a little at a time. */
export type Stream = {
  name: string;
  /** Where it is known without unpacking. */
  size?: number;
  chunks(): Iterable<Piece<Uint8Array>>;
};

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
  yield { data: decoder.decode(), share: 1 };
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > MAX_UNPACKED_BYTES) throw new FileProblem("file_too_large");
}

/** The first bytes of a stream, or all of a shorter one. */
export function headOf(stream: Stream, most: number): Uint8Array {
  const bytes = new Uint8Array(most);
  let size = 0;
  for (const { data } of stream.chunks()) {
    bytes.set(data.subarray(0, most - size), size);
    size += data.length;
    if (size >= most) break;
  }
  return bytes.subarray(0, size);
}

/** The whole of a stream. Its size is checked before any of it is held. */
export function bytesOf(stream: Stream, check = checkUnpackedSize): Uint8Array {
  let size = stream.size ?? 0;
  check(size);
  if (stream.size === undefined) {
    for (const { data } of stream.chunks()) check((size += data.length));
  }
  return headOf(stream, size);
}

export function wholeTextOf(stream: Stream): string {
  return new TextDecoder().decode(bytesOf(stream)).trim();
}
