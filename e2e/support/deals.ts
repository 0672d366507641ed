import { randomUUID } from "node:crypto";
import { extractText } from "unpdf";
import { button, en, expect } from ".";
import { SAMPLE_CENTRE } from "../../dev/sample/Houses";
import { roofPicture } from "../../dev/sample/RoofPhotos";

export const ROOF = { ...SAMPLE_CENTRE, address: "12 Sample St" };

/** Pins a roof and books an appointment at it, on the server. */
export async function bookDeal(phone, name, door = ROOF) {
  const [pinId, dealId] = [randomUUID(), randomUUID()];
  await phone.save("logOutcome", {
    pinId,
    door,
    visitId: dealId,
    outcome: "appointment",
    contact: { name, phone: "(405) 555-0100" },
  });
  return { pinId, dealId };
}

export const column = (page, stage) =>
  page.getByRole("group", { name: en.common.stage[stage], exact: true });

export const card = (scope, name) =>
  scope.getByRole("button", { name: new RegExp(`^${name}`) });

export const tiles = (page, state) =>
  page.getByRole("button", { name: new RegExp(`^Photo: .*${state}$`) });

/** Presses a card until it lifts, and leaves the mouse down. */
export async function liftCard(page, name) {
  await card(page, name).hover();
  await page.mouse.down();
  await expect(
    page.getByText(name, { exact: true }).filter({ visible: true }),
  ).toHaveCount(2);
  await page.waitForTimeout(150);
}

export async function carryTo(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
}

export async function pickFiles(page, label, count) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, label).click();
  const files = Array.from({ length: count }, (_, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer: roofPicture(index, 200),
  }));
  await (await choosing).setFiles(files);
}

/** Taps a button that shares a PDF, prints that in Chromium and reads it back. */
export async function sharedPdf(page, label, name) {
  await page.evaluate(() => document.getElementById("printed")?.remove());
  await button(page, label).click();
  const html = await page.locator("#printed").getAttribute("srcdoc");
  const printer = await page.context().newPage();
  await printer.setContent(html);
  const file = await printer.pdf({ path: `.local/screens/${name}.pdf` });
  await printer.close();
  const { text } = await extractText(new Uint8Array(file));
  const pages = text.map((words) => words.replace(/\s+/g, " "));
  for (const [index, words] of pages.entries()) {
    expect(words).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(words).toContain(en.common.disclaimer.proof);
  }
  return pages;
}
