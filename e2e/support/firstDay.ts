import { codeInLink } from "@hailstep/domain";
import { randomUUID } from "node:crypto";
import { expect, mailTo, setOffline, signIn } from ".";
import { SAMPLE_HOUSES } from "../../dev/sample/Houses";
import { findersOn } from "../../dev/tour/Stop";
import { mapOn } from "./map";

/** Someone on a phone of their own, each of whose screens is inspected. */
function personOn({ page, texts, visit }, role) {
  const find = findersOn(page, texts);
  const { account, common } = texts;
  const back = () => find.button(common.back).click();
  const see = (name, by?) =>
    visit({ name: `${role}: ${name}` }, async () => {
      await by?.click();
      const loading = page.getByRole("progressbar", { name: common.loading });
      await expect(loading).toHaveCount(0);
    });
  const tip = (name) => page.getByRole("button", { name });
  return {
    ...find,
    back,
    see,
    tip,
    async takeTip(title) {
      const isFolded = !(await tip(title).innerText()).includes(title);
      await tip(title).click();
      if (isFolded) await page.getByRole("dialog").getByText("›").click();
    },
    async giveName() {
      await find.field(account.name.label).fill(`Sample ${role}`);
      await find.button(common.continue).click();
    },
    async seeTabs(when) {
      for (const name of ["Storms", "Routes", "FollowUps", "Deals", "Map"]) {
        await see(`${name}, ${when}`, find.tab(common.tabs[name]));
      }
    },
    async seeMenu(when, names) {
      await see(`Menu, ${when}`, find.button(account.menu.title));
      for (const name of names) {
        await see(`${name}, ${when}`, find.button(account.menu[name]));
        await back();
      }
      await back();
    },
  };
}

const PERSONAL = ["Inbox", "Reports", "Sync"];
const OFFICE = ["Team", "Territories", "Imports", "EvidenceCases"];

async function found(owner) {
  const { page, texts, button, field, text, see } = owner;
  const { workspaces } = texts.account;
  await signIn(page, `${randomUUID()}@example.com`, texts);
  await owner.giveName();
  await text(workspaces.none).waitFor();
  await see("Workspaces");
  await field(workspaces.name).fill("First Day Roofing");
  await button(workspaces.create).click();
  await owner.tip(texts.map.empty).waitFor();
  await owner.seeTabs("empty");
  await owner.seeMenu("empty", [...PERSONAL, ...OFFICE]);
}

async function invite(owner, rep) {
  const { account, team } = owner.texts;
  const email = `${randomUUID()}@example.com`;
  for (const label of [account.menu.title, account.menu.Team]) {
    await owner.button(label).click();
  }
  await owner.button(team.invite.title).click();
  await owner.field(team.invite.emails).fill(email);
  await owner.button(team.invite.send.one).click();
  await owner.text(team.invite.pending).waitFor();
  await owner.see("Team, invited");
  await owner.back();
  await owner.back();

  await expect.poll(() => mailTo(email)).toHaveLength(1);
  const [mail] = await mailTo(email);
  await rep.button(account.signIn.haveInvite).click();
  await rep.field(team.accept.code).fill(codeInLink(mail.text));
  await rep.button(team.accept.action).click();
  await rep.giveName();
}

/** The map's own advice has to end somewhere, though there is no pin yet. */
async function startFromStorm({ texts, button, see, takeTip }) {
  await takeTip(texts.map.empty);
  await see("Storm, no pins", button(/^2″ Oklahoma City/));
  await see("Canvass, no pins", button(texts.weather.storm.canvass));
  await see("Map, at the storm", button(texts.weather.find.toMap));
}

async function handOutRoute({ page, texts, button, text, see, tip, takeTip }) {
  const roofs = SAMPLE_HOUSES.slice(50, 53);
  const map = mapOn(page);
  for (const roof of roofs) {
    await map.show(roof, 17);
    await map.longPress(roof);
  }
  await tip(texts.map.next.firstRoute).waitFor();
  await see("Map, first pins");
  await takeTip(texts.map.next.firstRoute);
  await see("RouteBuilder");
  await see("Assigning", page.getByRole("checkbox", { name: "Sample rep" }));
  await button(texts.routes.save.one).click();
  await text(texts.routes.assignedTo).waitFor();
  await see("Route handed out");
}

/** A new owner goes from nothing to a first route, and a new rep walks it. */
export async function firstDay(openPhone) {
  const owner = personOn(await openPhone(), "owner");
  const rep = personOn(await openPhone(), "rep");
  const { common, map, sync } = rep.texts;
  await found(owner);
  await invite(owner, rep);
  await rep.seeTabs("empty");
  await startFromStorm(owner);
  await handOutRoute(owner);

  const route = rep.button(`%{name}${map.next.walk}`);
  await route.waitFor();
  await rep.see("Map, with a route");
  await rep.see("RouteRunner", route);
  await setOffline(rep.page, true);
  await rep.button(common.outcome.no_answer).click();
  await rep.text(sync.headline.queued.one).waitFor();
  await rep.see("RouteRunner, offline");
  await rep.back();
  await rep.seeTabs("offline");
  await rep.seeMenu("offline", PERSONAL);

  await owner.back();
  await setOffline(owner.page, true);
  await owner.seeMenu("offline", ["Reports", ...OFFICE]);
}
