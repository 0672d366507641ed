import { randomUUID as newId } from "node:crypto";
import { SAMPLE_CENTRE, SAMPLE_HOUSES } from "../dev/sample/Houses";
import {
  box,
  button,
  en,
  expect,
  field,
  setOffline,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";

const ROOF = { lat: 35.46756, lng: -97.516428 };
const SMALL = { width: 360, height: 640 };
const METRE = 1 / 111_195;
const north = (metres) => ({ ...ROOF, lat: ROOF.lat + metres * METRE });

const back = (page) => button(page, en.common.back).click();
const row = (scope, name) => scope.getByRole("button", { name });
const dialog = (page) => page.getByRole("alertdialog");

test("Acceptance 1 and 2, F14, F15, F16, F21: from an empty map to a first route, with location denied", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const page = await openApp({ as: company.owner, company, viewport: SMALL });
  const map = mapOn(page);
  const pins = () => company.rows("pins");
  await expect(shown(page, "Long-press to add a pin")).toBeVisible();
  await expect(map.marker(/New|pins?\b/)).toHaveCount(0);
  await button(page, en.map.knock.action).click();
  await expect(shown(page, en.map.noPosition)).toBeVisible();

  await map.show(ROOF, 18);
  await map.longPress(north(30));
  await expect(map.marker(/New$/)).toHaveCount(1);
  await button(page, en.common.undo).click();
  await expect(map.marker(/New$/)).toHaveCount(0);

  await map.longPress(ROOF);
  await expect(shown(page, en.map.next.second)).toBeVisible();
  await expect.poll(pins).toMatchObject([ROOF]);

  await test.step("each half of a duplex can be opened", async () => {
    await map.longPress(north(4));
    await expect(map.marker(/New$/)).toHaveCount(2);
    await map.press(ROOF);
    const sheet = page.getByRole("dialog", { name: en.map.overlap.pins });
    await expect(row(sheet, "35.467596, -97.516428")).toBeVisible();
    await row(sheet, "35.467560, -97.516428").click();
    await expect(shown(page, en.pins.noAddress)).toBeVisible();
    await expect(sheet).toBeHidden();
    await expect(shown(page, "35.467560, -97.516428")).toBeVisible();
  });

  await test.step("a pin is addressed and moved on purpose", async () => {
    await row(page, en.pins.address.add).click();
    await field(page, en.pins.address.label).fill("12 Elm St");
    await button(page, en.common.save).click();
    await row(page, en.pins.move.title).click();
    await shown(page, en.pins.move.hint).waitFor();
    await map.longPress(north(40));
    await button(page, en.pins.move.save).click();
    await shown(page, en.pins.manage, { exact: true }).waitFor();
    await expect(shown(page, "35.467920, -97.516428")).toBeVisible();
    await back(page);
  });

  await test.step("the tip leads to the route builder", async () => {
    await row(page, en.map.next.route).click();
    await expect(shown(page, "12 Elm St").first()).toBeVisible();
    await page.reload();
  });

  await test.step("deleting a pin says what goes with it", async () => {
    await expect.poll(pins).toContainEqual(expect.objectContaining(north(40)));
    const stops = (await pins()).map(({ id, lat, lng, address }) => ({
      id,
      lat,
      lng,
      address,
    }));
    const pinId = stops.find(({ address }) => address).id;
    const { id: assigneeId, save } = company.owner;
    const followUpAt = "2030-01-01T15:00:00.000Z";
    await save("createRoute", {
      routeId: newId(),
      name: "Elm",
      assigneeId,
      start: ROOF,
      stops,
    });
    await save("logOutcome", {
      pinId,
      visitId: newId(),
      outcome: "come_back",
      followUpAt,
    });
    await expect(shown(page, "1 of 2 done")).toBeVisible();
    await map.show(ROOF, 18);
    await map.marker("12 Elm St, Interested").click();
    await shown(page, en.common.outcome.come_back).first().waitFor();
    await row(page, en.pins.delete.action).click();
    await expect(dialog(page)).toContainText(
      "These go with it: 1 visit, 1 follow-up. It leaves the route “Elm”.",
    );
    await button(dialog(page), en.common.delete).click();
    await expect(shown(page, "0 of 1 done")).toBeVisible();
    await expect.poll(() => company.rows("followUps")).toEqual([]);
  });

  await map.marker(/New$/).click();
  const handedOver = page.waitForRequest(/maps\/dir/);
  await button(page, en.common.navigate).click();
  expect((await handedOver).url()).toContain(
    "destination=35.467596%2C-97.516428",
  );
});

