const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function moveFocus(event: KeyboardEvent, within: Element, stops: string, step: number) {
  const all = [...within.querySelectorAll<HTMLElement>(stops)];
  const from = all.indexOf(event.target as HTMLElement);
  event.preventDefault();
  all.at(from < 0 ? Math.min(step, 0) : (from + step) % all.length)?.focus();
}

function onKey(event: KeyboardEvent) {
  const target = event.target as HTMLElement;
  const role = target.getAttribute("role") ?? "";
  const dialog = target.closest("[role=dialog]");
  const set = target.closest("[role=radiogroup], [role=tablist]");
  const step = ARROWS[event.key];

  if (event.key === " " && ["switch", "radio", "tab"].includes(role)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (event.key === "Tab" && dialog) {
    moveFocus(event, dialog, "[tabindex='0']", event.shiftKey ? -1 : 1);
  } else if (step && set) {
    moveFocus(event, set, "[role=radio], [role=tab]", step);
  }
}

/** React Native Web knows Enter. This adds Space, the arrows, and a Tab that stays in a sheet. */
export function giveRolesTheirKeys(): void {
  document.addEventListener("keydown", onKey);
}
