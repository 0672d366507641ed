import { randomUUID as newId } from "node:crypto";
import { SAMPLE_CENTRE, SAMPLE_HOUSES } from "../dev/sample/Houses";
import { button, choice, en, expect, field, shown, test } from "./support";
import { mapOn } from "./support/map";

test("an admin sees totals from afar, filters the weather, and books a door", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const { change, push } = company.owner;
  const faraway = { lat: 36.1, lng: -96, address: "1 Faraway Rd" };
  const doors = [faraway, ...SAMPLE_HOUSES.slice(0, 40)];
  await push(
    doors.map((door) => change("dropPin", { ...door, pinId: newId() })),
  );

  const page = await openApp({ as: company.owner });
  const queries = [];
  page.on("request", (request) =>
    queries.push(...new URLSearchParams(request.postData() ?? "").values()),
  );
  const followedCells = () =>
    queries.filter((query) => /"collectionId":"pins".*"c:/.test(query));
  await page.getByRole("button", { name: company.name }).click();
  const map = mapOn(page);
  await expect(map.marker("40 pins, 40 left")).toBeVisible();
  await expect(map.marker("1 pin, 1 left")).toBeVisible();
  await map.show(SAMPLE_CENTRE, 10.5);
  expect(followedCells()).toEqual([]);

  const reports = async () =>
    (await map.drawn()).markers
      .filter(({ label }) => /hail|wind/i.test(label))
      .map(({ look }) => parseFloat(look.text))
      .sort();
  await expect.poll(reports).toEqual(expect.arrayContaining([2, 64]));
  await button(page, en.map.filters.title).click();
  await choice(page, "30 days").click();
  await choice(page, en.map.filters.hazards.wind).click();
  await expect.poll(reports).toEqual([60, 64, 67, 74]);
  await choice(page, "7 days").click();
  await expect.poll(reports).toEqual([64]);
  await choice(page, en.map.filters.hazards.all).click();
  await choice(page, "60+").click();
  await expect.poll(reports).toEqual([2]);
  await button(page, en.map.filters.reset).click();
  await button(page, en.common.done).click();

  await map.marker("40 pins").click();
  await map.show(doors[1], 19);
  await expect.poll(followedCells).not.toEqual([]);
  await map.marker(doors[1].address).click();
  await button(page, en.pins.createAppointment).click();
  await button(page, en.common.save).click();
  await expect
    .poll(() => company.rows("deals"))
    .toMatchObject([{ stage: "appointment" }]);

  await test.step("once a door is knocked, its visits come before its weather", async () => {
    const titles = [en.visits.history.title, en.weather.roof.title];
    const name = new RegExp(titles.join("|"));
    await expect(page.getByRole("heading", { name })).toHaveText(titles);
  });

  await test.step("a follow-up is added without a knock", async () => {
    await button(page, en.followUps.add).click();
    await choice(page, en.followUps.quick.tomorrow).click();
    await field(page, en.visits.fields.note).fill("Bring the ladder");
    await button(page, en.common.save).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(shown(page, "Bring the ladder")).toBeVisible();
    await expect
      .poll(() => company.rows("followUps"))
      .toMatchObject([{ note: "Bring the ladder", status: "open" }]);
  });

  await test.step("the outcome sheet marks the door Do not knock", async () => {
    await button(page, en.visits.log).click();
    await button(page.getByRole("dialog"), en.pins.doNotKnock).click();
    await button(page.getByRole("alertdialog"), en.pins.mark.confirm).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(shown(page, en.pins.mark.warning)).toBeVisible();
    await expect.poll(() => company.rows("doNotKnockMarks")).toHaveLength(1);
    expect(await company.rows("visits")).toHaveLength(1);
  });

  await button(page, en.pins.showOnMap).click();
  await map.show({ lat: 33.05, lng: -96.73 }, 7.5);
  await map.marker(/2\.75.*\+\d/).click();
  const sheet = page.getByRole("dialog", { name: en.map.overlap.signals });
  await sheet.getByRole("button", { name: /1\.75/ }).first().click();
  await expect(shown(page, en.common.disclaimer.title)).toBeVisible();
});
