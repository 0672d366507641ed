import axe from "axe-core";
import { intersection } from "es-toolkit";

const CONTROLS =
  "input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]";

/** Runs in the page: the words of plain letters that are broken over two lines. */
function brokenWords() {
  const texts = document.querySelectorAll(
    'div[dir=auto]:not([aria-hidden="true"] *)',
  );
  const range = document.createRange();
  return [...texts]
    .flatMap((text) => [...text.childNodes])
    .flatMap((node) =>
      [...(node.data ?? "").matchAll(/(?<!\S)\p{L}+(?![^\s.,:?]|\S\S)/gu)]
        .filter(({ 0: word, index }) => {
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const parts = [...range.getClientRects()].filter((it) => it.width);
          return parts.some(({ top }) => top !== parts[0].top);
        })
        .map(([word]) => `broken word: ${word}`),
    );
}

/** What axe finds serious, controls too small or off the side, and broken words. */
async function faultsNow(page) {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.evaluate(axe.source);
  }
  const faults = await page.evaluate(async (controls) => {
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
  return [...faults, ...(await page.evaluate(brokenWords))];
}

/** The faults that outlast a fade, such as a toast's or a map label's. */
export async function faultsOn(page) {
  const faults = await faultsNow(page);
  if (faults.length === 0) return faults;
  await page.waitForTimeout(600);
  return intersection(faults, await faultsNow(page));
}

/** A browser has no text size setting for the app to follow, so this is one. */
export async function growText(page, fontScale) {
  await page.evaluate((fontScale) => {
    // The web build drops these props, so they are read from React's tree.
    const limitOf = (text) => {
      const key = Object.keys(text).find((it) => it.startsWith("__reactFiber"));
      const drawn = text[key?.replace("Fiber", "Props")];
      let node = text[key];
      if (node?.memoizedProps !== drawn) node = node.alternate;
      for (; node; node = node.return) {
        const props = node.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    };
    const usual = new WeakMap();
    const grow = () => {
      for (const text of document.querySelectorAll("[dir=auto]")) {
        const by = Math.min(fontScale, limitOf(text));
        if (by === 1) continue;
        if (!usual.has(text)) {
          const { fontSize, lineHeight } = getComputedStyle(text);
          usual.set(text, [fontSize, lineHeight].map(parseFloat));
        }
        const [fontSize, lineHeight] = usual
          .get(text)
          .map((it) => `${it * by}px`);
        Object.assign(text.style, { fontSize, lineHeight });
      }
    };
    new MutationObserver(grow).observe(document, {
      subtree: true,
      childList: true,
    });
    // A limit can change while the page does not.
    setInterval(grow, 200);
  }, fontScale);
}
