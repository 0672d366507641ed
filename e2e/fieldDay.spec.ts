import { range } from "es-toolkit";
import {
  button,
  choice,
  en,
  expect,
  field,
  openFromMenu,
  openTab,
  setOffline,
  shown,
  test,
} from "./support";
import { mapOn } from "./support/map";
import { addStreet, nextStop } from "./support/street";

const phone = {
  viewport: { width: 360, height: 740 },
  reducedMotion: "reduce",
};
const { outcome } = en.common;

async function openRoute(page) {
  await openTab(page, en.common.tabs.Routes);
  await page.getByRole("button", { name: /^Elm walk/ }).click();
}

test("a rep works a route through every outcome", async ({
  backend,
  openApp,
}) => {
  const { company, rep, assignRoute } = await addStreet(backend, 10);
  await assignRoute();
  const page = await openApp({ as: rep, company, ...phone });
  const sheet = page.getByRole("dialog");
  const note = field(sheet, en.visits.fields.note);
  const save = button(sheet, en.common.save);
  async function logAt(number, chosen) {
    await expect(sheet).toBeHidden();
    await button(page, `Log outcome at ${number} Elm St`).click();
    await button(sheet, chosen).click();
  }
  async function fromMenu(name) {
    await expect(sheet).toBeHidden();
    await page.getByRole("button", { name: /^Options for/ }).click();
    await sheet.getByRole("button", { name }).click();
  }
  await test.step("opening the route reads its message, and the next stop opens its pin", async () => {
    const bell = page.getByRole("button", { name: en.inbox.unread.one });
    await bell.waitFor();
    await openRoute(page);
    await shown(page, en.routes.next.noVisit).click();
    await button(page, en.pins.createAppointment).waitFor();
    await button(page, en.common.back).click();
    await button(page, en.common.back).click();
    await button(page, en.routes.new).waitFor();
    await expect(bell).toBeHidden();
  });
  await openRoute(page);

  await test.step("F23: No answer on stop 3 takes two taps, and stop 4 is next", async () => {
    await logAt(103, outcome.no_answer);
    await expect(sheet).toBeHidden();
    await expect(nextStop(page)).toHaveText("104 Elm St");
  });

  await test.step("a double tap logs one door, and Undo goes back to it", async () => {
    await button(page, outcome.not_interested).dblclick();
    await expect(nextStop(page)).toHaveText("105 Elm St");
    await button(page, en.common.undo).click();
    await expect(nextStop(page)).toHaveText("104 Elm St");
    await button(page, outcome.no_answer).click();
    await button(page, en.routes.skip).click();
    await expect(nextStop(page)).toHaveText("106 Elm St");
  });

  await test.step("Acceptance 11: Come back needs a date, and a note has a limit", async () => {
    await logAt(101, outcome.come_back);
    await note.fill("x".repeat(1001));
    await save.click();
    await expect(sheet.getByRole("alert")).toHaveText([
      "Pick a follow-up date",
      "A note holds up to 1,000 characters",
    ]);
    await choice(sheet, en.followUps.quick.tomorrow).click();
  });

  await test.step("a half-typed note survives a stray close and a kill", async () => {
    await note.fill("Ask for the own");
    await button(sheet, en.common.close).click();
    await expect(sheet).toBeHidden();
    await button(page, en.common.cancel).click();
    await expect(note).toHaveValue("Ask for the own");
    await page.reload();
    await expect(note).toHaveValue("Ask for the own");
  });

  await test.step("F9: a failed write shows an error and keeps the form filled", async () => {
    await expect(shown(page, en.sync.headline.synced)).toBeVisible();
    const put = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException("Full", "QuotaExceededError");
      };
    });
    await save.click();
    await expect(sheet.getByRole("alert")).toContainText(en.codes.storage_full);
    await expect(note).toHaveValue("Ask for the own");
    await put.evaluate((it) => void (IDBObjectStore.prototype.put = it));
    await save.click();
    await openRoute(page);
  });

  await test.step("F7: three taps on Save book one appointment", async () => {
    await logAt(102, outcome.appointment);
    await choice(sheet, en.followUps.quick.saturday).click();
    await field(sheet, en.visits.fields.name).fill("Pat Example");
    await save.click({ clickCount: 3 });
    await expect
      .poll(() => company.rows("deals"))
      .toMatchObject([{ contactName: "Pat Example" }]);
  });

  await test.step("F22: a clashing appointment at the wrong house is undone", async () => {
    await logAt(106, outcome.appointment);
    await choice(sheet, en.followUps.quick.saturday).click();
    await expect(sheet).toContainText(
      "Clashes with your 10:00 AM appointment at 102 Elm St",
    );
    await save.click();
    await expect(sheet).toBeHidden();
    await button(page, en.common.undo).click();
    await expect(shown(page, "4 of 10")).toBeVisible();
  });

  await test.step("the rest is re-ordered from the far end", async () => {
    await page.context().grantPermissions(["geolocation"]);
    await page
      .context()
      .setGeolocation({ latitude: 35.4679, longitude: -97.514 });
    await fromMenu(en.routes.menu.fromHere);
    await expect(nextStop(page)).toHaveText("110 Elm St");
  });

  await test.step("the no-answers get a second pass", async () => {
    await fromMenu(en.routes.menu.finish);
    await expect(sheet).toBeHidden();
    await button(page, "Second pass: 2 no-answers").click();
    await expect(nextStop(page)).toHaveText("103 Elm St");
    await expect(shown(page, /^Last visit: No answer/)).toBeVisible();
  });

  await expect.poll(() => company.rows("routes")).toHaveLength(2);
  expect(await company.rows("visits")).toHaveLength(4);
  expect(await company.rows("deals")).toHaveLength(1);
  expect(await company.rows("followUps")).toMatchObject([
    { note: "Ask for the own" },
  ]);

  await test.step("Navigate hands over the exact coordinate", async () => {
    const leaving = page.waitForRequest(/maps\/dir/);
    await button(page, en.common.navigate).click();
    expect((await leaving).url()).toContain(
      "destination=35.467500%2C-97.515960",
    );
  });
});

test("F18: 60 stops and 20 unpinned doors are logged offline, with no map", async ({
  backend,
  openApp,
}) => {
  const { company, rep, stops, assignRoute } = await addStreet(backend, 60);
  await assignRoute();
  const at = (door) => ({
    latitude: 35.469,
    longitude: -97.5164 + door * 0.0003,
  });
  const page = await openApp({
    as: rep,
    company,
    ...phone,
    geolocation: at(0),
  });
  await openRoute(page);
  await expect(shown(page, "0 of 60")).toBeVisible();
  await setOffline(page, true);
  await page.clock.install();
  await expect(mapOn(page).element).toBeHidden();

  for (const { address } of stops) {
    await expect(nextStop(page)).toHaveText(address);
    await page.clock.fastForward(1000);
    await button(page, outcome.no_answer).click();
  }
  await expect(shown(page, en.routes.complete)).toBeVisible();

  await button(page, en.common.back).click();
  await openTab(page, en.common.tabs.Map);
  for (const door of range(20)) {
    await page.context().setGeolocation(at(door));
    await button(page, en.map.knock.action).click();
    await button(page, outcome.no_answer).click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await expect(shown(page, "Offline – 80 changes queued")).toBeVisible();
  expect(await company.rows("visits")).toEqual([]);

  await setOffline(page, false);
  await expect.poll(() => company.rows("visits")).toHaveLength(80);
  const admin = await openApp({ as: company.owner, company });
  await openFromMenu(admin, en.account.menu.Reports);
  await expect(shown(admin, "80", { exact: true }).first()).toBeVisible();
});
