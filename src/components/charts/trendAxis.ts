const STEPS = [50, 100, 200, 250];

/** Round gridlines, three to five of them, that take in all of `values`. Both are in hundredths. */
export function trendAxis(values: readonly number[]): number[] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const step = STEPS.find((size) => Math.ceil(most / size) - Math.floor(least / size) <= 4) ?? 500;
  const top = Math.max(Math.ceil(most / step), 2);
  const bottom = Math.min(Math.floor(least / step), top - 2);
  return Array.from({ length: top - bottom + 1 }, (_, line) => (bottom + line) * step);
}
