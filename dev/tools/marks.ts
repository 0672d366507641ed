import {
  MARK_SIZE,
  PIN_MARKS,
  SMALL_MARK_SIZE,
  strokesOf,
} from "@hailstep/mobile/src/lib/map/Marks";
import { chromium } from "@playwright/test";
import { launchOptions } from "../browser/Launch";
import { fromRoot, runTool } from "../stack/Tool";

const SIZES = { full: MARK_SIZE, small: SMALL_MARK_SIZE };
const DENSITIES = { "": 1, "@2x": 2, "@3x": 3 };

// Draws each status as the images that a phone's map takes for its markers.
runTool(async (keep) => {
  const browser = await chromium.launch(launchOptions());
  keep({ stop: () => browser.close() });
  const page = await browser.newPage();
  for (const mark of PIN_MARKS) {
    const paths = strokesOf(mark).map(
      ({ d, fill, stroke, strokeWidth }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" />`,
    );
    await page.setContent(`<body style="margin: 0">
      <svg style="display: block" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}"
        stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</svg>`);
    for (const [folder, size] of Object.entries(SIZES)) {
      for (const [suffix, density] of Object.entries(DENSITIES)) {
        const side = size * density;
        const file = `apps/mobile/assets/marks/${folder}/${mark}${suffix}.png`;
        await page.setViewportSize({ width: side, height: side });
        await page.screenshot({ path: fromRoot(file), omitBackground: true });
      }
    }
  }
});
