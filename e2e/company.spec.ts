import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import {
  box,
  button,
  choice,
  en,
  expect,
  openFromMenu,
  setOffline,
  shown,
  test,
} from "./support";

const { account, codes, common, company: texts, reports } = en;
const DOOR = { lat: 35.46756, lng: -97.516428, address: "412 Sample St" };

const row = (page, name) =>
  page.getByRole("button", { name: new RegExp(`^${name}`) });
const agree = (page, action) =>
  button(page.getByRole("alertdialog"), action).click();
const doors = (page, count) =>
  page.getByRole("group", { name: `${reports.doors}: ${count}`, exact: true });
const knock = (phone, outcome, door = DOOR) =>
  phone.save("logOutcome", {
    pinId: randomUUID(),
    visitId: randomUUID(),
    outcome,
    door,
  });

async function downloadFrom(page, control) {
  const download = page.waitForEvent("download");
  await control.click();
  return readFile(await (await download).path(), "utf8");
}

/** A restore waits half a minute for pushes. This dates its pause back. */
async function skipWait({ db }, company) {
  const workspace = await db.doc(`workspaces/${company.id}`).get();
  const job = await db.doc(`jobs/${workspace.get("pausedBy")}`).get();
  const params = { ...JSON.parse(job.get("params")), pausedAt: 0 };
  await job.ref.update({ params: JSON.stringify(params), state: "queued" });
}

test("an owner reads and exports a report, restores a backup, and a rep's phone agrees", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember();
  const town = await company.addTerritory(box(35.4, -97.6, 35.5, -97.5), [
    rep.id,
  ]);
  await knock(rep, "appointment");
  await knock(company.owner, "no_answer", { ...DOOR, lat: 36 });
  const office = await openApp({ as: company.owner, company });

  await openFromMenu(office, account.menu.WorkspaceSettings);
  await row(office, texts.backups.title).click();
  await button(office, texts.backups.backUpNow).click();
  await office.getByRole("button", { name: /kB/ }).click();
  const file = await downloadFrom(
    office,
    button(office, texts.backups.download),
  );
  expect(JSON.parse(file).tables.visits).toHaveLength(2);

  await knock(rep, "interested");
  const phone = await openApp({ as: rep, company });
  await openFromMenu(phone, account.menu.Reports);
  await expect(doors(phone, 2)).toBeVisible();
  await button(office, texts.backups.restore).click();
  await expect(shown(office, "3 now, 2 after")).toHaveCount(2);
  await button(office, texts.restore.action).click();
  await agree(office, texts.restore.title);
  await expect(shown(office, texts.paused.restore)).toBeVisible();
  await skipWait(backend, company);
  await expect(shown(office, texts.backups.safety)).toBeVisible();

  await button(office, common.back).click();
  await row(office, reports.exports.title).click();
  const deals = row(office, reports.exports.names.deals);
  expect(await downloadFrom(office, deals)).toContain(
    "412 Sample St,35.46756,-97.516428",
  );

  await expect(doors(phone, 1)).toBeVisible();
  await setOffline(phone, true);
  await button(phone, reports.ownDay.previous).click();
  await expect(shown(phone, reports.ownDay.none)).toBeVisible();
  await button(phone, reports.ownDay.next).click();
  await expect(doors(phone, 1)).toBeVisible();

  await button(office, common.back).click();
  await button(office, common.back).click();
  await row(office, account.menu.Reports).click();
  await expect(doors(office, 2)).toBeVisible();
  await expect(shown(office, common.disclaimer.title)).toBeVisible();
  await button(office, reports.filters.allTerritories).click();
  await choice(office, town.name).click();
  await expect(doors(office, 1)).toBeVisible();
  const report = await downloadFrom(office, button(office, reports.export));
  expect(report).toContain(common.disclaimer.proof);

  await button(office, common.back).click();
  await row(office, account.menu.WorkspaceSettings).click();
  await row(office, texts.deleted.title).click();
  await office.getByLabel(texts.deleted.field).fill(DOOR.address);
  await button(office, texts.deleted.search).click();
  await button(office, texts.erase.confirmAction).click();
  await agree(office, texts.erase.confirmAction);
  await expect(shown(office, texts.erase.done)).toBeVisible();

  await button(office, common.back).click();
  await row(office, texts.activity.title).click();
  await expect(shown(office, "Sample Owner restored the backup")).toBeVisible();
  await expect(shown(office, "Sample Owner exported")).toHaveCount(2);

  // A deletion ends no Membership, so a phone goes by the workspace.
  const deletedAt = new Date().toISOString();
  await backend.db.doc(`workspaces/${company.id}`).update({ deletedAt });
  await setOffline(phone, false);
  await expect(shown(phone, account.workspaces.none)).toBeVisible();
});

test("Acceptance 10: after a transfer only the new owner can delete, and the old one can leave", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const admin = await company.addMember("admin");
  const [old, heir] = await Promise.all(
    [company.owner, admin].map(async (as) => {
      const page = await openApp({ as, company });
      await openFromMenu(page, account.menu.WorkspaceSettings);
      return page;
    }),
  );

  await row(old, texts.transfer.title).click();
  await row(old, "Sample admin").click();
  await agree(old, texts.transfer.action);
  await expect(shown(old, "Only the owner, Sample admin,")).toBeVisible();
  await expect(row(old, texts.delete.title)).toBeHidden();

  await row(heir, texts.delete.title).click();
  await button(heir, texts.delete.title).click();
  await expect(shown(heir, codes.typed_wrong)).toBeVisible();
  await heir.getByRole("textbox").fill(company.name);
  await button(heir, texts.delete.title).click();
  await expect(shown(old, account.workspaces.none)).toBeVisible();

  await button(heir, texts.takeBack.action).click();
  await agree(heir, texts.takeBack.action);
  await expect(shown(heir, "Long-press to add a pin")).toBeVisible();

  await old.reload();
  await row(old, company.name).click();
  await openFromMenu(old, account.menu.WorkspaceSettings);
  await row(old, texts.deleteAccount.title).click();
  await old.getByRole("textbox").fill(company.owner.email);
  await button(old, texts.deleteAccount.title).click();
  await expect(button(old, account.signIn.sendCode)).toBeVisible();

  await openFromMenu(heir, account.menu.WorkspaceSettings);
  await row(heir, texts.activity.title).click();
  await expect(
    shown(heir, "Former member transferred ownership"),
  ).toBeVisible();
});
