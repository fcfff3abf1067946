/** Props that keep screen readers, and a browser's Tab key, out of what is covered or leaving. */
export const outOfReach = (out: boolean) => ({
  "aria-hidden": out,
  inert: out,
  collapsable: false,
});
