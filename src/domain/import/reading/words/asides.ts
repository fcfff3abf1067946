import type { Token } from "./tokens";
import { Gap } from "./words";

const LONGEST_ASIDE = 16;

const isOnlyMentioned = (token: Token) =>
  token.kind === "amount"
    ? !token.isHours && token.decimals < 2
    : token.kind === "code" || token.kind === "mark";

/** Makes plain words of the codes, marks and numbers in a remark such as "(take CHM 101 in year 1)". */
export function withPlainAsides(tokens: readonly Token[]): Token[] {
  const plain = [...tokens];
  let from = -Infinity;
  tokens.forEach(({ text, gap }, at) => {
    if (text.startsWith("(")) from = at;
    else if (gap > Gap.wide) from = -Infinity;
    if (!text.includes(")")) return;
    const aside = at - from < LONGEST_ASIDE ? tokens.slice(from, at + 1) : [];
    if (aside.some(({ kind }) => kind === "word")) {
      aside.forEach((token, index) => {
        if (isOnlyMentioned(token)) plain[from + index] = { ...token, kind: "word" };
      });
    }
    from = -Infinity;
  });
  return plain;
}
