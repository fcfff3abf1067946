import type { Locator } from "@playwright/test";

/** `top` and `bottom` are from the top of the list's view. */
export interface RowInView {
  name: string;
  top: number;
  bottom: number;
}

/** The headings and courses that are wholly in view, and `margin` inside it, once they are still. */
export const rowsInView = (list: Locator, margin = 0) =>
  list.evaluate(async (scroller, margin): Promise<RowInView[]> => {
    const read = () => {
      const view = scroller.getBoundingClientRect();
      return [...scroller.querySelectorAll<HTMLElement>("[data-testid$=-row]")]
        .map((row) => {
          const { top, bottom } = row.getBoundingClientRect();
          const name = row.innerText.split("\n")[0];
          return { name, top: top - view.top, bottom: bottom - view.top };
        })
        .filter(({ top, bottom }) => top >= margin - 2 && bottom <= view.height - margin);
    };
    for (let still = 0, last = ""; still < 12;) {
      await new Promise(requestAnimationFrame);
      const now = JSON.stringify([scroller.getBoundingClientRect(), read()]);
      [still, last] = [now === last ? still + 1 : 0, now];
    }
    return read();
  }, margin);
