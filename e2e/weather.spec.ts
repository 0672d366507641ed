import { randomUUID } from "node:crypto";
import { alertStorms } from "../apps/functions/src/weather/alerts/alertStorms";
import { createPhoneNotifier } from "../apps/functions/src/inbox/PhoneNotifier";
import { pushAll } from "../dev/sample/Crew";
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

const { weather, inbox } = en;
// A final hail report among the sample storms lies two miles north of this roof.
const ROOF = { lat: 35.46756, lng: -97.516428 };

const row = (page, name) => page.getByRole("button", { name });
const dropPins = (phone, lats, lng = ROOF.lng) =>
  pushAll(
    phone,
    lats.map((lat) =>
      phone.change("dropPin", {
        lat,
        lng,
        pinId: randomUUID(),
        address: null,
      }),
    ),
  );

test("Acceptance 3 and 4: a roof shows hail 2.00 mi away, whose signal shows its lineage and finds pins", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  await dropPins(company.owner, [ROOF.lat, 35.49, 35.5, 35.6]);
  // With a crowd just out of range, the nearest route's worth is fetched first.
  await dropPins(company.owner, Array(60).fill(35.475));
  await dropPins(company.owner, Array(940).fill(35.563), -97.434);
  const page = await openApp({ as: company.owner, company });
  await mapOn(page).show(ROOF);
  await mapOn(page)
    .marker(/35\.467560/)
    .click();

  await row(page, /1\.50 in hail.*Final.*2\.00 mi away · Score 68/).click();
  await expect(shown(page, weather.signal.caution)).toBeInViewport();
  for (const text of [
    "Storm Events Database",
    "Daily storm reports",
    "1.25 in became 1.50 in",
    "Distance, 2.00 mi",
    en.common.disclaimer.affiliation,
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(shown(page, "Hailstep sample data")).toHaveCount(2);
  await expect(shown(page, weather.lineage.retrieved)).toHaveCount(2);
  await expect(button(page, weather.lineage.open)).toHaveCount(0);

  await button(page, "Find pins within 5 miles").click();
  await expect(shown(page, "62+ pins to knock")).toBeVisible();
  await button(page, weather.find.more).click();
  await expect(shown(page, "63 pins to knock")).toBeVisible();
  await choice(page, "1 mi").click();
  await expect(shown(page, "2 pins to knock")).toBeVisible();
  await button(page, weather.find.route).click();
  await expect(shown(page, "2 stops").first()).toBeVisible();
});

test("an admin watches a town, is alerted to its storm, and canvasses it", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  await dropPins(company.owner, [35.48, 35.49, 35.5, 35.7]);
  const page = await openApp({ as: company.owner, company });
  await openTab(page, en.common.tabs.Storms);
  await expect(row(page, /3″ Plano, TX/)).toBeVisible();
  await page.getByLabel(weather.watch.search).fill("oklahoma city");
  await button(page, "Oklahoma City, OK").click();

  const best = row(
    page,
    /^2″.*Radar \+ 4 reports.*3 pins · 3 unknocked · 0 past customers/,
  );
  await expect(best).toBeVisible();
  await expect(row(page, /Plano/)).toHaveCount(0);
  await expect(row(page, /Norman/)).toBeVisible();
  await row(page, weather.watch.title).click();
  await row(page, /50 miles around/).click();
  await field(page, weather.watch.name).fill("Downtown");
  await button(page, en.common.close).click();
  await expect(shown(page, en.common.unsaved.title)).toBeVisible();
  await expect(choice(page, "10 mi")).toBeHidden();
  await button(page, en.common.cancel).click();
  await choice(page, "10 mi").click();
  await button(page, en.common.done).click();
  await expect(row(page, "Downtown 10 miles around")).toBeVisible();
  await button(page, en.common.back).click();
  await expect(best).toBeVisible();
  await expect(row(page, /Norman/)).toHaveCount(0);

  const { docs } = await backend.db
    .collection("storms")
    .where("isSample", "==", true)
    .where("hailReports", "==", 4)
    .get();
  const notifier = createPhoneNotifier(backend.db);
  await alertStorms.step({ stormIds: [docs[0].id] }, null, {
    ...backend.server,
    notifier,
  });
  await expect(button(page, inbox.open)).toBeVisible();
  await openFromMenu(page, en.account.menu.Inbox);
  await button(page, inbox.alerts.title).click();
  await page
    .getByRole("switch", { name: inbox.alerts.mail, checked: true })
    .click();
  await expect(
    page.getByRole("switch", { name: inbox.alerts.mail }),
  ).not.toBeChecked();

  await setOffline(page, true);
  await page.reload();
  await openFromMenu(page, en.account.menu.Inbox);
  await row(page, /Hail up to 2\.00 in.*watch area Downtown.*New/).click();
  await button(page, weather.storm.canvass).click();
  await button(page, weather.find.route).click();
  await expect(shown(page, "3 stops").first()).toBeVisible();
});

test("once the schedules have stopped, storms stay, with a notice that they may be stale", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const today = new Date(Date.now() + 3 * 86_400_000).toISOString();
  const page = await openApp({ as: company.owner, company, today });
  await openTab(page, en.common.tabs.Storms);
  await expect(
    shown(page, /data may be stale, last updated .+ ago/),
  ).toBeVisible();
  await expect(row(page, /Plano, TX/)).toBeVisible();
});
