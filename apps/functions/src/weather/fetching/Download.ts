import { FileFault } from "@hailstep/noaa";
import type { WeatherSettings } from "../Settings";

/** A year of Storm Events, the largest file, is about 16 MB. */
const MAX_BYTES = 64e6;

/** What a later request sends, so as to get the file only if it has changed. */
export type Validators = { etag: string | null; modified: string | null };

type Download =
  { bytes: Buffer; validators: Validators } | "unchanged" | "missing";

/** The host is down, slow or asking for a pause: it is asked no more for now. */
export class HostTrouble extends Error {
  constructor(
    cause: string,
    readonly retryAfterSeconds = 0,
  ) {
    super(cause);
  }
}

async function bytesOf(response: Response, name: string): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  const promised = Number(response.headers.get("content-length"));
  let size = 0;
  for await (const piece of response.body ?? []) {
    size += piece.length;
    if (Math.max(size, promised) > MAX_BYTES) {
      throw new FileFault({ name }, `the file is over ${MAX_BYTES / 1e6} MB`);
    }
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
}

async function request(
  url: URL,
  settings: WeatherSettings,
  known?: Validators,
): Promise<Download> {
  const response = await fetch(url, {
    headers: {
      "user-agent": `Hailstep (${settings.WEATHER_CONTACT})`,
      ...(known?.etag && { "if-none-match": known.etag }),
      ...(known?.modified && { "if-modified-since": known.modified }),
    },
    signal: AbortSignal.timeout(settings.WEATHER_TIMEOUT_SECONDS * 1000),
  });
  const { status, headers } = response;
  if (status === 200) {
    return {
      bytes: await bytesOf(response, url.pathname),
      validators: {
        etag: headers.get("etag"),
        modified: headers.get("last-modified"),
      },
    };
  }
  await response.body?.cancel();
  if (status === 304) return "unchanged";
  if (status === 404) return "missing";
  throw new HostTrouble(
    `HTTP ${status}`,
    Number(headers.get("retry-after")) || 0,
  );
}

/** One polite request, never repeated here: the schedule comes back to it. */
export async function download(
  ...asked: Parameters<typeof request>
): Promise<Download> {
  try {
    return await request(...asked);
  } catch (error) {
    const isWorded = error instanceof HostTrouble || error instanceof FileFault;
    throw isWorded ? error : new HostTrouble((error as Error).message);
  }
}
