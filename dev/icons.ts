// Draws the app's icons and splash from the mark.
import { writeFileSync } from "node:fs";
import { MARK } from "../src/components/drawings/shapes";
import { LIGHT } from "../src/theme/colors";
import { launchChromium } from "../test/support/chromium";

interface Art {
  /** The mark's share of the side. */
  share: number;
  /** The corner radius of a red ground. Without it, the ground is clear. */
  ground?: number;
  flag?: string;
}

function draw({ share, ground, flag = LIGHT.gold }: Art): string {
  const pole = Object.entries(MARK.pole).map(([name, value]) => `${name}="${value}"`);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">`,
    ground === undefined
      ? ""
      : `<rect width="100" height="100" rx="${ground}" fill="${LIGHT.brand}"/>`,
    `<g transform="translate(50 50) scale(${share}) translate(-50 -50) ${MARK.tilt}">`,
    `<rect ${pole.join(" ")} fill="${LIGHT.white}"/>`,
    `<path d="${MARK.flag}" fill="${flag}" stroke="${flag}" stroke-width="${MARK.flagStroke}" stroke-linejoin="round"/>`,
    `</g></svg>\n`,
  ].join("");
}

const PICTURES: Record<string, Art & { side?: number }> = {
  icon: { share: 0.7, ground: 0 },
  // Android may crop these to a circle of 61% of the side.
  "adaptive-icon": { share: 0.48 },
  "monochrome-icon": { share: 0.48, flag: LIGHT.white },
  splash: { share: 0.7 },
  favicon: { share: 0.78, ground: 22, side: 96 },
};

async function main() {
  writeFileSync("public/splash.svg", draw({ share: 1 }));
  const browser = await launchChromium();
  for (const [name, { side = 1024, ...art }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`<body style="margin:0;display:grid">${draw(art)}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: art.ground !== 0 });
  }
  await browser.close();
}

void main();
