import { t } from "../../i18n";
import { markup } from "@hailstep/file-formats";
import type { Markup } from "@hailstep/file-formats";

// WebKit prints no page counters and Android runs no script while printing, so
// pages are filled here, by heights that err on the tall side. All are CSS pixels.

export const TEXT_WIDTH = 720;
/** A Letter page's height, less its margins, masthead and footer. */
export const PAGE_ROOM = 810;

/** Something that is never split between pages. */
export type Block = Markup & { height: number };

export const TYPE = {
  title: { size: 24, line: 30 },
  lead: { size: 15, line: 21 },
  body: { size: 12, line: 17 },
  small: { size: 10, line: 14 },
};

/** A text's width in ems, by its letters, its capitals and its widest letters. */
function emsOf(text: string): number {
  const count = (letters: RegExp): number => text.match(letters)?.length ?? 0;
  return (
    text.length * 0.58 + count(/[A-Z]/g) * 0.2 + count(/[mw@%]|[^ -~]/gi) * 0.4
  );
}

export function paragraph(
  kind: keyof typeof TYPE,
  text: string,
  { width = TEXT_WIDTH, link = "" } = {},
): Block {
  const { size, line } = TYPE[kind];
  const content = link ? markup`<a href="${link}">${text}</a>` : text;
  return {
    ...markup`${text && markup`<p class="${kind}">${content}</p>`}`,
    height: Math.ceil((emsOf(text) * size) / width) * line,
  };
}

/** `space` is what the class adds above and below. */
export function group(name: string, space: number, ...parts: Block[]): Block {
  return {
    ...markup`<div class="${name}">${parts}</div>`,
    height: parts.reduce((sum, { height }) => sum + height, space),
  };
}

/** A heading stays with its first block, and is left out where there is none. */
export function section(title: string, [first, ...rest]: Block[]): Block[] {
  const heading = { ...markup`<h2>${title}</h2>`, height: 44 };
  return first ? [group("section", 0, heading, first), ...rest] : [];
}

export function paginate(
  blocks: Block[],
  masthead: Markup,
  footnote: Markup,
): Markup[] {
  const pages: Block[][] = [];
  let room = 0;
  for (const block of blocks) {
    if (block.height > room) {
      pages.push([]);
      room = PAGE_ROOM;
    }
    pages.at(-1)?.push(block);
    room -= block.height;
  }
  return pages.map((content, index) => {
    const place = { page: index + 1, pages: pages.length };
    return markup`<article>
      <header>${masthead}</header>
      <main>${content}</main>
      <footer><p>${footnote}</p><b>${t("evidence.pdf.page", place)}</b></footer>
    </article>`;
  });
}
