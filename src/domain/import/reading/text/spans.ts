import { shareOf } from "../counting";
import { lineOf, type Line } from "../entries";
import { LINKS, MENTION, PROSE, SUMMARY } from "../vocabulary";
import { couldBeHours, only, type Token, type TokenOf } from "../words/tokens";
import { keysOf, startsCell, startsLine } from "../words/words";
import { continuesRow, findFigures, lineEnd, type Stream } from "./figureRuns";

/** The tokens of one row, by their part in it. */
export interface Span {
  kind: "span";
  /** What stands before the code, on its line. */
  lead: Token[];
  code: TokenOf<"code"> | null;
  title: Token[];
  /** The title doesn't stand right before the figures. */
  isTitleApart?: boolean;
  figures: Token[];
  /** What stands after the figures, up to the line's end or the next row. */
  trail: Token[];
  /** How many rows come before it on its line. */
  side: number;
}

const NEAR = 30;

function doTermsFollow(tokens: readonly Token[]): boolean {
  const codes = tokens.flatMap((token, at) => (token.kind === "code" ? at : []));
  const withHours = codes.flatMap((at, index) => {
    const row = tokens.slice(at, Math.min(at + NEAR, codes[index + 1] ?? Infinity));
    return row.some(couldBeHours)
      ? {
          at,
          hasTerm: only(row, "term", "period").some(
            ({ when, key }) => when.year ?? (when.term && key.includes(" ")),
          ),
        }
      : [];
  });
  const dated = withHours.filter((row) => row.hasTerm);
  if (dated.length <= 0.6 * withHours.length) return false;
  const first = withHours[0]?.at ?? 0;
  const isFirstHeaded =
    only(tokens.slice(Math.max(0, first - NEAR), first), "term", "period").length > 0;
  return !isFirstHeaded || !!withHours.at(-1)?.hasTerm;
}

function doWordsLead(tokens: readonly Token[]): boolean {
  const codes = tokens.flatMap((token, at) =>
    token.kind === "code" && !LINKS.has(tokens[at - 1]?.key ?? "") ? at : [],
  );
  const isAfterWords = (at: number) => {
    const near = tokens.slice(Math.max(0, at - 2), at + 1);
    return only(near.slice(Math.max(0, near.findLastIndex(startsLine))), "word").length > 0;
  };
  return codes.length > 2 && shareOf(codes, isAfterWords) > 0.7;
}

type Body = Pick<Span, "code" | "title" | "figures">;

function codedRow(stream: Stream, at: number, code: TokenOf<"code">, lead: Token[]): Body | null {
  const { tokens } = stream;
  const near = lead.slice(-NEAR);
  const hasFiguresInFront = near.some(couldBeHours) && only(near, "mark").length > 0;
  const run = findFigures(stream, at + 1, !hasFiguresInFront);
  const figures = run ? tokens.slice(run.from, run.to) : [];
  const title = tokens.slice(at + 1, run?.from ?? titleEnd(tokens, at));
  const isGraded = figures.some(couldBeHours) && only(figures, "mark", "term").length > 0;
  const before = near.at(-1);
  if (LINKS.has(before?.key ?? "") && !(isGraded && near.length > 1)) return null;
  if (isGraded) return { code, title, figures };
  if (MENTION.test(keysOf(near))) return null;
  if (only(near, "word").length === 0) return { code, title, figures };
  const isInSentence =
    /[.,:;]$/.test(code.text) || /^[a-z]/.test(title[0]?.text ?? "") || PROSE.test(keysOf(near));
  if (stream.doWordsLead && !isInSentence) return { code, title, figures };
  // After other words, only hours make it a row, and not from the far side of a bracket.
  const isBracketed = /^[^(]*\)/.test(code.text);
  return figures.some(couldBeHours) && !isBracketed ? { code, title, figures } : null;
}

/** Where a row without figures ends: with its line, or with the line below a lone code. */
function titleEnd(tokens: readonly Token[], at: number): number {
  let end = lineEnd(tokens, at);
  const next = tokens
    .slice(at + 1, end)
    .findIndex(
      (token, index) =>
        token.kind === "term" ||
        (token.kind === "code" && !LINKS.has(tokens[at + index]?.key ?? "")),
    );
  if (next >= 0) return at + 1 + next;
  let needsTitle = end === at + 1;
  for (let first = tokens[end]; first && end < at + NEAR; first = tokens[end]) {
    const isLinked = /^(?:and|or|&)$/.test(first.text);
    if (!isLinked && !(needsTitle && first.kind === "word" && continuesRow(tokens, end, false)))
      break;
    needsTitle &&= isLinked;
    end = lineEnd(tokens, end);
  }
  return end;
}

