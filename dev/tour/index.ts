import type { Page } from "@playwright/test";
import { fieldStops } from "./FieldStops";
import { menuStop } from "./MenuStops";
import { findersOn } from "./Stop";
import type { Stop, Texts } from "./Stop";

/** Given each stop, and the step that gets there, which it must take. */
export type Visitor = (
  stop: Stop,
  arrive: () => Promise<void>,
) => Promise<void>;

/**
 * Taps through every screen as the sample company's owner, who has made a
 * backup and stands at one of the sample houses.
 */
export async function tour(
  page: Page,
  texts: Texts,
  visit: Visitor,
  beforeLeaving?: (stop: Stop) => Promise<void>,
): Promise<void> {
  const find = findersOn(page, texts);
  async function walk(stops: Stop[] = []): Promise<void> {
    for (const stop of stops) {
      const { by, shows, leave = find.button(texts.common.back) } = stop;
      await stop.prepare?.();
      await visit(stop, async () => {
        await by.click();
        await shows.first().waitFor();
      });
      await walk(stop.then);
      await beforeLeaving?.(stop);
      await leave?.click();
      await page.getByRole("dialog").waitFor({ state: "hidden" });
    }
  }
  await walk([...fieldStops(find), menuStop(find)]);
}
