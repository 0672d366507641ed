import axe from "axe-core";

const CONTROLS =
  "input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";

/** What axe finds serious, and each control that is too small or off the side. */
export async function faultsOn(page) {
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

/** A browser has no text size setting for the app to follow, so this is one. */
export async function doubleText(page) {
  await page.evaluate(() => {
    const grow = () => {
      for (const text of document.querySelectorAll(
        "[dir=auto]:not([data-grown])",
      )) {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(text);
        // Icons and the tab bar keep their size, and the header grows by 1.4.
        if (!fontFamily.includes("Archivo") || text.closest("[role=tablist]"))
          continue;
        const by =
          text.getBoundingClientRect().top < 60 &&
          !text.closest("[role=dialog]")
            ? 1.4
            : 2;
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
