import { readFile } from "node:fs/promises";
import { importAs } from "../dev/imports/ImportAs";
import { memoryFile } from "../dev/imports/MemoryFile";
import { SAMPLE_HOUSES } from "../dev/sample/Houses";
import {
  box,
  button,
  choice,
  en,
  expect,
  field,
  needsShared,
  openFromMenu,
  openTab,
  setOffline,
  sharedPath,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";

const texts = en.addresses;

async function pickFile(page, file, label = texts.imports.pick) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, label).click();
  await (await choosing).setFiles(file);
}

const csv = (name, ...lines) => ({
  name,
  mimeType: "text/csv",
  buffer: Buffer.from(lines.join("\n")),
});
const row = (page, name) => page.getByRole("button", { name });
const dotsOn = (page) => async () => (await mapOn(page).drawn()).circles.length;

test("Rockwall County is imported, an area is pinned, and a roof gets its address offline", async ({
  backend,
  openApp,
}) => {
  needsShared("geo");
  const company = await backend.addCompany();
  const page = await openApp({ as: company.owner, company });
  await openFromMenu(page, en.account.menu.Imports);
  await pickFile(page, sharedPath("geo/files/rockwall-tx-addresses.csv"));
  await button(page, "Import 45,749 addresses").click();
  await expect(shown(page, "Added 45,390 addresses")).toBeVisible({
    timeout: 90_000,
  });
  await expect(shown(page, texts.skip.repeat).first()).toBeVisible();
  await button(page, texts.import.show).click();

  // Numbers 18510, 18520 and 18538 stand in a row, from west to east.
  const map = mapOn(page);
  await map.show({ lat: 32.9822, lng: -96.3923 }, 18);
  await expect.poll(dotsOn(page)).toBeGreaterThan(2);
  await button(page, en.map.select.start).click();
  await map.trace([
    { lat: 32.98235, lng: -96.3925 },
    { lat: 32.98235, lng: -96.3915 },
    { lat: 32.98205, lng: -96.3915 },
    { lat: 32.98205, lng: -96.3925 },
  ]);
  await button(page, texts.pinAll.title).click();
  await expect(shown(page, "Pin 2 houses?")).toBeVisible();
  await button(page, texts.pinAll.action).click();
  await expect(map.marker(/18520 County Road 949/)).toBeVisible();
  await expect(shown(page, "2 houses pinned")).toBeVisible();

  await setOffline(page, true);
  const roof = { lat: 32.982221, lng: -96.392951 };
  const address = "18510 County Road 949, Rockwall, TX 75087";
  await map.longPress(roof);
  await expect(map.marker(address)).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => company.rows("pins"))
    .toContainEqual(expect.objectContaining({ ...roof, address }));

  await button(page, en.common.search).click();
  const search = page.getByLabel(texts.search.label);
  await test.step("a search that the server fails says so, and can be tried again", async () => {
    await page.route("**/searchDoors", (route) => route.abort());
    await search.fill("9 nowhere");
    await button(page, en.common.retry).waitFor();
    await page.unroute("**/searchDoors");
    await button(page, en.common.retry).click();
    await expect(shown(page, texts.search.none)).toBeVisible();
  });
  await search.fill("1410 s lakeshore");
  await expect(
    shown(page, "1410 South Lakeshore Drive, Rockwall, TX 75087"),
  ).toBeVisible();
});

async function addBook(company, houses) {
  const lines = houses.map(({ address, lat, lng }) => [address, lat, lng]);
  await importAs(
    company.owner,
    memoryFile("book.csv", ["Address,Lat,Lng", ...lines].join("\n")),
  );
  await expect
    .poll(async () => (await company.rows("imports"))[0].state)
    .toBe("done");
}

test("a rep gets their territory's houses, and knocks and searches with no signal", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember();
  await company.addTerritory(box(35.485, -97.55, 35.495, -97.54), [rep.id]);
  const [early, , tapped] = SAMPLE_HOUSES;
  const unlisted = SAMPLE_HOUSES[40];
  const geolocation = { latitude: early.lat + 4e-5, longitude: early.lng };
  const page = await openApp({ as: rep, company, geolocation });
  const map = mapOn(page);
  await expect
    .poll(async () => (await map.drawn()).shapes.length)
    .toBeGreaterThan(0);
  await map.show(early, 19);
  await map.longPress({ lat: early.lat, lng: early.lng });
  await addBook(company, SAMPLE_HOUSES.slice(0, 40));
  await expect(map.marker(early.address)).toBeVisible();

  await setOffline(page, true);
  await map.press(tapped);
  await page.getByRole("dialog").getByText(en.common.outcome.no_answer).click();
  await expect(map.marker(tapped.address)).toBeVisible();

  await test.step("Knock here at a pinned house makes no second pin", async () => {
    await button(page, en.map.knock.action).click();
    const sheet = page.getByRole("dialog", { name: early.address });
    await button(sheet, en.common.outcome.not_interested).click();
    await expect(sheet).toBeHidden();
  });

  await button(page, en.common.search).click();
  const search = page.getByLabel(texts.search.label);
  await search.fill("140 ridge cap lane");
  await expect(shown(page, "140 Ridge Cap Ln")).toBeVisible();
  await search.fill(`${unlisted.lat}, ${unlisted.lng}`);
  await row(page, /^Add a pin at/).click();
  await expect(field(page, texts.suggestion.label)).toHaveValue(
    unlisted.address,
  );
  await field(page, texts.suggestion.label).fill("99 Gable St");
  await button(page, texts.suggestion.accept).click();

  await setOffline(page, false);
  await expect
    .poll(async () =>
      (await company.rows("pins"))
        .map((pin) => `${pin.address}: ${pin.status}`)
        .sort(),
    )
    .toEqual([
      `${early.address}: not_interested`,
      `${tapped.address}: no_answer`,
      "99 Gable St: new",
    ]);
  expect(await company.rows("visits")).toHaveLength(2);
});

