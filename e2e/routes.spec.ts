import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import {
  button,
  choice,
  en,
  expect,
  field,
  openTab,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";
import { addStreet, house, nextStop } from "./support/street";

const handles = (page) => page.getByRole("button", { name: /^Drag / });
const numbersIn = (page) => () =>
  handles(page).evaluateAll((all) =>
    all.map((handle) => Number(/\d+/.exec(handle.ariaLabel)[0])),
  );

async function buildFromAll(page, count) {
  await mapOn(page).show(house(146), 16);
  await button(page, en.map.showList).click();
  await expect(shown(page, `${count} pins`, { exact: true })).toBeVisible();
  await button(page, en.map.select.start).click();
  await button(page, en.map.select.all).click();
  await button(page, `Build route (${count})`).click();
}

test("Acceptance 6: ten selected pins become ten ordered stops with a mileage", async ({
  backend,
  openApp,
}) => {
  const { company, rep, stops } = await addStreet(backend, 10);
  const viewport = { width: 430, height: 1500 };
  const page = await openApp({ as: rep, company, viewport });
  const order = numbersIn(page);
  async function startAt(number) {
    await page
      .getByRole("button", { name: new RegExp(`^\\d+ ${number} Elm`) })
      .click();
    await button(page, en.routes.stop.start).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await buildFromAll(page, 10);

  await test.step("with location denied, the start is a pin", async () => {
    await expect(shown(page, en.routes.start.noLocation)).toBeVisible();
    await choice(page, en.routes.start.here).click();
    await expect(choice(page, en.routes.start.here)).not.toBeChecked();
    await startAt(101);
    await expect.poll(order).toEqual(range(101, 111));
    await expect(shown(page, "10 stops")).toBeVisible();
    await expect(shown(page, "0.22 mi straight-line")).toBeVisible();
  });

  await test.step("F24: By street walks one side and then the other", async () => {
    await choice(page, en.routes.order.street).click();
    await expect
      .poll(order)
      .toEqual([101, 103, 105, 107, 109, 110, 108, 106, 104, 102]);
    await page.getByRole("radio", { name: /^Shorten by \d+ ft/ }).click();
    await expect.poll(order).toEqual(range(101, 111));
  });

  await test.step("Best doors leaves out a door that was just knocked", async () => {
    const best = page.getByRole("switch", { name: en.routes.best.label });
    const visit = { pinId: stops[9].id, visitId: randomUUID() };
    await company.owner.save("logOutcome", { ...visit, outcome: "no_answer" });
    await best.click();
    await expect.poll(order).toEqual(range(101, 110));
    await best.click();
  });

  await test.step("a stop is dragged to the top", async () => {
    const to = await handles(page).first().boundingBox();
    await handles(page).nth(2).hover();
    await page.mouse.down();
    await page.waitForTimeout(300);
    await page.mouse.move(to.x + to.width / 2, to.y + to.height / 2, {
      steps: 12,
    });
    await page.mouse.up();
    await expect.poll(order).toEqual([103, 101, 102, ...range(104, 111)]);
  });

  await button(page, en.routes.saveDraft.one).click();
  await button(page, en.routes.menu.start).click();
  await expect(nextStop(page)).toHaveText("103 Elm St");
  await expect
    .poll(() => company.rows("routes"))
    .toMatchObject([
      { name: expect.stringMatching(/^Elm St, /), status: "active" },
    ]);
});

test("an admin shares 130 doors between two reps, one of whom cannot see them", async ({
  backend,
  openApp,
}) => {
  const { company, rep } = await addStreet(backend, 130);
  const newcomer = await company.addMember(
    "rep",
    await backend.addUser("Sample newcomer"),
  );
  const geolocation = { latitude: 35.4675, longitude: -97.517 };
  const page = await openApp({ as: company.owner, company, geolocation });
  const stopsFor =
    ({ id }) =>
    async () =>
      (await company.rows("routes"))
        .filter(({ assigneeId }) => assigneeId === id)
        .flatMap(({ stops }) => stops);
  await buildFromAll(page, 130);

  await expect(choice(page, en.routes.start.here)).toBeChecked();
  await expect(button(page, "Save 3 routes")).toBeVisible();
  await field(page, en.routes.name).fill("Elm");
  await page.getByRole("checkbox", { name: "Sample rep" }).click();
  await page.getByRole("checkbox", { name: "Sample newcomer" }).click();
  const warning = shown(page, /^Sample newcomer can't see the pins of/);
  await expect(warning).toContainText("65 stops");
  await button(page, en.routes.hidden.draw).click();
  await expect(warning).toBeHidden();
  await button(page, "Save 4 routes").click();
  await expect.poll(stopsFor(rep)).toHaveLength(65);
  await expect.poll(stopsFor(newcomer)).toHaveLength(65);
  const inbox = backend.db.collection(`users/${rep.id}/inbox`);
  await expect.poll(async () => (await inbox.get()).size).toBe(2);

  await button(page, "Options for Elm (1/4)").click();
  await choice(page, "Sample newcomer").click();
  await expect.poll(stopsFor(newcomer)).not.toHaveLength(65);
  await button(page, en.common.close).click();
  await page.getByRole("button", { name: /^Elm \(1\/4\)/ }).click();
  await expect(shown(page, "Assigned to Sample newcomer")).toBeVisible();
  await button(page, "Options for Elm (1/4)").click();
  await button(page, en.routes.menu.delete).click();
  await button(page, en.common.delete).click();
  await expect.poll(() => company.rows("routes")).toHaveLength(3);
});

test("follow-ups are grouped by local day, reminded of, moved, done and routed", async ({
  backend,
  openApp,
}) => {
  const { company, rep, stops } = await addStreet(backend, 4);
  const page = await openApp({
    as: rep,
    company,
    today: "2040-03-10T21:30-06:00",
  });
  const rows = page.getByRole("group", { name: /Elm St$/ });
  const row = (number) => rows.filter({ hasText: `${number} Elm St` });
  const heading = (name) => page.getByRole("heading", { name, exact: true });
  await page.clock.install();
  await openTab(page, en.common.tabs.FollowUps);
  await expect(shown(page, "No follow-ups")).toBeVisible();

  for (const [index, time] of ["00:30", "17:00", "18:00", "10:00"].entries()) {
    const at = new Date(`2040-03-11T${time}-06:00`).toISOString();
    await rep.save("logOutcome", {
      pinId: stops[index].id,
      visitId: randomUUID(),
      ...(index < 3
        ? { outcome: "come_back", followUpAt: at }
        : { outcome: "appointment", appointmentAt: at }),
    });
  }

  await test.step("F25: tomorrow's are upcoming until local midnight", async () => {
    await expect(rows).toHaveCount(4);
    await expect(row(101)).toContainText("Tomorrow, 12:30 AM");
    await expect(heading("Upcoming")).toBeVisible();
    await expect(heading("Today")).toBeHidden();
    await page.clock.fastForward("02:35:00");
    await expect(heading("Today")).toBeVisible();
    await expect(heading("Upcoming")).toBeHidden();
    await expect(row(104)).toContainText("Appointment");
  });

  await page.clock.fastForward("11:00");
  await expect(shown(page, "Follow-up at 12:30 AM · 101 Elm St")).toBeVisible();

  await button(row(101), en.common.done).click();
  await expect(row(101)).toBeHidden();
  await button(page, en.common.undo).click();
  await button(row(101), en.followUps.reschedule).click();
  await choice(page, en.followUps.quick.saturday).click();
  await button(page, en.common.save).click();
  await expect(row(101)).toContainText("Sat, Mar 17, 2040, 10:00 AM");

  await button(page, en.followUps.routeToday).click();
  await choice(page, en.routes.order.given).click();
  await button(page, en.routes.save.one).click();
  await expect(nextStop(page)).toHaveText("102 Elm St");
  await expect(shown(page, "0 of 2")).toBeVisible();
});
