const { LIGHT } = require("./src/theme/colors");
const { CORNERS, FONTS, SIZES, TYPE } = require("./src/theme/tokens");

const mapValues = (source, convert) =>
  Object.fromEntries(Object.entries(source).map(([name, value]) => [name, convert(value, name)]));
const px = (size) => `${size}px`;
const rem = (size) => `${size / 16}rem`;
const steps = Array.from({ length: 65 }, (_, half) => [half / 2, px(half * 2)]);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./src/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // AppText builds these names from its props.
  safelist: [
    ...Object.keys({ ...LIGHT, ...TYPE }).map((name) => `text-${name}`),
    ...Object.keys(FONTS).map((name) => `font-${name}`),
  ],
  theme: {
    colors: { transparent: "transparent", ...mapValues(LIGHT, (_, name) => `var(--${name})`) },
    fontFamily: mapValues(FONTS, (family) => [family]),
    // Only type is in rem, so a browser's text size acts as a phone's does.
    fontSize: mapValues(TYPE, ({ size, line, tracking }) => [
      rem(size),
      { lineHeight: rem(line), letterSpacing: px(tracking) },
    ]),
    borderRadius: { full: "999px", ...mapValues(CORNERS, px) },
    spacing: { px: "1px", ...Object.fromEntries(steps), ...mapValues(SIZES, px) },
  },
};