test("a customer list is corrected, resumed after a restart, placed by hand and taken back", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const [page] = await Promise.all([
    openApp({ as: company.owner, company }),
    addBook(company, SAMPLE_HOUSES.slice(0, 60)),
  ]);
  await openFromMenu(page, en.account.menu.Imports);
  await pickFile(
    page,
    csv("feet.csv", "Address,X,Y", "1 Elm St,7649368.3,697271.7"),
  );
  await expect(page.getByRole("alert")).toContainText(
    "The coordinates are projected",
  );
  await expect(button(page, "Import")).toBeDisabled();
  await button(page, en.common.back).click();

  const list = csv(
    "customers.csv",
    "Who,Address",
    "Pat Example,105 Gable Street",
    "Lee Example,PO Box 4",
    "Nobody,",
  );
  await pickFile(page, list);
  await choice(page, en.common.status.customer).click();
  await row(page, /^Name/).click();
  await page.getByRole("checkbox", { name: "Who: Pat Example" }).click();
  await button(page, en.common.done).click();
  await page.route("**/sendImportPart", (route) => route.abort());
  await button(page, "Import 2 pins").click();
  await expect(shown(page, en.codes.offline)).toBeVisible();

  await page.unroute("**/sendImportPart");
  await page.reload();
  await openFromMenu(page, en.account.menu.Imports);
  await row(page, /^customers.csv/).click();
  await pickFile(page, list, en.common.continue);
  await expect(shown(page, "Added 1 pin")).toBeVisible();
  await expect(shown(page, texts.import.next.unplaced)).toBeVisible();
  const downloading = page.waitForEvent("download");
  await button(page, texts.import.download.skipped).click();
  expect(await readFile(await (await downloading).path(), "utf8")).toContain(
    "4,No address",
  );

  await row(page, /^PO Box 4/).click();
  await expect(shown(page, texts.place.hint)).toBeVisible();
  await mapOn(page).show(SAMPLE_HOUSES[0], 19);
  await mapOn(page).press(SAMPLE_HOUSES[0]);
  await button(page, texts.place.save).click();
  await expect(shown(page, "Added 2 pins")).toBeVisible();
  const pins = await company.rows("pins");
  expect(
    pins.map((pin) => `${pin.contact.name}: ${pin.status}`).sort(),
  ).toEqual(["Lee Example: customer", "Pat Example: customer"]);

  await button(page, texts.takeBack.title).click();
  await button(page, texts.takeBack.action).click();
  await expect(shown(page, texts.state.takenBack)).toBeVisible();
  expect(await company.rows("pins")).toEqual([]);

  await test.step("a town is found, and its houses lead on to a route", async () => {
    await page.reload();
    await button(page, en.common.search).click();
    await page.getByLabel(texts.search.label).fill("oklahoma c");
    await button(page, "Oklahoma City, OK").click();
    await expect
      .poll(async () => (await mapOn(page).drawn()).bounds.west)
      .toBeCloseTo(-97.5, 0);
    await mapOn(page).show(SAMPLE_HOUSES[0], 18);
    await expect(shown(page, en.map.next.pinHouses)).toBeVisible();
    await openTab(page, en.common.tabs.Routes);
    await button(page, en.routes.new).click();
    await expect(shown(page, en.map.notes.noneToSelect)).toBeVisible();

    await openFromMenu(page, en.account.menu.Territories);
    await button(page, en.territories.draw).click();
    await shown(page, en.territories.editor.hint.start).waitFor();
    await expect.poll(dotsOn(page)).toBeGreaterThan(2);
    for (let left = 3; left > 0; left--) {
      await button(page, en.common.back).click();
    }

    await openTab(page, en.common.tabs.Storms);
    await row(page, /^2″ Oklahoma City/).click();
    await button(page, en.weather.storm.canvass).click();
    await button(page.getByRole("dialog"), texts.pinAll.title).click();
    await button(page, texts.pinAll.action).click();
    await expect(shown(page, "60 pins to knock")).toBeVisible();
  });
});
