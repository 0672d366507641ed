import {
  button,
  en,
  expect,
  openFromMenu,
  setOffline,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";

const ROOF = { lat: 35.46756, lng: -97.516428 };

/** Hawaii's clock throws when it is read, which only the Time zone screen does. */
function breakHawaii() {
  const fail = () => {
    throw new Error("A broken clock");
  };
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(Format, [locale, options]) {
      const clock = new Format(locale, options);
      if (options?.timeZone !== "Pacific/Honolulu") return clock;
      return Object.defineProperty(clock, "format", { value: fail });
    },
  });
}

test("a crash in one screen leaves a way out, and the queue whole", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const page = await openApp({ as: company.owner, company });
  const queued = shown(page, en.sync.headline.queued.one);
  const map = mapOn(page);
  await expect(shown(page, en.sync.headline.synced)).toBeVisible();
  await map.show(ROOF);
  await setOffline(page, true);
  await map.longPress(ROOF);
  await expect(queued).toBeVisible();

  await page.evaluate(breakHawaii);
  await openFromMenu(page, en.account.menu.WorkspaceSettings);
  await shown(page, en.company.timeZone.title).click();
  await expect(shown(page, en.common.crash.title)).toBeVisible();
  await expect(queued).toBeVisible();

  await button(page, en.common.crash.leave).click();
  await expect(shown(page, en.company.settings.ownership)).toBeVisible();
  await setOffline(page, false);
  await expect.poll(() => company.rows("pins")).toMatchObject([ROOF]);
});
