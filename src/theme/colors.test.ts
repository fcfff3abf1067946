import { readFileSync } from "node:fs";
import { DARK, LIGHT, type ColorName } from "./colors";

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

// axe can't judge text that lies over a drawing, as the GPA does.
const TEXT_ON: Partial<Record<ColorName, ColorName[]>> = {
  canvas: ["ink", "muted", "accent"],
  card: ["ink", "muted", "accent"],
  tint: ["ink", "muted"],
  ink: ["card"],
  brand: ["white"],
  gold: ["navy"],
  deep: ["white", "mist", "gold"],
  shade: ["white"],
};

test.each([
  ["light", LIGHT],
  ["dark", DARK],
])("%s text has a contrast of 4.5 or more", (_, palette) => {
  const weak = Object.entries(TEXT_ON).flatMap(([ground, texts]) =>
    texts.flatMap((text) => {
      const ratio =
        (luminance(palette[text]) + 0.05) / (luminance(palette[ground as ColorName]) + 0.05);
      return Math.max(ratio, 1 / ratio) < 4.5 ? `${text} on ${ground}` : [];
    }),
  );
  expect(weak).toEqual([]);
});

test.each(["app.json", "public/index.html"])(
  "%s, which can't import the theme, has its red",
  (file) => {
    expect(
      new Set(
        readFileSync(file, "utf8")
          .toUpperCase()
          .match(/#[0-9A-F]{6}\b/g),
      ),
    ).toEqual(new Set([LIGHT.brand]));
  },
);
