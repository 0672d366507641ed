import {
  button,
  choice,
  en,
  expect,
  field,
  openTab,
  setOffline,
  shown,
  test,
} from "./support";
import {
  ROOF,
  bookDeal,
  card,
  carryTo,
  column,
  liftCard,
  pickFiles,
  sharedPdf,
  tiles,
} from "./support/deals";
import { mapOn } from "./support/map";

const { codes, common, deals, evidence, photos, pins, visits } = en;

test("Acceptance 7: an appointment becomes a deal, gets photos offline, is won and exported", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  await company.owner.save("dropPin", { ...ROOF, pinId: "roof" });
  const page = await openApp({ as: company.owner, company });
  const map = mapOn(page);
  await map.show(ROOF);
  await map.marker(ROOF.address).waitFor();
  await map.press(ROOF);
  await button(page, pins.createAppointment).click();
  await field(page, visits.fields.name).fill("Pat Example");
  await button(page, common.save).click();
  await expect(card(page, "Pat Example.*Appointment")).toBeVisible();

  await setOffline(page, true);
  await pickFiles(page, photos.choose, 2);
  await expect(tiles(page, photos.states.queued)).toHaveCount(2);
  await page.reload();
  await openTab(page, common.tabs.Deals);
  await expect(card(column(page, "appointment"), "Pat Example")).toBeVisible();

  // Held at the right side, the card scrolls the board on until Won comes.
  await liftCard(page, "Pat Example");
  await page.mouse.move(380, 400, { steps: 8 });
  await expect(column(page, "lost")).toBeInViewport({ ratio: 0.9 });
  await carryTo(page, button(page, "Won, 0 deals"));
  await page.mouse.up();
  await card(column(page, "won"), "Pat Example").click();
  await expect(card(page, `.*${ROOF.address}`)).toContainText("Customer");

  await setOffline(page, false);
  await expect(tiles(page, photos.states.uploaded)).toHaveCount(2);
  await button(page, deals.parts.claim.add).click();
  await page.getByRole("radio", { name: "2.00 in hail" }).click();
  await button(page, common.save).click();
  await expect(shown(page, deals.fields.dateOfLoss)).toBeVisible();
  await expect
    .poll(() => company.row("pins", "roof"))
    .toMatchObject({ status: "customer", wasCustomer: true, photoCount: 2 });

  await button(page, evidence.list.add).click();
  await button(page, evidence.case.share).click();
  await expect(shown(page, evidence.case.noneChosen)).toBeVisible();
  await page.getByRole("checkbox", { name: /2.00 in hail.*Ground/ }).click();
  await button(page, evidence.case.all).click();
  const text = (await sharedPdf(page, evidence.case.share, "case")).join(" ");
  expect(text).toContain(`${ROOF.address} 35.490000, -97.545000`);
  expect(text).toMatch(/Sample Roofing.*0.84 mi away.*1. Roof.*2. Roof/);
});

test("cards are reordered, moved, edited and found, on two phones", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const rep = await company.addMember();
  const lee = await bookDeal(rep, "Lee Example");
  await bookDeal(company.owner, "Dana Example");
  const page = await openApp({ as: company.owner, company });
  const cards = (stage) => card(column(page, stage), "\\w+ Example");
  await openTab(page, common.tabs.Deals);

  await liftCard(page, "Dana Example");
  await carryTo(page, card(page, "Lee Example"));
  await page.mouse.up();
  await expect(cards("appointment")).toHaveText([/^Lee/, /^Dana/]);
  await button(page, "Move Dana Example to").click();
  await button(page, deals.move.up).click();
  await expect(cards("appointment")).toHaveText([/^Dana/, /^Lee/]);

  await liftCard(page, "Dana Example");
  await page.mouse.move(380, 400, { steps: 8 });
  await expect(column(page, "lost")).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();
  await button(page, deals.lost_price).click();
  await expect(cards("lost")).toHaveText([/^Dana.*Price/]);
  await button(page, common.undo).click();
  await expect(cards("appointment")).toHaveText([/^Dana/, /^Lee/]);

  await card(page, "Lee Example").click();
  await button(page, deals.parts.job.add).click();
  await field(page, deals.fields.value).fill("12.500");
  await button(page, common.save).click();
  await expect(shown(page, codes.amount_invalid)).toBeVisible();
  await rep.save("editDeal", { ...lee, noteId: "a", details: { roofAge: 18 } });
  await rep.save("addDealNote", { ...lee, noteId: "b", text: "Has a dog" });
  await field(page, deals.fields.value).fill("$12.5k");
  await button(page, common.save).click();
  await field(page, deals.notes.label).fill("Call first");
  await button(page, deals.notes.add).click();
  for (const text of ["18 years", "Has a dog", "Call first"]) {
    await expect(shown(page, text)).toBeVisible();
  }

  await test.step("Call dials the number without its punctuation", async () => {
    await page.evaluate(() =>
      navigation.addEventListener(
        "navigate",
        (leaving) => {
          leaving.preventDefault();
          window.handedOver = leaving.destination.url;
        },
        { once: true },
      ),
    );
    await button(page, common.call).click();
    expect(await page.evaluate("handedOver")).toBe("tel:4055550100");
  });

  await button(page, common.back).click();
  await expect(column(page, "appointment")).toContainText(/2\s*\$12,500/);
  await page.getByLabel(deals.board.search).fill("dana");
  await expect(cards("appointment")).toHaveText([/^Dana/]);
  await button(page, common.clear).click();
  await button(page, common.everyone).click();
  await choice(page, "Sample rep").click();
  await expect(cards("appointment")).toHaveText([/^Lee/]);

  await test.step("a double tap moves a deal by one stage", async () => {
    await card(page, "Lee Example").click();
    await button(page, "Move to Inspected").dblclick({ delay: 60 });
    await expect(button(page, "Move to Proposal")).toBeEnabled();
  });
});
