import { expect } from "@playwright/test";

const KEYBOARD_HEIGHT = 280;

const isInSight = (field) =>
  field.evaluate((it) => {
    const { left, width, bottom } = it.getBoundingClientRect();
    return document.elementFromPoint(left + width / 2, bottom - 8) === it;
  });

/**
 * A browser shows no keyboard, so the page is shortened by one's height, as the
 * app shortens a screen or a sheet. Its lowest field has to stay in sight.
 */
export async function expectRoomToType(page, name) {
  const sheet = page.getByRole("dialog");
  const field = ((await sheet.count()) > 0 ? sheet : page)
    .locator(':is(input, textarea):not([aria-hidden="true"] *):visible')
    .last();
  if ((await field.count()) === 0) return;

  const { width, height } = page.viewportSize();
  await field.evaluate((it) => it.scrollIntoView({ block: "end" }));
  await field.focus();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await page.waitForTimeout(500);
  await expect
    .configure({ soft: true, timeout: 5000 })
    .poll(() => isInSight(field), `${name}: the keyboard covers no field`)
    .toBe(true);
  await page.setViewportSize({ width, height });
}
