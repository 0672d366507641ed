import { Mark } from "@hailstep/mobile/src/components/media/Mark";
import { Palettes } from "@hailstep/mobile/src/constants/Theme";
import { chromium } from "@playwright/test";
import { launchOptions } from "../browser/Launch";
import { fromRoot, runTool } from "../stack/Tool";

const { slate, onSlateChalk, onSlate, outline } = Palettes.light;
const COLOURED = { step: onSlateChalk, rest: outline, ground: "none" };
const WHITE = { step: onSlate, rest: onSlate, ground: "none" };

/** `share` is the mark's part of the side. Android crops an icon to a circle. */
const IMAGES = {
  icon: { ...COLOURED, ground: slate, side: 1024, share: 0.66 },
  foreground: { ...COLOURED, side: 1024, share: 0.45 },
  monochrome: { ...WHITE, side: 1024, share: 0.45 },
  notification: { ...WHITE, side: 96, share: 0.9 },
};

// Draws the app's icons and splash from the mark and the palette.
runTool(async (keep) => {
  const browser = await chromium.launch(launchOptions());
  keep({ stop: () => browser.close() });
  for (const [name, image] of Object.entries(IMAGES)) {
    const { side, share, step, rest, ground } = image;
    const span = Mark.size / share;
    const corner = (Mark.size - span) / 2;
    const page = await browser.newPage({
      viewport: { width: side, height: side },
    });
    await page.setContent(`<body style="margin: 0; background: ${ground}">
      <svg style="display: block" viewBox="${corner} ${corner + 2} ${span} ${span}">
        <path d="${Mark.step}" fill="${step}" />
        <path d="${Mark.rest}" fill="${rest}" />
      </svg>`);
    const path = fromRoot(`apps/mobile/assets/brand/${name}.png`);
    await page.screenshot({ path, omitBackground: ground === "none" });
  }
});
