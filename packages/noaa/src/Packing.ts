import { Readable, pipeline } from "node:stream";
import { constants, createGunzip, gunzipSync } from "node:zlib";
import { noop } from "es-toolkit";
import { CUT_OFF, FileFault } from "./Delivery";
import type { WeatherFile } from "./Delivery";

const MAX_UNPACKED_BYTES = 64e6;
const CHUNK_BYTES = 256 * 1024;

export function isGzipped({ bytes }: WeatherFile): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

/** Words an error from zlib. Any other is given back as it is. */
export function asFault(file: WeatherFile, error: unknown): unknown {
  const { code } = error as { code?: string };
  if (code === "Z_BUF_ERROR") return new FileFault(file, CUT_OFF);
  if (code === "ERR_BUFFER_TOO_LARGE") {
    return new FileFault(file, "the file unpacks to more than it should");
  }
  return code?.startsWith("Z_")
    ? new FileFault(file, "the file's compressed data is corrupt")
    : error;
}

/** Enough of a file's start to tell what it is. */
export function openingOf(file: WeatherFile): string {
  const start = file.bytes.subarray(0, 1024);
  const finishFlush = constants.Z_SYNC_FLUSH;
  const bytes = isGzipped(file) ? gunzipSync(start, { finishFlush }) : start;
  return new TextDecoder().decode(bytes).trimStart();
}

export function unpack(file: WeatherFile): Buffer {
  return isGzipped(file)
    ? gunzipSync(file.bytes, { maxOutputLength: MAX_UNPACKED_BYTES })
    : file.bytes;
}

export function textOf(file: WeatherFile): string {
  return new TextDecoder().decode(unpack(file));
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield bytes.subarray(at, at + CHUNK_BYTES);
  }
}

async function* decode(pieces: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const piece of pieces) {
    yield decoder.decode(piece, { stream: true });
  }
}

/** A file's text a piece at a time, so that it is never whole in memory. */
export function textStreamOf(file: WeatherFile): Readable {
  const packed = Readable.from(piecesOf(file.bytes));
  const unpacked = isGzipped(file)
    ? pipeline(packed, createGunzip({ chunkSize: CHUNK_BYTES }), noop)
    : packed;
  return Readable.from(decode(unpacked));
}
