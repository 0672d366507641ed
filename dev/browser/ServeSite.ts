import { readFile } from "node:fs/promises";
import type { RequestListener } from "node:http";
import path from "node:path";
import { unescape } from "node:querystring";

/** A browser tells fonts and pictures by their bytes. */
const TYPES: Record<string, string> = {
  ".html": "text/html",
  ".css": "text/css",
  ".js": "text/javascript",
};

/** Serves the folder that `exportPreview` filled. */
export function serveSite(folder: string): RequestListener {
  return ({ url = "/" }, response) => {
    const asked = path.join("/", unescape(url.replace(/\?.*/, "")));
    const file = path.join(folder, asked === "/" ? "index.html" : asked);
    const type = TYPES[path.extname(file)] ?? "application/octet-stream";
    readFile(file).then(
      (body) => response.setHeader("Content-Type", type).end(body),
      () => response.writeHead(404).end(),
    );
  };
}
