import * as users from "@hailstep/functions/src/accounts/Users";
import { createServer } from "@hailstep/functions/src/core";
import { en } from "@hailstep/mobile/src/i18n/locales/en";
import { es } from "@hailstep/mobile/src/i18n/locales/es";
import { test as base, expect } from "@playwright/test";
import { deleteApp } from "firebase-admin/app";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { openPreview } from "../../dev/browser/OpenPreview";
import { mailFor, signIn as signInTo } from "../../dev/browser/SignIn";
import { createDriver } from "../../dev/drive";
import { createDevServices } from "../../dev/standIns/server/Services";
import { sharedPath } from "../../test/sharedData";

export { setOffline } from "../../dev/browser/OpenPreview";
export { box } from "../../dev/drive";
export { en, es, expect, sharedPath };

if (!process.env.HAILSTEP_STACK) throw new Error("Use `npm run test:e2e`.");
const stack = JSON.parse(process.env.HAILSTEP_STACK);

export const mailTo = (email) => mailFor(stack, email);
export const signIn = (page, email, texts = en) =>
  signInTo(page, stack, email, texts.account.signIn);

export const test = base.extend({
  /** The server's own code on the run's project, to set a scene or check one. */
  // eslint-disable-next-line no-empty-pattern
  backend: async ({}, use) => {
    const services = createDevServices(stack.env, randomUUID());
    await use(createDriver(createServer(services)));
    await deleteApp(services.app);
  },

  /**
   * Opens the app on a phone of its own. With `as` it signs that person in,
   * past the code, and with `company` opens that workspace. An uncaught error
   * fails the test.
   */
  openApp: async ({ browser, backend: { server } }, use) => {
    const pages = [];
    const errors = [];
    await use(async ({ as, company, ...options } = {}) => {
      const page = await openPreview(browser, stack, options);
      pages.push(page);
      page.on("pageerror", (error) =>
        errors.push(error.stack || error.message),
      );
      const texts = options.locale?.startsWith("es") ? es : en;
      if (as) {
        const user = await users.userFor(server, as.email);
        const granted = await users.signIn(server, user);
        await page.waitForLoadState("domcontentloaded");
        await page.evaluate((it) => globalThis.signInWith(it), granted);
      }
      if (company) {
        await page.getByRole("button", { name: company.name }).click();
        await button(page, texts.account.menu.title).waitFor();
      }
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});

export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true });
export const field = (scope, name) =>
  scope.getByRole("textbox", { name, exact: true });
export const choice = (scope, name) =>
  scope.getByRole("radio", { name, exact: true });

/** Text on the screen in front. Covered screens and tabs keep theirs too. */
export const shown = (page, text, options) =>
  page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const openTab = (page, name) =>
  page.getByRole("tab", { name, exact: true }).click();

export async function openFromMenu(page, name, texts = en) {
  await button(page, texts.account.menu.title).click();
  await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
}

/** Skips a journey, aloud, where its folder of real data is absent. */
export function needsShared(folder) {
  const isAbsent = !existsSync(sharedPath(folder));
  if (isAbsent) console.warn(`Skipped: ../shared/${folder} is absent.`);
  test.skip(isAbsent);
}

/** Saves a picture of the screen, once it is still, under `.local/screens`. */
export async function picture(page, name) {
  await page.waitForTimeout(500);
  await page.screenshot({ path: `.local/screens/${name}.png` });
}
