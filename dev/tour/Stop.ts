import type { en } from "@hailstep/mobile/src/i18n/locales/en";
import type { Locator, Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";

export type Texts = typeof en;

/** A screen, a sheet or an action on the tour, and those reached from it. */
export type Stop = {
  /** A screen's own name in the navigator, or "Screen: what is done there". */
  name: string;
  /** Whatever comes before the tap, and is not what the stop is about. */
  prepare?(): Promise<unknown>;
  /** What is tapped to get here. */
  by: Locator;
  /** What shows once it is ready. */
  shows: Locator;
  /** What is tapped to leave: by default Back, and with null nothing. */
  leave?: Locator | null;
  /** Opening it starts a job, whose progress it then shows. */
  startsJob?: boolean;
  then?: Stop[];
};

export type Finders = {
  page: Page;
  texts: Texts;
  button(label: string | RegExp): Locator;
  tab(label: string): Locator;
  choice(label: string): Locator;
  field(label: string): Locator;
  text(words: string | RegExp): Locator;
  /** The open sheet's own button. */
  close: Locator;
  /** A stop that opens a sheet and closes it again. */
  sheet(name: string, by: Locator): Stop;
};

/** A text from its start, with anything at all where it takes a value. */
function pattern(words: string | RegExp): RegExp {
  if (words instanceof RegExp) return words;
  return new RegExp(
    `^${words
      .split(/%\{\w+\}/)
      .map(escapeRegExp)
      .join(".+")}`,
  );
}

export function findersOn(page: Page, texts: Texts): Finders {
  const inFront = page.locator(':not([aria-hidden="true"] *):visible');
  const named =
    (role: "button" | "tab" | "radio") => (label: string | RegExp) =>
      page.getByRole(role, { name: pattern(label) }).first();
  const button = named("button");
  const dialog = page.getByRole("dialog");
  const close = dialog.getByRole("button", { name: texts.common.close });
  return {
    page,
    texts,
    button,
    close,
    tab: named("tab"),
    choice: named("radio"),
    field: (label) => page.getByLabel(label, { exact: true }).and(inFront),
    text: (words) => page.getByText(pattern(words)).and(inFront).first(),
    sheet: (name, by) => ({ name, by, shows: dialog, leave: close }),
  };
}
