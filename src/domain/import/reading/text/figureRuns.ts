import { isHeader } from "../tables/columns";
import { GROUP, LINKS, MENTION, OPEN_SLOT, SUMMARY } from "../vocabulary";
import { couldBeHours, isTerm, only, type Token } from "../words/tokens";
import { Gap, keysOf, startsCell, startsLine } from "../words/words";

/** A text's tokens, and what must be known of all of it to tell where a row ends. */
export interface Stream {
  tokens: readonly Token[];
  /** A term after a row's hours is that row's, and no heading for the next. */
  termsFollow: boolean;
  /** Most codes stand after words, as on a form or where titles come first. */
  doWordsLead: boolean;
}

/** Tokens in a row: hours, grade, points, term and flags, in any order. */
export interface Run {
  from: number;
  to: number;
}

// Looking no further than this keeps the time in step with the text.
const MOST_TOKENS = 40;
const MOST_FIGURES = 14;
const MOST_TITLE_LINES = 7;
const LONGEST_TITLE_END = 8;

/** A run of this weight ends the search. */
const SURE = 3;

const isFigure = (token: Token | undefined) =>
  !!token && token.kind !== "word" && token.kind !== "code";

/** Such as an unknown mark, or an attribute's letters. */
export const isAbbreviation = (token: Token | undefined) =>
  token?.kind === "word" && /^(?:[A-Z/]{1,3}[+*-]?|[A-Z]\d|\d[A-Z]|[\d.]+%)$/.test(token.text);

export function lineEnd(tokens: readonly Token[], at: number): number {
  let end = at + 1;
  while (end < at + MOST_TOKENS && !startsLine(tokens[end])) end++;
  return end;
}

const restOfLine = (tokens: readonly Token[], at: number) => tokens.slice(at, lineEnd(tokens, at));

function startsRun(tokens: readonly Token[], at: number): boolean {
  const kind = tokens[at]?.kind;
  if (kind === "flag" || kind === "period")
    return startsCell(tokens[at]) && (tokens[at + 1]?.gap ?? Gap.line) > Gap.wide;
  return kind === "amount" || kind === "mark" || kind === "term";
}

function runEnd({ tokens, termsFollow }: Stream, from: number): number {
  let [hasHours, hasTerm] = [false, false];
  let at = from;
  for (let token = tokens[at]; token && at < from + MOST_FIGURES; token = tokens[++at]) {
    const next = tokens[at + 1];
    const isAmongFigures =
      isAbbreviation(token) &&
      (hasHours ? !startsLine(token) || startsLine(next) : startsCell(token)) &&
      (isFigure(next) || startsLine(next) || next?.kind === "code" || next?.text === "Y");
    if (!isFigure(token) && !isAmongFigures) break;

    if (at > from && (startsLine(token) || (isTerm(token) && !termsFollow))) {
      const rest = restOfLine(tokens, at);
      const isTotal =
        hasHours && startsLine(token) && token.kind !== "amount" && only(rest, "amount").length > 1;
      if (isTotal || !rest.every((one) => isFigure(one) || isAbbreviation(one))) break;
    }
    // Below a whole row, "In progress" is a heading.
    if (token.kind === "flag" && at > from && startsLine(token) && !startsLine(tokens[at - 1]))
      break;
    const opensTerm = isTerm(token.kind === "filler" && !startsLine(next) ? next : token);
    const isBeforeHours =
      !hasHours && tokens.slice(at + 1, at + 3).some((one) => couldBeHours(one) && startsLine(one));
    if (
      opensTerm &&
      startsLine(token) &&
      (hasTerm || !(termsFollow || (isBeforeHours && isFigure(next))))
    )
      break;
    hasHours ||= couldBeHours(token);
    hasTerm ||= token.kind === "term";
  }
  return at;
}

