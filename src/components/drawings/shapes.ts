/** The mark, on a canvas of 100 × 100. */
export const MARK = {
  tilt: "rotate(-8 50 50)",
  pole: { x: 10, y: 8, width: 11, height: 86, rx: 5.5 },
  flag: "M29 16H91L75 38L91 60H29Z",
  flagStroke: 7,
} as const;

type Corner = readonly [x: number, y: number, rounding: number];

function roundedOutline(corners: readonly Corner[]): string {
  const steps = corners.map(([x, y, rounding], at) => {
    const toward = (offset: number) => {
      const [otherX, otherY] = corners.at((at + offset) % corners.length) ?? [x, y];
      const share = rounding / Math.hypot(otherX - x, otherY - y);
      return `${x + (otherX - x) * share} ${y + (otherY - y) * share}`;
    };
    return `${toward(-1)}Q${x} ${y} ${toward(1)}`;
  });
  return `M${steps.join("L")}Z`;
}

interface Swallowtail {
  left?: number;
  right: number;
  height: number;
  notch: number;
  tipRounding: number;
  hoistRounding?: number;
}

/** A flag of any size, with its notch on the right. */
export function swallowtail(flag: Swallowtail): string {
  const { left = 0, right, height, notch, tipRounding, hoistRounding = 0 } = flag;
  return roundedOutline([
    [left, 0, hoistRounding],
    [right, 0, tipRounding],
    [right - notch, height / 2, tipRounding / 2],
    [right, height, tipRounding],
    [left, height, hoistRounding],
  ]);
}
