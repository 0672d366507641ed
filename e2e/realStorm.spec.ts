import { contains, squareMilesOf } from "@hailstep/geo";
import {
  button,
  choice,
  en,
  expect,
  needsShared,
  openFromMenu,
  openTab,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";
import { DALLAS_RADAR } from "./support/realWeather";

const { weather } = en;
const { folder, today } = DALLAS_RADAR;
/** Radar put 64.1 mm here. */
const PEAK = { lat: 32.765, lng: -96.355 };

test("the storm of 2024-05-27 east of Dallas is split between two reps of an empty workspace", async ({
  backend,
  openApp,
}) => {
  needsShared(folder);
  const company = await backend.addCompany();
  const reps = [];
  for (const name of ["Ann Sample", "Bo Sample"]) {
    reps.push({
      name,
      ...(await company.addMember("rep", await backend.addUser(name))),
    });
  }

  const page = await openApp({
    as: company.owner,
    company,
    today,
  });
  await expect(shown(page, en.map.empty)).toBeVisible();
  await openTab(page, en.common.tabs.Storms);
  await page.getByLabel(weather.watch.search).fill("Terrell");
  await button(page, "Terrell, TX").click();
  await page.getByRole("button", { name: /Terrell, TX May 27, 2024/ }).click();
  await button(page, weather.storm.canvass).click();
  await expect(shown(page, weather.find.noneForAdmin)).toBeVisible();
  await page.getByRole("button", { name: weather.storm.split }).click();
  await choice(page, "1.50 in").click();
  for (const { name } of reps)
    await page.getByRole("checkbox", { name }).click();
  await button(page, "Make 2 territories").click();
  await expect(shown(page, "Terrell, May 27 · 2")).toBeVisible();

  const shares = [];
  for (const [index, rep] of reps.entries()) {
    const phone = await openApp({ as: rep, company, today });
    await openFromMenu(phone, en.account.menu.Inbox);
    await phone
      .getByRole("button", {
        name: `New territory: Terrell, May 27 · ${index + 1}`,
      })
      .click();

    const territories = await company.rows("territories");
    const own = territories.find(({ repIds }) => repIds.includes(rep.id));
    const drawn = async () =>
      (await mapOn(phone).drawn()).shapes.flatMap(({ id }) =>
        territories.filter((t) => id.includes(t.id)).map((t) => t.name),
      );
    await expect.poll(drawn).toEqual([own.name]);
    shares.push(JSON.parse(own.polygon));
  }
  expect(shares.filter((share) => contains(share, PEAK))).toHaveLength(1);
  expect(squareMilesOf(shares[0]) / squareMilesOf(shares[1])).toBeCloseTo(1, 1);
});
