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
import { ROOF, bookDeal, card, pickFiles, tiles } from "./support/deals";

const { common, deals, photos, visits } = en;

test("F11, F12: photos hold up no other work, and a killed camera loses no note", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember();
  const { pinId } = await bookDeal(rep, "Pat Example");
  await rep.save("dropPin", { ...ROOF, pinId: "next-door" });
  const hidden = await bookDeal(company.owner, "Lee Example");
  await company.owner.save("reassignDeal", { ...hidden, assigneeId: rep.id });
  const geolocation = { latitude: 35.49, longitude: -97.54 };
  const page = await openApp({ as: rep, company, geolocation });
  await openTab(page, common.tabs.Deals);
  await test.step("a deal outside the rep's territories says why it takes none", async () => {
    await card(page, "Lee Example").click();
    await expect(shown(page, deals.deal.noPhotos)).toBeVisible();
    await button(page, common.back).click();
  });
  await card(page, "Pat Example").click();

  await field(page, deals.notes.label).fill("Soft metal is dented");
  const cameraOpening = page.waitForEvent("filechooser");
  await button(page, photos.take).click();
  await cameraOpening;
  await page.reload();
  await expect(shown(page, photos.interrupted.lost)).toBeVisible();
  await button(page, photos.interrupted.action).click();
  await expect(field(page, deals.notes.label)).toHaveValue(
    "Soft metal is dented",
  );

  let speedUp;
  const slowLink = new Promise((resolve) => (speedUp = resolve));
  await page.route("**/uploadPhoto", (route) =>
    slowLink.then(() => route.continue()),
  );
  await pickFiles(page, photos.choose, 10);
  await expect(shown(page, "10 photos added")).toBeVisible();
  await card(page, `.*${ROOF.address}`).click();
  await button(page, visits.log).click();
  await button(page, common.outcome.no_answer).click();
  await expect.poll(() => company.rows("visits")).toHaveLength(2);
  await company.owner.save("createRoute", {
    routeId: randomUUID(),
    name: "Sample walk",
    assigneeId: rep.id,
    start: { lat: ROOF.lat, lng: ROOF.lng },
    stops: [pinId, "next-door"].map((id) => ({ ...ROOF, id })),
  });
  await button(page, common.back).click();
  await button(page, common.back).click();
  await openTab(page, common.tabs.Routes);
  await expect(shown(page, "Sample walk").first()).toBeVisible();
  expect(await company.rows("photos")).toEqual([]);

  await openTab(page, common.tabs.Deals);
  await card(page, "Pat Example").click();
  await button(page, "See all (10)").click();
  await tiles(page, photos.states.queued).first().click();
  await button(page, photos.label.title).click();
  await field(page, photos.label.caption).fill("Dented gutter");
  await choice(page, photos.tag_gutter).click();
  await button(page, common.save).click();
  await button(page, photos.viewer.next).click();
  await expect(shown(page, "2 of 10")).toBeVisible();
  await button(page, photos.remove.action).click();
  await button(page, common.delete).click();

  speedUp();
  await expect(tiles(page, photos.states.uploaded)).toHaveCount(9);
  const captions = async () =>
    (await company.rows("photos")).map(({ caption }) => caption).sort();
  await expect.poll(captions).toEqual([...Array(8).fill(""), "Dented gutter"]);

  await pickFiles(page, photos.take, 1);
  await expect
    .poll(async () => (await company.rows("photos")).filter((p) => p.isDated))
    .toMatchObject([{ lat: 35.49, lng: -97.54 }]);
});
