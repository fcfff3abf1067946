/** Props that keep screen readers out of what is covered or leaving. */
export const outOfReach = (out: boolean) => ({ "aria-hidden": out, collapsable: false });
