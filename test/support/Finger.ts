import type { CDPSession, Locator, Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

export async function middleOf(target: Locator): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error("The target is not on the screen");
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Touch input that goes through the browser's own gesture handling, as a real finger's does. */
export class Finger {
  private at: Point = { x: 0, y: 0 };

  private constructor(private readonly browser: CDPSession) {}

  static async on(page: Page) {
    return new Finger(await page.context().newCDPSession(page));
  }

  async down(at: Point) {
    this.at = at;
    await this.browser.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [at] });
  }

  async moveBy(dx: number, dy: number) {
    const from = this.at;
    const steps = Math.ceil(Math.hypot(dx, dy) / 8);
    for (let step = 1; step <= steps; step++) {
      this.at = { x: from.x + (dx * step) / steps, y: from.y + (dy * step) / steps };
      await this.browser.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints: [this.at],
      });
    }
  }

  /** Rests first, so that a scroll doesn't fling on. */
  async up(rest = 150) {
    await new Promise((resolve) => setTimeout(resolve, rest));
    await this.browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async slide(from: Point, dx: number, dy: number) {
    await this.down(from);
    await this.moveBy(dx, dy);
    await this.up();
  }
}
