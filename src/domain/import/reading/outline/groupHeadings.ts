import { LIMITS } from "../../../limits";
import type { Entry } from "../entries";
import { isHeader } from "../tables/columns";
import { trimTitle } from "../text/titles";
import {
  DEGREE,
  GROUP,
  HOUR_UNITS,
  LINKS,
  MENTION,
  NOT_GROUP,
  VERDICT_ABOVE,
  PROSE,
  REQUIRED,
  SUMMARY,
  VERDICT_AFTER,
  VERDICT_BEFORE,
} from "../vocabulary";
import { only, type Token } from "../words/tokens";
import { cutTo, keysOf, textOf } from "../words/words";

export interface GroupHeading {
  name: string;
  hours: number | null;
  /** Why it is taken for a heading: an audit's verdict, its hours or words, or only its place. */
  sign: "verdict" | "words" | "place";
}

const MOST_WORDS = 12;

const namesHours = (tokens: readonly Token[]) =>
  tokens.some((token) => HOUR_UNITS.has(token.key) || (token.kind === "amount" && token.isHours));

/** As in "Credits required: 30" and "A minimum of 120 hours". */
export function requiredHoursIn(tokens: readonly Token[]): number | null {
  const at = tokens.findIndex((token) => REQUIRED.test(token.key));
  if (at < 0) return null;
  const isName =
    tokens[at + 1]?.kind === "word" &&
    !HOUR_UNITS.has(tokens[at + 1]?.key ?? "") &&
    tokens[at + 1]?.key !== "of";
  const near = [
    ...(isName ? [] : tokens.slice(at + 1, at + 3)),
    ...tokens.slice(Math.max(0, at - 2), at).reverse(),
  ];
  const [amount] = only(near, "amount");
  return amount && namesHours(near) && amount.value > 0 ? amount.value : null;
}

/** The hours that a line gives as a total, or as what the degree requires. */
export function totalHoursIn(tokens: readonly Token[], leastTotal: number): number | null {
  const keys = keysOf(tokens);
  const isTotal = /\btotal\b/.test(keys);
  const required = isTotal || DEGREE.test(keys) ? requiredHoursIn(tokens) : null;
  if (required || !isTotal) return required;
  const [amount, ...others] = only(tokens, "amount");
  const isHours = amount && others.length === 0 && (namesHours(tokens) || tokens.length === 2);
  return isHours && amount.value >= leastTotal ? amount.value : null;
}

/** How many tokens at the line's end give an audit's verdict. */
function verdictLength(tokens: readonly Token[]): number {
  const verdict = VERDICT_AFTER.exec(keysOf(tokens.slice(-2)))?.[0].trim();
  return !verdict ? 0 : verdict === tokens.at(-1)?.key ? 1 : 2;
}

export function groupHeadedBy(
  line: readonly Token[],
  above: Entry | undefined,
  below: Entry | undefined,
): GroupHeading | null {
  const [first] = line;
  const before =
    first && first.text === first.key.toUpperCase() && VERDICT_BEFORE.test(first.key) ? 1 : 0;
  const after = verdictLength(line);
  const tokens = line.slice(before, line.length - after);
  const hoursAt = tokens.findIndex(
    (token, at) =>
      token.kind === "amount" &&
      (token.isHours ||
        (at === tokens.length - 1 && (token.gap > 0 || token.text.startsWith("(")))),
  );
  const named = hoursAt > 0 ? tokens.slice(0, hoursAt) : tokens;
  const name = trimTitle(
    textOf(named)
      .replace(/\([^)]*$/, "")
      .replace(/^#+/, ""),
  );
  const keys = keysOf(named);
  if (!name || named.length > MOST_WORDS || only(named, "word").every(({ key }) => LINKS.has(key)))
    return null;
  if (only(named, "code", "term").length > 0 || /\d{5}|\d\/\d|\.$/.test(name)) return null;
  if (
    [SUMMARY, MENTION, PROSE, NOT_GROUP].some((words) => words.test(keys)) ||
    isHeader(named) ||
    (named.length < 4 && requiredHoursIn(tokens))
  )
    return null;

  const amount = tokens[hoursAt];
  const hours = hoursAt > 0 && amount?.kind === "amount" ? amount.value || null : null;
  const next = below?.kind === "line" ? below.tokens : [];
  const hasVerdict =
    before + after > 0 ||
    VERDICT_ABOVE.test(keysOf(above?.tokens ?? [])) ||
    (next.length > 0 && verdictLength(next) === next.length);
  // "Major: Biology" is a fact about the student.
  if (!hasVerdict && !hours && /^\S+(?: \S+)?: /.test(name)) return null;
  const sign = hasVerdict ? "verdict" : hours || GROUP.test(keys) ? "words" : "place";
  return { name: cutTo(name, LIMITS.nameLength), hours, sign };
}
