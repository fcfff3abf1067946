// Takes every screen and state in both themes. Arguments narrow it: `small dark scale`.
import { TOUR } from "../test/tour";
import { launchChromium, PHONE } from "../test/support/chromium";
import { serve } from "../test/support/serve";
import { Student } from "../test/support/Student";

const DEVICES: Record<string, { width: number; height: number; text?: number }> = {
  phone: PHONE.viewport,
  small: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
  "large-text": { ...PHONE.viewport, text: 2 },
};

function chosen<T extends string>(all: readonly T[]) {
  const named = all.filter((name) => process.argv.includes(name));
  return named.length > 0 ? named : all;
}

async function main() {
  const [site, browser] = await Promise.all([serve("dist"), launchChromium()]);

  async function walk(device: string, colorScheme: "light" | "dark", leg: string) {
    const { text = 1, ...viewport } = DEVICES[device];
    const profile = await browser.newContext({
      ...PHONE,
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
    });
    const page = await profile.newPage();
    const settings = await profile.newCDPSession(page);
    await settings.send("Page.setFontSizes", { fontSizes: { standard: 16 * text } });
    const student = new Student(page);
    await student.open(site.url);
    await TOUR[leg](student, async (name) => {
      await page.waitForTimeout(600);
      await page.screenshot({ path: `build/screenshots/${device}-${colorScheme}/${name}.png` });
    });
    await profile.close();
  }

  try {
    for (const device of chosen(Object.keys(DEVICES))) {
      for (const leg of chosen(Object.keys(TOUR))) {
        await Promise.all(chosen(["light", "dark"]).map((scheme) => walk(device, scheme, leg)));
      }
    }
    console.log("The screenshots are in build/screenshots.");
  } finally {
    await browser.close();
    site.close();
  }
}

void main();
