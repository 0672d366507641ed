import { Gunzip, Unzip, UnzipInflate, unzipSync } from "fflate";
import { FileProblem, parsing } from "./FileProblem";
import { bytesOf, checkUnpackedSize, chunksOf } from "./Stream";
import type { Piece, Stream } from "./Stream";

/** A zip is held as it is packed, while what it holds is streamed. */
const MAX_ZIP_BYTES = 200_000_000;

export type Zip = {
  /** The files in it, the largest first. */
  names: string[];
  stream(name: string): Stream;
  /** Files that have to be held whole, and together. */
  unpack(isWanted: (name: string) => boolean): Record<string, Uint8Array>;
};

type Unpacker = { push(chunk: Uint8Array, isLast: boolean): void };

function* unpacked(
  format: string,
  packed: Iterable<Piece<Uint8Array>>,
  start: (take: (data: Uint8Array) => void) => Unpacker,
): Iterable<Piece<Uint8Array>> {
  const ready: Uint8Array[] = [];
  const unpacker = start((data) => ready.push(data));
  for (const { data, share } of packed) {
    parsing(format, () => unpacker.push(data, false));
    yield* ready.splice(0).map((data) => ({ data, share }));
  }
  parsing(format, () => unpacker.push(new Uint8Array(), true));
  yield* ready.map((data) => ({ data, share: 1 }));
}

export function gunzipped({ name, chunks }: Stream): Stream {
  return {
    name: name.replace(/\.gz$/i, ""),
    chunks: () => unpacked("gzip", chunks(), (take) => new Gunzip(take)),
  };
}

function entryUnpacker(name: string, take: (data: Uint8Array) => void): Unzip {
  const unzip = new Unzip((entry) => {
    if (entry.name !== name) return;
    entry.ondata = (error, data) => {
      if (error) throw error;
      take(data);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  return unzip;
}

export function openZip(stream: Stream): Zip {
  const bytes = bytesOf(stream, (size) => {
    if (size > MAX_ZIP_BYTES) throw new FileProblem("file_zip_too_large");
  });
  const sizes = new Map<string, number>();
  const sizeOf = (name: string): number => sizes.get(name) ?? 0;
  const unzip: Zip["unpack"] = (isWanted) =>
    parsing("ZIP", () =>
      unzipSync(bytes, {
        filter({ name, originalSize }) {
          sizes.set(name, originalSize);
          return isWanted(name);
        },
      }),
    );
  unzip(() => false);
  const names = [...sizes.keys()]
    .filter((name) => !/(^|\/)(__MACOSX|\._)|\/$/.test(name))
    .sort((a, b) => sizeOf(b) - sizeOf(a));

  return {
    names,
    stream: (name) => ({
      name,
      size: sizeOf(name),
      *chunks() {
        const packed = chunksOf(bytes.length, (at, length) =>
          bytes.subarray(at, at + length),
        );
        let size = 0;
        for (const { data } of unpacked("ZIP", packed, (take) =>
          entryUnpacker(name, take),
        )) {
          size += data.length;
          yield { data, share: size / sizeOf(name) };
          if (size >= sizeOf(name)) return;
        }
      },
    }),
    unpack(isWanted) {
      const wanted = names.filter(isWanted);
      checkUnpackedSize(wanted.reduce((sum, name) => sum + sizeOf(name), 0));
      return unzip((name) => wanted.includes(name));
    },
  };
}
