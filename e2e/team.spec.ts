import { codeInLink } from "@hailstep/domain";
import { randomUUID } from "node:crypto";
import {
  box,
  button,
  choice,
  en,
  expect,
  field,
  mailTo,
  openFromMenu,
  picture,
  setOffline,
  shown,
  test,
} from "./support";

const { account, codes, common, team } = en;

async function codeFor(email, mails = 1) {
  await expect.poll(() => mailTo(email)).toHaveLength(mails);
  return codeInLink((await mailTo(email)).at(-1).text);
}
const row = (page, name) => page.getByRole("button", { name });

/** A browser has no `hailstep:` scheme, so the app starts at this address. */
async function openLink(page, code) {
  await page.evaluate((hash) => (location.hash = hash), `/invite?code=${code}`);
  await page.reload();
}

/** All that the preview keeps in the browser, as one text. */
const storedOn = (page) =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then((state) => JSON.stringify(state));

test("Acceptance 8: a revoked invite is no longer valid, and a pending one opens the map", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const [revoked, typed, linked] = [1, 2, 3].map(
    () => `${randomUUID()}@example.com`,
  );
  const admin = await openApp({ as: company.owner, company });
  await openFromMenu(admin, account.menu.Team);
  await button(admin, team.invite.title).click();
  const emails = field(admin, team.invite.emails);
  await emails.fill(`${revoked}, sam.example.com`);
  await button(admin, team.invite.send.one).click();
  await expect(
    shown(admin, "Not an e-mail address: sam.example.com"),
  ).toBeVisible();
  await emails.fill(`Sam <${revoked}>; ${typed}\n${linked.toUpperCase()}`);
  await button(admin, "Send 3 invites").click();
  await row(admin, revoked).click();
  const { id } = (await company.rows("invites")).find(
    (i) => i.email === linked,
  );
  await backend.db
    .doc(`workspaces/${company.id}/invites/${id}`)
    .update({ expiresAt: "2020-01-01T00:00:00.000Z" });
  await button(admin, team.invite.revoke).click();
  await expect(row(admin, linked)).toContainText(team.invite.expired);
  await row(admin, linked).click();
  await button(admin, team.invite.resend).click();
  await expect(shown(admin, team.invite.pending)).toHaveCount(2);

  const invitee = await openApp();
  await button(invitee, account.signIn.haveInvite).click();
  await field(invitee, team.accept.code).fill(await codeFor(revoked));
  await button(invitee, team.accept.action).click();
  await expect(shown(invitee, "Invite no longer valid")).toBeVisible();
  await field(invitee, team.accept.code).fill(
    (await codeFor(typed)).toLowerCase(),
  );
  await button(invitee, team.accept.action).click();
  await field(invitee, account.name.label).fill("Sample Invitee");
  await button(invitee, common.continue).click();
  await expect(
    invitee.getByRole("tab", { name: common.tabs.Map }),
  ).toBeVisible();
  await expect(row(admin, "Sample Invitee")).toContainText(typed);
  await row(admin, "Sample Invitee").click();
  await button(admin, team.giveTerritory).click();
  await expect(shown(admin, en.territories.none)).toBeVisible();

  await openLink(admin, await codeFor(linked, 2));
  await button(admin, team.accept.action).click();
  await expect(shown(admin, team.accept.switchTitle)).toBeVisible();
  expect(await company.rows("memberships")).toHaveLength(2);
  await button(admin, team.accept.switchAction).click();
  await expect(field(admin, account.name.label)).toBeVisible();
  await expect(shown(admin, codes.invite_invalid)).toHaveCount(0);
});

test("a removed rep's phone drops its copy when it connects, and the heir gets their deal and territory", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember("rep");
  const heir = await company.addMember("admin");
  await company.addTerritory(box(35.4, -97.6, 35.5, -97.5), [rep.id]);
  await rep.save("logOutcome", {
    pinId: randomUUID(),
    visitId: randomUUID(),
    outcome: "appointment",
    door: { lat: 35.45, lng: -97.55, address: "1 Sample St" },
  });
  const phone = await openApp({ as: rep, company });
  const page = await openApp({ as: company.owner, company });
  await openFromMenu(page, account.menu.Team);

  await row(page, "Sample admin").click();
  await button(page, team.role.change.rep).click();
  await button(page, team.role.changeAction).click();
  await expect(row(page, "Sample admin")).toContainText(team.noTerritory);

  await expect.poll(() => storedOn(phone)).toContain("1 Sample St");
  await setOffline(phone, true);
  await row(page, "Sample rep").click();
  await button(page, team.remove.start).click();
  await choice(page, "Sample admin").click();
  await button(page, team.remove.action).click();
  await expect(row(page, "Sample admin")).toContainText(team.territories.one);
  await expect
    .poll(() => company.rows("deals"))
    .toMatchObject([{ assigneeId: heir.id }]);

  await setOffline(phone, false);
  await expect(shown(phone, account.workspaces.none)).toBeVisible();
  await expect.poll(() => storedOn(phone)).not.toContain("1 Sample St");
});

test("members' addresses arrive in their rows and sheets, and move no row", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const { email } = await company.addMember("rep");
  // Wide enough that these long addresses take one line.
  const viewport = { width: 820, height: 1180 };
  const page = await openApp({ as: company.owner, company, viewport });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route("**/listTeam", (route) =>
    answered.then(() => route.fallback()),
  );
  await openFromMenu(page, account.menu.Team);
  const rep = row(page, "Sample rep");
  await rep.click({ trial: true });
  await expect(rep).not.toContainText(email);
  await picture(page, "team-waiting");
  const before = await rep.boundingBox();

  answer();
  await expect(rep).toContainText(email);
  expect(await rep.boundingBox()).toEqual(before);
  await rep.click();
  await expect(page.getByRole("dialog").getByText(email)).toBeVisible();
  await picture(page, "team-member");
});
