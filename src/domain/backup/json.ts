import { LIMITS } from "../limits";
import { refuse } from "./format";

/** How many brackets are still open at the end, or the first depth past the limit. */
function openBrackets(text: string): number {
  const marks = /\\.|["[\]{}]/g;
  let depth = 0;
  let quoted = false;
  for (let found = marks.exec(text); found; found = marks.exec(text)) {
    const mark = found[0];
    if (mark === '"') quoted = !quoted;
    else if (quoted) continue;
    else if (mark === "]" || mark === "}") depth -= 1;
    else if ((mark === "[" || mark === "{") && ++depth > LIMITS.backupDepth) break;
  }
  return depth;
}

export function parseJson(text: string): unknown {
  if (!/\S/.test(text)) refuse({ cause: "empty" });
  if (!/^\s*[[{]/.test(text)) refuse({ cause: "notJson" });
  // Checked first: a parser spends seconds, or its stack, on millions of open brackets.
  const open = openBrackets(text);
  if (open > LIMITS.backupDepth) refuse({ cause: "tooDeep" });
  try {
    return JSON.parse(text);
  } catch {
    refuse({ cause: open > 0 ? "cutShort" : "brokenJson" });
  }
}
