import { createReadStream, statSync } from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import { unescape } from "node:querystring";
import { mediaPath, signatureOf } from "./DiskMediaStore";
import type { DiskMedia } from "./DiskMediaStore";

const TYPES: Record<string, string> = {
  ".jpg": "image/jpeg",
  ".json": "application/json",
};

/** Answers the signed addresses of the disk media store. */
export function serveMedia(media: Omit<DiskMedia, "address">): RequestListener {
  return (request, response) => {
    const url = new URL(request.url ?? "/", "http://localhost");
    const key = unescape(url.pathname.slice(1));
    const expires = url.searchParams.get("expires") ?? "";
    const signature = signatureOf(media.secret, key, expires);
    response.setHeader("Access-Control-Allow-Origin", "*");
    if (
      url.searchParams.get("signature") !== signature ||
      Number(expires) < Date.now()
    ) {
      return void response.writeHead(403).end();
    }

    const file = mediaPath(media.folder, key);
    const size = statSync(file, { throwIfNoEntry: false })?.size;
    if (size === undefined) return void response.writeHead(404).end();
    const type = TYPES[path.extname(key)] ?? "application/octet-stream";
    response.setHeader("Content-Type", type);

    const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? "");
    if (!range) {
      response.writeHead(200, { "Content-Length": size });
      return void createReadStream(file).pipe(response);
    }
    const start = Number(range[1]);
    const end = Math.min(Number(range[2] || size), size - 1);
    if (start > end) return void response.writeHead(416).end();
    response.writeHead(206, {
      "Content-Length": end - start + 1,
      "Content-Range": `bytes ${start}-${end}/${size}`,
    });
    createReadStream(file, { start, end }).pipe(response);
  };
}
