import { randomUUID } from "node:crypto";
import {
  box,
  button,
  choice,
  en,
  expect,
  field,
  openFromMenu,
  setOffline,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";

const { account, codes, common, territories } = en;

/** Steps of about 20 metres east and north of the middle of a sample block. */
const at = (east, north) => ({
  lat: 35.46 + north / 5000,
  lng: -97.52 + east / 5000,
});

const dropPins = ({ owner }, points) =>
  owner.push(
    points.map((point) =>
      owner.change("dropPin", { ...point, pinId: randomUUID(), address: null }),
    ),
  );

/** Single pins and those that clusters stand for. */
async function pinsOnMap(page) {
  const { markers } = await mapOn(page).drawn();
  const counts = markers.map(({ look }) =>
    look.kind === "pin" ? 1 : Number(look.text) || 0,
  );
  return counts.reduce((sum, count) => sum + count, 0);
}

test("F18: an admin draws a territory of 40 pins, which reach the rep's open app and leave it again", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember("rep");
  const houses = Array.from({ length: 40 }, (_, n) =>
    at((n % 8) - 3.5, Math.floor(n / 8) - 2),
  );
  await dropPins(company, [...houses, at(9, 0)]);
  const phone = await openApp({ as: rep, company });
  const page = await openApp({ as: company.owner, company });
  await openFromMenu(page, account.menu.Territories);
  await button(page, territories.draw).click();
  await expect(shown(page, territories.editor.hint.start)).toBeVisible();
  const map = mapOn(page);
  await map.show(at(0, 0), 17);

  for (const corner of [at(-6, -4), at(6, -4), at(-6, 4), at(0.2, 4)])
    await map.press(corner);
  await expect(shown(page, codes.outline_crosses)).toBeVisible();
  await expect(button(page, common.continue)).toBeDisabled();
  await map.press(at(-6, 4));
  await button(page, territories.editor.remove).click();
  await map.press(at(-6, 4));
  await map.drag(at(0.2, 4), at(6, 4));
  await expect(shown(page, "40 pins", { exact: true })).toBeVisible();

  await page.getByRole("switch", { name: territories.editor.trace }).click();
  await map.trace([at(-2, -1.5), at(2, -1.5), at(2, 1.5), at(-2, 1.5)]);
  await expect(shown(page, "28 pins", { exact: true })).toBeVisible();
  await button(page, common.undo).click();
  await button(page, common.continue).click();
  await field(page, territories.name).fill("Oak Hills");
  await choice(page, territories.colours.teal).click();
  const assignment = page.getByRole("checkbox", { name: "Sample rep" });
  await assignment.click();
  await button(page, common.save).click();
  const listed = page.getByRole("button", { name: "Oak Hills" });
  await expect(listed).toContainText("40 pins");
  await mapOn(phone).show(at(0, 0), 16);
  await expect.poll(() => pinsOnMap(phone)).toBe(40);

  await setOffline(phone, true);
  await listed.click();
  await assignment.click();
  const [{ id }] = await company.rows("territories");
  await company.owner.call("saveTerritories", {
    territories: [{ id, name: "Oak Hills East" }],
  });
  await button(page, common.save).click();
  await expect(listed).toContainText(territories.unassigned);
  await expect(listed, "a renaming meanwhile stands").toContainText("East");
  await setOffline(phone, false);
  await expect.poll(() => pinsOnMap(phone)).toBe(0);

  await listed.click();
  await button(page, territories.delete.action).click();
  await button(page, common.delete).click();
  await expect(shown(page, territories.none)).toBeVisible();
});

test("a rep with 100 territories gets the pins of them all", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember("rep");
  const houses = Array.from({ length: 100 }, (_, n) =>
    at(n % 10, Math.floor(n / 10)),
  );
  await dropPins(company, houses);
  const phone = await openApp({ as: rep, company });
  await company.owner.call("saveTerritories", {
    territories: houses.map(({ lat, lng }, n) => ({
      id: randomUUID(),
      name: `Lot ${n}`,
      repIds: [rep.id],
      polygon: box(lat - 9e-5, lng - 9e-5, lat + 9e-5, lng + 9e-5),
    })),
  });
  await expect(async () => {
    await mapOn(phone).show(at(5, 5), 15);
    expect(await pinsOnMap(phone)).toBe(100);
  }).toPass();
});