/** How much a run looks like a row's figures, and not like the "2" of "Physics 2 Lab". */
function weigh(tokens: readonly Token[], { from, to }: Run): number {
  const run = tokens.slice(from, to);
  const hours = only(run, "amount").filter(couldBeHours);
  const isClosed = startsCell(tokens[to]) || tokens[to]?.kind !== "word";
  const hasMark = only(run, "mark", "term").length > 0;
  if (hours.length === 0) return hasMark && isClosed ? 1 : 0;
  const signs = [
    isClosed,
    startsCell(tokens[from]),
    hasMark,
    hasMark && (tokens[from - 1]?.kind === "code" || !/^[1-9I]$/.test(tokens[from]?.text ?? "")),
    hours.length > 1,
    hours.some((amount) => amount.decimals > 0),
    hours.some((amount) => amount.decimals > 1 || amount.text.startsWith("(")),
  ];
  return 1 + signs.filter(Boolean).length + (hours.some((amount) => amount.isHours) ? SURE : 0);
}

/** Whether a line that follows a code, with no figures so far, can be more of its row. */
export function continuesRow(tokens: readonly Token[], at: number, hasTabs: boolean): boolean {
  const line = restOfLine(tokens, at);
  const [first] = line;
  if (first?.kind === "code") return /^(?:or|and|&)$/.test(tokens[at - 1]?.key ?? "");
  if (LINKS.has(first?.key ?? "") || line.every(isFigure))
    return first?.kind !== "period" || line.length > 2;
  const hasOwnCode = line.some(
    (token, index) =>
      token.kind === "code" && !LINKS.has(line[index - 1]?.key ?? "") && !/[()]/.test(token.text),
  );
  if (hasOwnCode || (line.length > 2 && isHeader(line))) return false;
  const keys = keysOf(line);
  if (first?.kind === "term" || SUMMARY.test(keys) || MENTION.test(keys)) return false;
  if (tokens[at - 1]?.kind === "code" || startsLine(tokens[at - 1])) return true;
  return !hasTabs && !OPEN_SLOT.test(keys) && !GROUP.test(keys);
}

/** A code in a title is linked to it, in brackets, a second name for the course, or its last word. */
function isInTitle(tokens: readonly Token[], at: number): boolean {
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if (LINKS.has(before?.key ?? "") || before?.kind === "code" || before?.kind === "filler")
    return true;
  return /[()]/.test(tokens[at]?.text ?? "") || after?.kind !== "word" || startsLine(after);
}

/** Where the search for figures begins: past the title's cell, if the hours have the next to themselves. */
function pastTitleCell(tokens: readonly Token[], start: number): number {
  const line = startsLine(tokens[start]) ? [] : restOfLine(tokens, start);
  const at = line.findIndex((token, index) => index > 0 && token.gap === Gap.tab);
  const [last, hours, next] = at > 0 ? line.slice(at - 1) : [];
  if (!hours || !couldBeHours(hours) || !startsCell(next) || line[0]?.kind !== "word") return start;
  const endsOnFigure = last?.kind === "amount" ? last.decimals > 1 || last.isHours : isFigure(last);
  return endsOnFigure ? start : start + at;
}

/** The figures of the row whose title starts at a token. */
export function findFigures(stream: Stream, start: number, mayWrap: boolean): Run | null {
  const { tokens } = stream;
  let best: Run | null = null;
  let [bestWeight, lines, hasTabs] = [0, 0, false];
  let at = pastTitleCell(tokens, start);
  for (let token = tokens[at]; token && at < start + MOST_TOKENS; token = tokens[at]) {
    if (startsLine(token)) {
      if (!LINKS.has(token.key)) lines++;
      if (!mayWrap || lines > MOST_TITLE_LINES || !continuesRow(tokens, at, hasTabs)) break;
      // A line that ended on a number was most likely a whole row, unless "and" carries it on.
      if (LINKS.has(token.text)) [best, bestWeight] = [null, 0];
      else if (bestWeight > 1) bestWeight = SURE;
    }
    if (token.kind === "code" && !isInTitle(tokens, at)) break;
    if (best && (SUMMARY.test(token.key) || at > best.to + LONGEST_TITLE_END)) break;
    hasTabs ||= token.gap === Gap.tab;
    const run = { from: at, to: startsRun(tokens, at) ? runEnd(stream, at) : at };
    if (run.to === at && token.kind === "term") break;
    const weight = run.to > at ? weigh(tokens, run) : 0;
    if (weight > bestWeight) [best, bestWeight] = [run, weight];
    if (best === run && weight >= SURE) break;
    at = Math.max(run.to, at + 1);
  }
  return best;
}
