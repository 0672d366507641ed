import { randomUUID } from "node:crypto";
import { button, en, expect, field, shown, signIn } from ".";
import { mapOn } from "./map";

/** Storm Events record 1322671: 4.00 in hail at Paola, Kansas, 15 April 2026. */
const REPORT = { id: "1322671", lat: 38.58, lng: -94.87 };
const ROOFS = [0, 1, 2].map((house) => ({
  lat: 38.574,
  lng: -94.8755 + house * 0.0004,
}));

async function foundCompany(page, email) {
  const { name, workspaces } = en.account;
  await signIn(page, email);
  await field(page, name.label).fill("Sample Owner");
  await button(page, en.common.continue).click();
  await field(page, workspaces.name).fill("Paola Roofing");
  await button(page, workspaces.create).click();
  await expect(shown(page, "Long-press to add a pin")).toBeVisible();
}

/** From a first sign-in to outcomes on a second device, by the screens alone. */
export async function doMainJob(openPhone) {
  const email = `${randomUUID()}@example.com`;
  const page = await openPhone();
  await foundCompany(page, email);

  const map = mapOn(page);
  await map.show(ROOFS[1], 18);
  for (const roof of ROOFS) await map.longPress(roof);
  await expect(map.marker(/New/)).toHaveCount(3);

  await map.show(REPORT, 16);
  await expect(map.marker(/^4\.00 in hail/)).toBeVisible();
  await map.press(REPORT);
  const overlap = page.getByRole("dialog").getByText("4.00 in hail");
  await overlap.or(shown(page, en.weather.lineage.title)).first().click();
  for (const fact of [
    REPORT.id,
    "NOAA National Centers for Environmental Information",
    "NWS Storm Prediction Center",
    en.weather.status.final,
    en.common.disclaimer.proof,
  ]) {
    await expect(shown(page, fact).first()).toBeVisible();
  }

  await button(page, "Find pins within 5 miles").click();
  await expect(shown(page, "3 pins to knock")).toBeVisible();
  await button(page, en.weather.find.route).click();
  await button(page, en.routes.save.one).click();
  const { no_answer, not_interested, interested } = en.common.outcome;
  for (const [index, outcome] of [no_answer, not_interested].entries()) {
    // The runner ignores a tap that comes too soon after the last to be meant.
    await page.waitForTimeout(700);
    await button(page, outcome).click();
    await expect(shown(page, `Next: stop ${index + 2}`)).toBeVisible();
  }
  await button(page, en.visits.log).click();
  await page.getByRole("dialog").getByText(interested, { exact: true }).click();
  await field(page, en.visits.fields.note).fill("Dents on the gutters");
  await button(page, en.common.save).click();
  await expect(shown(page, en.routes.complete).first()).toBeVisible();

  const second = await openPhone();
  await signIn(second, email);
  await second.getByRole("button", { name: "Paola Roofing" }).click();
  const secondMap = mapOn(second);
  await expect(secondMap.marker(/^3 pins/)).toBeVisible();
  await expect(shown(second, en.sync.headline.synced)).toBeVisible();
  await secondMap.show(ROOFS[1], 18);
  for (const status of [no_answer, not_interested, interested]) {
    await expect(secondMap.marker(new RegExp(status))).toBeVisible();
  }
  await secondMap.press(ROOFS[2]);
  await expect(shown(second, "Dents on the gutters")).toBeVisible();
  await second
    .getByRole("button", { name: /more records? of/ })
    .first()
    .click();
  await expect(shown(second, "0.49 mi away").first()).toBeVisible();
}
