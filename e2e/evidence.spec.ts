import { keepSignal, signalOf } from "@hailstep/domain";
import { roofPicture, uploadRoofPhoto } from "../dev/sample/RoofPhotos";
import {
  button,
  en,
  expect,
  openFromMenu,
  openTab,
  shown,
  test,
} from "./support";
import { ROOF, bookDeal, card, sharedPdf } from "./support/deals";

const { common, evidence } = en;
const TITLE = `<b>Hail</b> & "wind" </title> $& %{page}`;
const CAPTION = `<img src=x> O'Neil's &amp; <!-- slope`;
const ADDRESS = `12 <i>Sample</i> St </p></article>`;

test("a case's PDF shows markup as typed, numbers its pages and tells of a changed record", async ({
  backend,
  openApp,
}) => {
  const company = await backend.addCompany();
  const { owner } = company;
  const door = { ...ROOF, address: ADDRESS };
  const { pinId } = await bookDeal(owner, "Pat Example", door);
  for (let index = 0; index < 40; index++) {
    await uploadRoofPhoto(owner, roofPicture(index, 160), {
      pinId,
      takenAt: `2026-05-04T15:${index + 10}:00.000Z`,
      caption: [CAPTION, "WEST SLOPE, WORN ".repeat(11)][index % 7] ?? "",
    });
  }

  // The case holds the report as it read before its source revised it.
  const { docs } = await backend.db
    .collection("stormSignals")
    .where("isSample", "==", true)
    .get();
  const report = docs
    .map((stored) => signalOf(stored.data()))
    .find(({ kind, magnitude }) => kind === "report" && magnitude === 2);
  const url = "https://example.com/report?id=1&day=2";
  const sources = [{ ...report.sources[0], magnitude: 1.5, url }];
  const signals = [keepSignal({ ...report, magnitude: 1.5, sources }, ROOF)];
  const saved = { pinId, caseId: "case", title: TITLE, signals, photoIds: [] };
  await owner.save("saveCase", saved);

  const page = await openApp({ as: owner, company });
  await openTab(page, common.tabs.Deals);
  await card(page, "Pat Example").click();
  const history = await sharedPdf(page, evidence.shareHistory, "history");
  expect(history).toEqual([expect.stringContaining(ADDRESS)]);
  expect(history[0]).toContain("2.00 in hail");

  await button(page, common.back).click();
  await openFromMenu(page, evidence.list.title);
  await page.getByRole("button", { name: TITLE }).click();
  await expect(shown(page, "it now reads 2.00 in hail")).toBeVisible();
  const [bare, ...more] = await sharedPdf(page, evidence.case.share, "case-0");
  expect(more).toEqual([]);
  const { provider, product, originalId } = sources[0];
  for (const text of [TITLE, ADDRESS, provider, product, originalId, url]) {
    expect(bare).toContain(text);
  }
  expect(bare).toMatch(/1.50 in hail.*0.84 mi.*Preliminary.*now reads 2.00 in/);

  await button(page, evidence.case.renew).click();
  await button(page, evidence.case.all).click();
  const full = (await sharedPdf(page, evidence.case.share, "case-40")).join();
  expect(full).toContain(`1. ${CAPTION} Taken May 4, 2026, 10:10 AM CDT`);
  expect(full).toContain("40. Roof Taken May 4, 2026, 10:49 AM CDT");
  expect(full).not.toContain("1.50 in hail");
});
