import type { Locator, Page } from "@playwright/test";
import { DOUBLE_TAP } from "../../src/components/buttons/doubleTap";

/** Runs in the page. Waits for as long as a tap on `target` could be the second of a double tap. */
async function outwaitDoubleTap(target: Element, { ms, points }: typeof DOUBLE_TAP) {
  const page = window as { lastTap?: MouseEvent | null };
  if (page.lastTap === undefined) addEventListener("click", (tap) => (page.lastTap = tap), true);
  const tap = (page.lastTap ??= null);

  // It may yet slide or be scrolled under the finger, so it must also be at rest and in view.
  for (let clear = 0, last = ""; tap && clear < 4 && performance.now() - tap.timeStamp < ms + 20;) {
    await new Promise(requestAnimationFrame);
    const { left, right, top, bottom } = target.getBoundingClientRect();
    const away = Math.max(left - tap.x, tap.x - right, top - tap.y, tap.y - bottom) > points;
    const inView = [top + 2, bottom - 2].every((y) =>
      target.contains(document.elementFromPoint((left + right) / 2, y)),
    );
    [clear, last] = [away && inView && `${left} ${top}` === last ? clear + 1 : 0, `${left} ${top}`];
  }
}

const tapCounts = new WeakMap<Page, number>();

export const tapsOn = (page: Page) => tapCounts.get(page) ?? 0;

let paced = false;

/** Playwright taps faster than a student can read. This paces every locator's tap and click. */
export function tapDeliberately(page: Page): void {
  if (paced) return;
  paced = true;
  const locators: Locator = Object.getPrototypeOf(page.locator("body"));
  for (const action of ["tap", "click"] as const) {
    const act = locators[action];
    locators[action] = async function (this: Locator, options) {
      await this.evaluate(outwaitDoubleTap, DOUBLE_TAP);
      await act.call(this, options);
      if (!options?.trial) tapCounts.set(this.page(), tapsOn(this.page()) + 1);
    };
  }
}
