const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const FRONT_SHEET = "[role=dialog]:not([aria-hidden=true] *)";

function moveFocus(event: KeyboardEvent, within: Element, stops: string, step: number) {
  const all = [...within.querySelectorAll<HTMLElement>(stops)];
  const from = all.indexOf(event.target as HTMLElement);
  event.preventDefault();
  all.at(from < 0 ? Math.min(step, 0) : (from + step) % all.length)?.focus();
}

function onKey(event: KeyboardEvent) {
  const target = event.target as HTMLElement;
  const role = target.getAttribute("role") ?? "";
  const sheet = event.key === "Tab" && document.querySelector(FRONT_SHEET);
  const set = target.closest("[role=radiogroup], [role=tablist]");
  const step = ARROWS[event.key];

  if (event.key === " " && ["switch", "radio", "tab"].includes(role)) {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (sheet) {
    moveFocus(event, sheet, "[tabindex='0']", event.shiftKey ? -1 : 1);
  } else if (step && set) {
    moveFocus(event, set, "[role=radio], [role=tab]", step);
  }
}

/** `inert` would do this too, but restyles the whole screen each time a sheet comes or goes. */
function turnFocusToSheet({ target }: FocusEvent) {
  if (!(target as HTMLElement).closest("[aria-hidden=true]")) return;
  document.querySelector<HTMLElement>(`${FRONT_SHEET} [tabindex]`)?.focus({ preventScroll: true });
}

/** React Native Web knows Enter. This adds Space, the arrows, and a focus that stays in a sheet. */
export function giveRolesTheirKeys(): void {
  document.addEventListener("keydown", onKey);
  document.addEventListener("focusin", turnFocusToSheet);
}
