import axe from "axe-core";
import { intersection } from "es-toolkit";

const CONTROLS =
  "input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";

/** What axe finds serious, and each control that is too small or off the side. */
async function faultsNow(page) {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (controls) => {
    const { violations } = await window.axe.run({
      resultTypes: ["violations"],
    });
    const serious = violations
      .filter(({ impact }) => ["serious", "critical"].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
    const small = [...document.querySelectorAll(controls)]
      .filter((control) => !control.closest('[aria-hidden="true"]'))
      .filter((control) => {
        const { offsetWidth: width, offsetHeight: height } = control;
        return width > 0 && Math.min(width, height) < 48;
      })
      .map((control) => `under 48: ${control.ariaLabel ?? control.innerText}`);
    const isTooWide = document.documentElement.scrollWidth > innerWidth;
    return [
      ...serious,
      ...small,
      ...(isTooWide ? ["wider than the phone"] : []),
    ];
  }, CONTROLS);
}

/** The faults that outlast a fade, such as a toast's or a map label's. */
export async function faultsOn(page) {
  const faults = await faultsNow(page);
  if (faults.length === 0) return faults;
  await page.waitForTimeout(600);
  return intersection(faults, await faultsNow(page));
}

/** A browser has no text size setting for the app to follow, so this is one. */
export async function doubleText(page) {
  await page.evaluate(() => {
    // The web build drops these props, so they are read from React's tree.
    const growthOf = (text) => {
      const key = Object.keys(text).find((it) => it.startsWith("__reactFiber"));
      for (let node = text[key]; node; node = node.return) {
        const props = node.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return 2;
    };
    const grow = () => {
      for (const text of document.querySelectorAll(
        "[dir=auto]:not([data-grown])",
      )) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const by = growthOf(text);
        text.dataset.grown = "";
        text.style.fontSize = `${parseFloat(fontSize) * by}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
      }
    };
    new MutationObserver(grow).observe(document, {
      subtree: true,
      childList: true,
    });
    grow();
  });
}
