import type { Page } from "@playwright/test";

/** How long a finger stays down. */
const TOUCH_MS = 60;

type Point = { x: number; y: number };

/** Raw input with its own timestamps. The second tap is a little off the first, unless `then` places it. */
export async function tapTwice(
  page: Page,
  first: Point,
  gap: number,
  by: "touch" | "mouse",
  then: Point = { x: first.x + 3, y: first.y - 2 },
) {
  const browser = await page.context().newCDPSession(page);
  const start = Date.now();

  async function send(down: boolean, at: Point, after: number) {
    await new Promise((resolve) => setTimeout(resolve, Math.max(0, start + after - Date.now())));
    const timestamp = (start + after) / 1000;
    if (by === "mouse") {
      const type = down ? "mousePressed" : "mouseReleased";
      await browser.send("Input.dispatchMouseEvent", {
        type,
        ...at,
        button: "left",
        clickCount: 1,
        timestamp,
      });
    } else {
      const type = down ? "touchStart" : "touchEnd";
      await browser.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: down ? [at] : [],
        timestamp,
      });
    }
  }

  await send(true, first, 0);
  await send(false, first, TOUCH_MS);
  await send(true, then, TOUCH_MS + gap);
  await send(false, then, 2 * TOUCH_MS + gap);
}