/** A line such as "Calculus I 4 A" or "Free elective 3". */
function uncodedRow(stream: Stream, from: number, to: number): Body | null {
  const { tokens } = stream;
  const run = findFigures(
    stream,
    from + 1,
    tokens[to]?.kind === "amount" || tokens[to]?.kind === "mark",
  );
  if (
    !run ||
    run.from > to ||
    (run.to < to && !startsCell(tokens[run.to]) && tokens[run.to]?.kind !== "code")
  )
    return null;
  const [title, figures] = [tokens.slice(from, run.from), tokens.slice(run.from, run.to)];
  const isRow =
    only(title, "word").length > 0 && figures.some(couldBeHours) && !SUMMARY.test(keysOf(title));
  // Without a grade, what follows a term is the rest of its heading.
  if (!startsLine(tokens[from]) && only(figures, "mark").length === 0) return null;
  return isRow ? { code: null, title, figures } : null;
}

/** Whether a code is only more of the graded row before it, having no figures on their line. */
const trails = (span: Span, stream: Stream, at: number) =>
  span.side === 0 &&
  span.figures.some(couldBeHours) &&
  only(span.figures, "mark").length > 0 &&
  !findFigures(stream, at + 1, false);

/** "PHYSICS 1 EXAM P 4.00 PHYS121" has its code last. */
const isBetterCode = ({ code }: TokenOf<"code">, span: Span) =>
  span.title.length > 0 && /\d{3}/.test(code) && !/\d\d/.test(span.code?.code ?? "");

/** Cuts a stream of tokens into rows and the lines between them. */
export function cutIntoSpans(tokens: readonly Token[]): (Span | Line)[] {
  const stream = { tokens, termsFollow: doTermsFollow(tokens), doWordsLead: doWordsLead(tokens) };
  const pieces: (Span | Line)[] = [];
  let loose: Token[] = [];
  let lastOnLine: Span | null = null;

  const add = (body: Body, lead: Token[]): Span => {
    // Where a term stood before the last code on this line, one before this code is its own.
    const isTermLed = [lead, lastOnLine?.lead].every((some) => some?.at(-1)?.kind === "term");
    if (lastOnLine) lastOnLine.trail = lead.splice(0, lead.length - (isTermLed ? 1 : 0));
    const side = lastOnLine ? lastOnLine.side + 1 : 0;
    const span: Span = { kind: "span", ...body, lead, trail: [], side };
    pieces.push(span);
    loose = [];
    return span;
  };

  for (let at = 0; at <= tokens.length;) {
    const token = tokens[at];
    if (startsLine(token)) {
      const lead = loose.slice(0, loose[0]?.kind === "term" ? 1 : 0);
      const from = at - loose.length + lead.length;
      const body: Body | null = !lastOnLine && from < at ? uncodedRow(stream, from, at) : null;
      if (body) {
        lastOnLine = add(body, lead);
        at = from + body.title.length + body.figures.length;
        continue;
      }
      if (lastOnLine) lastOnLine.trail = loose;
      else if (loose.length > 0) pieces.push(lineOf(loose));
      [loose, lastOnLine] = [[], null];
    }
    const code = token?.kind === "code" ? token : null;
    const isInTrail = !!code && !!lastOnLine && trails(lastOnLine, stream, at);
    if (
      code &&
      lastOnLine &&
      (!lastOnLine.code || (isInTrail && loose.length === 0 && isBetterCode(code, lastOnLine)))
    ) {
      lastOnLine.title.unshift(...(lastOnLine.code ? [lastOnLine.code] : []));
      lastOnLine.code = code;
      at++;
      continue;
    }
    const body: Body | null = code && !isInTrail ? codedRow(stream, at, code, loose) : null;
    if (body) lastOnLine = add(body, loose);
    else if (token) loose.push(token);
    at += 1 + (body ? body.title.length + body.figures.length : 0);
  }
  return pieces;
}
