import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import { noop } from "es-toolkit";
import { LOOPBACK, listen } from "../stack/Listen";
import type { Stack } from "../stack/Neighbours";
import { serveSite } from "./ServeSite";

/** A local run, and the folder that holds its exported preview. */
export type Site = Stack & { site: string };

export type PhoneOptions = BrowserContextOptions & {
  /** Sets the app's clock, which then runs on. */
  today?: string;
  /** The text size that the app is told of. The letters are the caller's to grow. */
  fontScale?: number;
};

/** Opens the preview as a phone of its own. Location is denied unless given. */
export async function openPreview(
  browser: Browser,
  { site, preview }: Site,
  { today, fontScale, ...options }: PhoneOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    permissions: [
      // A page that was loaded offline needs leave to reach loopback.
      "local-network-access",
      ...(options.geolocation ? ["geolocation"] : []),
    ],
    ...options,
  });
  await context.route(
    ({ hostname }) => hostname !== LOOPBACK,
    (route) => route.abort(),
  );
  const clockOffsetMs = today ? Date.parse(today) - Date.now() : 0;
  const settings = JSON.stringify({ ...preview, clockOffsetMs, fontScale });
  await context.addInitScript(`globalThis.previewSettings = ${settings}`);
  // The headless shell reports no change here, so NetInfo must use "online" events.
  await context.addInitScript("delete Navigator.prototype.connection");
  // Nor is it ever idle after a scroll, so lists must draw on by timer, as on a phone.
  await context.addInitScript("delete window.requestIdleCallback");

  const server = await listen(serveSite(site));
  context.on("close", server.stop);
  const page = await context.newPage();
  await page.goto(server.address, { waitUntil: "commit" });
  return page;
}

/** Cuts or restores the signal. As on a phone, the app itself loads without. */
export async function setOffline(
  page: Page,
  isOffline: boolean,
): Promise<void> {
  const ownFiles = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    await page.route(ownFiles, (route) =>
      route
        .fetch()
        .then((response) => route.fulfill({ response }))
        .catch(noop),
    );
  }
  await page.context().setOffline(isOffline);
  if (!isOffline) await page.unroute(ownFiles);
}
