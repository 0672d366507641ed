import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";
import { LOOPBACK } from "../stack/Listen";
import type { Stack } from "../stack/Neighbours";

/** No server is there: the page's own files are answered from the disk. */
const PREVIEW_ORIGIN = `http://${LOOPBACK}:8079`;

/** A local run, and the folder that holds its exported preview. */
export type Site = Stack & { site: string };

export type PhoneOptions = BrowserContextOptions & {
  /** Sets the app's clock, which then runs on. */
  today?: string;
  /** The path to open, such as an invite's. */
  path?: string;
};

/** Opens the preview as a phone of its own. Location is denied unless given. */
export async function openPreview(
  browser: Browser,
  { site, preview }: Site,
  { today, path: start = "/", ...options }: PhoneOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    permissions: [
      // A page that came from no server needs leave to reach loopback.
      "local-network-access",
      ...(options.geolocation ? ["geolocation"] : []),
    ],
    ...options,
  });
  await context.route(
    ({ hostname }) => hostname !== LOOPBACK,
    (route) => route.abort(),
  );
  // As on a phone, the app itself loads with no signal.
  await context.route(`${PREVIEW_ORIGIN}/**`, (route) => {
    const request = route.request();
    const { pathname } = new URL(request.url());
    const name = request.isNavigationRequest() ? "index.html" : pathname;
    const file = path.join(site, decodeURIComponent(name));
    return route.fulfill(existsSync(file) ? { path: file } : { status: 404 });
  });
  const clockOffsetMs = today ? Date.parse(today) - Date.now() : 0;
  const settings = JSON.stringify({ ...preview, clockOffsetMs });
  await context.addInitScript(`globalThis.previewSettings = ${settings}`);
  // The headless shell reports no change here, so NetInfo must use "online" events.
  await context.addInitScript("delete Navigator.prototype.connection");

  const page = await context.newPage();
  await page.goto(PREVIEW_ORIGIN + start, { waitUntil: "commit" });
  return page;
}