test("F15, F17, F19, F20: a rep lands on their territory and works it with no signal", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember();
  const territory = await company.addTerritory(
    box(35.486, -97.549, 35.494, -97.541),
    [rep.id],
  );
  const doors = SAMPLE_HOUSES.slice(140, 150).map((house) => ({
    ...house,
    pinId: newId(),
  }));
  const { change, push } = company.owner;
  await push([
    ...doors.map((door) => change("dropPin", door)),
    ...doors
      .slice(1)
      .map(({ pinId }) =>
        change("logOutcome", { pinId, visitId: newId(), outcome: "no_answer" }),
      ),
  ]);
  const porch = { lat: SAMPLE_CENTRE.lat + 0.002, lng: SAMPLE_CENTRE.lng };
  const geolocation = {
    latitude: porch.lat,
    longitude: porch.lng,
    accuracy: 9,
  };
  const page = await openApp({
    as: rep,
    company,
    viewport: SMALL,
    geolocation,
  });
  const map = mapOn(page);

  await expect(map.marker("10 pins, 1 left")).toBeVisible();
  expect((await map.drawn()).shapes.map(({ id }) => id)).toContain(
    territory.id,
  );
  await setOffline(page, true);
  await expect(shown(page, en.map.notes.offline)).toBeVisible();
  await button(page, en.map.hideNote).click();
  await map.marker("10 pins").click();
  await expect(map.marker(/Dormer/)).toHaveCount(10);

  await test.step("the list holds the pins that the filters leave", async () => {
    await button(page, en.map.filters.title).click();
    await page.getByRole("checkbox", { name: "No answer" }).click();
    await expect(map.marker(/Dormer/)).toHaveCount(9);
    await page.getByRole("switch", { name: en.map.filters.unknocked }).click();
    await button(page, en.common.done).click();
    await button(page, en.map.showList).click();
    await row(page, /Dormer/).click();
  });

  await test.step("a do-not-knock pin is plain, and no lasso takes it", async () => {
    await row(page, en.pins.mark.action).click();
    await button(dialog(page), en.pins.mark.confirm).click();
    await expect(shown(page, en.pins.mark.warning)).toBeVisible();
    await expect(row(page, en.pins.clear.action)).toHaveCount(0);
    await back(page);
    await button(page, "Filters (1)").click();
    await button(page, en.map.filters.reset).click();
    await button(page, en.common.done).click();
    await button(page, en.map.showMap).click();
    await expect(map.marker(/Do not knock/)).toBeVisible();

    await map.show(doors[4], 17.5);
    await button(page, en.map.select.start).click();
    await map.trace(
      [
        [-1, -1],
        [-1, 1],
        [1, 1],
        [1, -1],
      ].map(([up, right]) => ({
        lat: doors[4].lat - 0.0002 + up * 0.0005,
        lng: doors[4].lng + right * 0.0008,
      })),
    );
    await expect(button(page, "Build route (9)")).toBeEnabled();
    await map.press(doors[9]);
    await expect(button(page, "Build route (8)")).toBeEnabled();
    await button(page, en.map.select.stop).click();
  });

  await test.step("a door with no pin is logged in two taps", async () => {
    await button(page, en.map.knock.action).click();
    await button(page, en.common.outcome.not_interested).click();
    await map.marker(/Not interested/).click();
    await expect(shown(page, "within about 30 ft")).toBeVisible();
    await back(page);
  });

  await test.step("the next door takes a house number and the new position", async () => {
    await page
      .context()
      .setGeolocation({ ...geolocation, longitude: porch.lng + 0.0004 });
    await button(page, en.map.knock.action).click();
    await field(page, en.map.knock.number).fill("412");
    await button(page, en.common.outcome.no_answer).click();
    await expect(map.marker("412, No answer")).toBeVisible();
  });

  await test.step("a typed note is not lost unasked by opening the pin nearby", async () => {
    await button(page, en.map.knock.action).click();
    await field(page, en.visits.fields.note).fill("Dog in the yard");
    await row(page.getByRole("dialog"), /412/).click();
    await button(dialog(page), en.common.unsaved.action).click();
    await shown(page, en.pins.manage, { exact: true }).waitFor();
    await back(page);
  });

  const roof = { ...porch, lat: porch.lat + 30 * METRE };
  await map.longPress(roof);
  await setOffline(page, false);
  await expect
    .poll(() => company.rows("pins"))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          ...porch,
          accuracy: 9,
          status: "not_interested",
        }),
        expect.objectContaining({ address: "412", lng: porch.lng + 0.0004 }),
        expect.objectContaining({ ...roof, accuracy: null }),
        expect.objectContaining({ id: doors[0].pinId, doNotKnock: true }),
      ]),
    );

  const routeId = newId();
  await test.step("a route's stops are drawn and logged where their pins are hidden", async () => {
    const stops = [0, 40, 80].map((metres) => ({
      ...north(metres),
      id: newId(),
      address: `${metres + 1} Far St`,
    }));
    await push([
      ...stops.map(({ id, ...door }) =>
        change("dropPin", { ...door, pinId: id }),
      ),
      change("createRoute", {
        routeId,
        name: "Far",
        assigneeId: rep.id,
        start: ROOF,
        stops,
      }),
    ]);
    const line = async () => (await map.drawn()).lines[0]?.points;
    await expect.poll(line).toMatchObject(stops);
    await map.show(stops[0], 18);
    await map.press(stops[0]);
    await button(page, en.common.outcome.no_answer).click();
    await expect.poll(line).toMatchObject(stops.slice(1));
  });

  await test.step("a half-typed note outlives the route that is taken from under it", async () => {
    await row(page, "1 of 3 done").click();
    await button(page, en.visits.log).click();
    await field(page, en.visits.fields.note).fill("Back at six");
    await company.owner.save("deleteRoute", { routeId });
    await shown(page, en.routes.gone.title).waitFor();
    await button(page, en.common.outcome.no_answer).click();
    await expect
      .poll(() => company.rows("visits"))
      .toContainEqual(expect.objectContaining({ note: "Back at six" }));
  });
});
