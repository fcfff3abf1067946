import { excerptOf } from "./courses";
import type { Entry } from "./entries";
import { MENTION, PROSE, SUMMARY } from "./vocabulary";
import { couldBeHours, type Token } from "./words/tokens";
import { keysOf } from "./words/words";

const LONGEST_TITLE = 8;

const hasGradeByHours = (tokens: readonly Token[]) =>
  tokens.some(
    (token, at) =>
      at > 0 &&
      token.kind === "mark" &&
      /^[A-Z]/.test(token.text) &&
      tokens.slice(at - 1, at + 2).some(couldBeHours),
  );

/** The lines that start or end with a code, or hold hours and a grade, and gave no row. */
export function unreadIn(entries: readonly Entry[]): string[] {
  return entries.flatMap((entry) => {
    if (entry.kind === "row" || entry.isMention) return [];
    const { tokens } = entry;
    const first = tokens.find((token) => token.kind !== "filler" && token.kind !== "term");
    const last =
      tokens.length > LONGEST_TITLE || tokens.some(({ text }) => text.endsWith(":"))
        ? undefined
        : tokens.at(-1);
    const hasCode = [first, last].some((token) => token?.kind === "code" && /\D/.test(token.code));
    if (!hasCode && !hasGradeByHours(tokens)) return [];
    return [MENTION, SUMMARY, PROSE].some((words) => words.test(keysOf(tokens)))
      ? []
      : excerptOf(tokens);
  });
}
