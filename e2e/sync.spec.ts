import { randomUUID } from "node:crypto";
import {
  button,
  en,
  expect,
  field,
  openFromMenu,
  setOffline,
  shown,
  signIn,
  test,
} from "./support";
import { mapOn } from "./support/map";
import { addStreet, house } from "./support/street";

const { common, sync } = en;
const { outcome } = common;

const synced = (page) =>
  expect(shown(page, sync.headline.synced, { exact: true })).toBeVisible();

async function showList(page) {
  await mapOn(page).show(house(102), 17);
  await button(page, en.map.showList).click();
}

const openPin = (page, number) =>
  page
    .getByRole("button", { name: `${number} Elm St` })
    .first()
    .click();

async function logAt(page, number, chosen, note?) {
  const sheet = page.getByRole("dialog");
  await openPin(page, number);
  await button(page, en.visits.log).click();
  await button(sheet, chosen).click();
  if (note) {
    await field(sheet, en.visits.fields.note).fill(note);
    await button(sheet, common.save).click();
  }
  await expect(sheet).toBeHidden();
  await button(page, common.back).click();
}

test("Acceptance 5: an outcome logged offline outlasts a reload, and reaches the admin", async ({
  backend,
  openApp,
}) => {
  const { company, rep, stops } = await addStreet(backend, 3);
  const page = await openApp({ as: rep, company });
  const admin = await openApp({ as: company.owner, company });
  await synced(page);
  await setOffline(page, true);
  await showList(page);
  await logAt(page, 101, outcome.no_answer);
  await expect(shown(page, "Offline – 1 change queued")).toBeVisible();

  await test.step("F20: a start with no connection works, and explains the imagery", async () => {
    await page.reload();
    await expect(shown(page, "Offline – 1 change queued")).toBeVisible();
    await expect(shown(page, en.map.notes.offline)).toBeVisible();
    await showList(page);
    await logAt(page, 102, outcome.interested, "Wants a quote");
    expect(await company.rows("visits")).toEqual([]);
  });

  await company.owner.save("logOutcome", {
    pinId: stops[1].id,
    visitId: randomUUID(),
    outcome: "not_interested",
  });
  await showList(admin);
  await openPin(admin, 101);
  await expect(shown(admin, en.visits.history.empty)).toBeVisible();
  await button(page, "Offline – 2 changes queued").click();
  await expect(shown(page, "Outcome logged: Interested")).toBeVisible();
  await setOffline(page, false);
  await expect(shown(admin, /Sample rep/)).toBeVisible();

  await test.step("F6: the rep is told why the status differs", async () => {
    await expect(shown(page, en.codes.status_conflict)).toBeVisible();
    await expect(shown(page, "“Wants a quote”")).toBeVisible();
    await button(page, sync.understood).click();
    await synced(page);
  });
});

test("a rep's queue outlasts a sign-out, a refusal and a lost sign-in", async ({
  backend,
  openApp,
}) => {
  const { company, rep } = await addStreet(backend, 3);
  const second = await company.addMember();
  const elsewhere = await backend.addCompany("Other Roofing", rep);
  const page = await openApp({ as: rep, company });
  const notes = async () =>
    (await company.rows("visits")).map(({ note }) => note).sort();
  const enter = ({ name }) => page.getByRole("button", { name }).click();
  async function signOut(warning) {
    await openFromMenu(page, en.account.menu.Settings);
    await page.getByRole("button", { name: /^Sign out/ }).click();
    await expect(shown(page, warning)).toBeVisible();
    await button(page, en.account.signOut).click();
    await field(page, en.account.signIn.email).waitFor();
  }

  await test.step("F10: the next user sends none of it, and it lands where it was made", async () => {
    await synced(page);
    await setOffline(page, true);
    await showList(page);
    await logAt(page, 101, outcome.interested, "First");
    await signOut(en.settings.signOut.unsent.one);
    await setOffline(page, false);
    await signIn(page, second.email);
    await enter(company);
    await synced(page);
    await expect(shown(page, en.map.empty)).toBeVisible();
    expect(await notes()).toEqual([]);

    await signOut(en.settings.signOut.message);
    await signIn(page, rep.email);
    await enter(elsewhere);
    await expect.poll(notes).toEqual(["First"]);
    await openFromMenu(page, elsewhere.name);
    await enter(company);
  });

  await test.step("F2: failed changes keep their notes, for Retry or Discard", async () => {
    await page.route("**/pushChanges", (route) => {
      const sent = route.request().postData();
      return route.continue({
        postData: sent?.replaceAll('"format":1', '"format":2'),
      });
    });
    await showList(page);
    await logAt(page, 102, outcome.interested, "Wrong house");
    await logAt(page, 103, outcome.interested, "Second");
    await button(page, "2 changes failed").click();
    await expect(shown(page, en.codes.unknown_format)).toHaveCount(2);
    await page.unroute("**/pushChanges");

    await button(page, sync.discard.action).first().click();
    await expect(shown(page, sync.discard.message)).toContainText(
      "Wrong house",
    );
    await button(page, sync.discard.action).last().click();
    await expect(shown(page, "1 change failed")).toBeVisible();
  });

  await test.step("when Firebase drops the user, they sign in again in place", async () => {
    await page.evaluate(
      () => void indexedDB.deleteDatabase("firebaseLocalStorageDb"),
    );
    await page.reload();
    await page.getByRole("button", { name: sync.headline.signed_out }).click();
    await signIn(page, rep.email);
    await button(page, sync.retryAll).click();
    await synced(page);
    expect(await notes()).toEqual(["First", "Second"]);
  });
});
