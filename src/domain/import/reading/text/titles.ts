import { LEVELS } from "../vocabulary";
import type { Token } from "../words/tokens";
import { Gap, splitBefore, startsCell, startsLine, textOf } from "../words/words";

const SECTION = /^(?:0\d{1,3}|\d{3}|[A-Z]{1,3}\d{1,3}|\d(?!\d?(?:ST|ND|RD|TH)|\d{3})[\dA-Z]{3})$/;

/** How many tokens before the title give a second code, the section, the campus and the level. */
function preambleLength(tokens: readonly Token[]): number {
  const level = tokens
    .slice(0, 5)
    .findIndex(
      (token, at) =>
        LEVELS.has(token.key) &&
        at + 1 < tokens.length &&
        (token.text.length === 2 || (startsCell(token) && startsCell(tokens[at + 1]))),
    );
  if (level >= 0) return level + 1;
  if (tokens[1]?.kind === "code" && /^(?:[/&]|or|and)$/.test(tokens[0]?.text ?? "")) return 2;
  return SECTION.test(tokens[0]?.text ?? "") ||
    (tokens[0]?.kind === "filler" && startsLine(tokens[0]))
    ? 1
    : 0;
}

/** The title among the tokens between a code and its figures. */
export function titleOf(tokens: readonly Token[]): string | null {
  // Of a choice, the first option stands for all. Of a pair, the first code.
  const own = splitBefore(tokens, startsLine)
    .filter(([first]) => first?.text !== "or")
    .flatMap((line) =>
      /^(?:and|&)$/.test(line[0]?.text ?? "") && /\d{3}/.test(line[1]?.key ?? "")
        ? line.slice(2)
        : line,
    );
  const cells = splitBefore(own.slice(preambleLength(own)), (token) => token.gap === Gap.tab).map(
    textOf,
  );
  const title = cells.find((cell) => /[^\d\s]{4}/.test(cell)) ?? cells.join(" ");
  // "Elective 3 2" ends on a footnote.
  return trimTitle(title.replace(/([\d)]) \d$/, "$1"));
}

/** Without the dashes, bullets and leaders that part it from its neighbours. */
export function trimTitle(text: string): string | null {
  const title = text.replace(/\.{2,}/g, " ").replace(/^[\s:,;*•·_\u25a0-\u27bf-]+/, "");
  let end = title.length;
  while (/[\s:,;*_(-]/.test(title.charAt(end - 1))) end--;
  return title.slice(0, end) || null;
}
