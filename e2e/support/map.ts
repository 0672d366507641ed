import { expect } from "@playwright/test";

/** Drives the map on the screen in front. Points are `{ lat, lng }`. */
export function mapOn(page) {
  const element = page.locator(".leaflet-container:visible").last();

  async function inPage(read, given?) {
    await expect
      .poll(() => element.evaluate((it) => "surface" in it))
      .toBe(true);
    return element.evaluate(read, given);
  }
  const nextFrames = () =>
    page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });

  /** Where a place is on the page. It fails where a finger could not reach it. */
  async function pixelOf(point) {
    const find = () =>
      inPage((it, point) => {
        const { x, y } = it.surface.map.latLngToContainerPoint(point);
        const { left, top } = it.getBoundingClientRect();
        const onTop = document.elementFromPoint(left + x, top + y);
        const canvas = it.closest(".surface").parentElement;
        return { x: left + x, y: top + y, isInReach: canvas.contains(onTop) };
      }, point);
    await expect.poll(find).toMatchObject({ isInReach: true });
    return find();
  }

  async function trace(points) {
    const [first, ...rest] = await Promise.all(points.map(pixelOf));
    await page.mouse.move(first.x, first.y);
    await page.mouse.down();
    for (const { x, y } of rest) await page.mouse.move(x, y, { steps: 4 });
    await nextFrames();
    await page.mouse.up();
  }

  return {
    element,
    /** Zoom 19 shows a few houses, 16 a neighbourhood and 10 a county. */
    async show(point, zoom = 18) {
      await inPage(
        (it, { point, zoom }) =>
          void it.surface.map.setView(point, zoom, { animate: false }),
        { point, zoom },
      );
      await nextFrames();
    },
    async press(point) {
      const { x, y } = await pixelOf(point);
      await page.mouse.click(x, y);
    },
    /** A mouse lands on whole pixels, so this reports the coordinate itself. */
    async longPress(point) {
      await pixelOf(point);
      await inPage(
        (it, latlng) => void it.surface.map.fire("contextmenu", { latlng }),
        point,
      );
    },
    trace,
    drag: (from, to) => trace([from, to]),
    marker: (name) => element.getByRole("img", { name }),
    /** `{ bounds, markers, shapes, lines, circles }`. Dots are among the circles. */
    drawn: () =>
      inPage(({ surface: { map, props } }) => {
        const { markers, shapes, lines, circles } = props;
        const view = map.getBounds();
        const bounds = {
          south: view.getSouth(),
          west: view.getWest(),
          north: view.getNorth(),
          east: view.getEast(),
        };
        return { bounds, markers, shapes, lines, circles };
      }),
  };
}
