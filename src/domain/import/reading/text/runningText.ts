import { shareOf } from "../counting";
import { lineOf, type Entry, type Line, type Row } from "../entries";
import { isHeader } from "../tables/columns";
import { LINKS, SECTIONS, SUMMARY, TERM_REMARK } from "../vocabulary";
import { isYear } from "../words/terms";
import { couldBeHours, only, termIn, type Token } from "../words/tokens";
import { keysOf, splitBefore, startsCell, startsLine } from "../words/words";
import { isAbbreviation } from "./figureRuns";
import { partTitle, readFigures } from "./figures";
import { habitsOf, type Habits } from "./habits";
import { withoutPageHeaders } from "./pageHeaders";
import { stackTerms } from "./sides";
import { cutIntoSpans, type Span } from "./spans";
import { titleOf } from "./titles";

type Piece = Span | Line;

/** Where line breaks were lost, puts them back around what could be a heading. */
function restoreLines(tokens: readonly Token[]): Line[] {
  const startsHeading = (token: Token, at: number) => {
    const before = tokens.slice(Math.max(0, at - 2), at);
    if (LINKS.has(before.at(-1)?.key ?? "")) return false;
    if (token.kind === "term" || token.kind === "period") return !TERM_REMARK.test(keysOf(before));
    const words = `${keysOf(tokens.slice(at, at + 4))} `;
    return (
      before.at(-1)?.kind === "term" ||
      Object.values(SECTIONS).some((section) => section.test(words))
    );
  };
  return splitBefore(tokens, startsHeading).map((line) => lineOf(line));
}

/** A transcript has no open slots, so there "Physics 2" is only a line, and maybe a row's title. */
function withoutSlots(pieces: readonly Piece[]): Piece[] {
  const isGraded = (span: Span) => only(span.figures, "mark").length > 0;
  const coded = pieces.filter((piece) => piece.kind === "span").filter((span) => span.code);
  const isUntitledTranscript =
    coded.some(isGraded) && shareOf(coded, (span) => span.title.length === 0) > 0.5;
  return pieces.map((piece) =>
    isUntitledTranscript && piece.kind === "span" && !piece.code && !isGraded(piece)
      ? lineOf([...piece.title, ...piece.figures, ...piece.trail])
      : piece,
  );
}

const couldBeTitle = (piece: Piece | undefined): piece is Line =>
  piece?.kind === "line" &&
  only(piece.tokens, "word").length > 0 &&
  only(piece.tokens, "term").length === 0 &&
  !SUMMARY.test(keysOf(piece.tokens)) &&
  !isHeader(piece.tokens);

/** Moves a title that stands after the figures, before the code or on a line of its own into place. */
function gatherTitles(pieces: readonly Piece[]): void {
  const untitled = pieces.flatMap((span, at) =>
    span.kind === "span" &&
    (!titleOf(span.title) || (span.lead.length > 1 && span.title.every(isAbbreviation)))
      ? { span, at }
      : [],
  );
  const shareAt = (step: number) => shareOf(untitled, ({ at }) => couldBeTitle(pieces[at + step]));
  const step = shareAt(1) > shareAt(-1) ? 1 : -1;
  const areOnOwnLines = untitled.length > 1 && shareAt(step) > 0.8;
  const areBefore =
    shareOf(untitled, ({ span }) => only(span.lead, "word").length) >
    shareOf(untitled, ({ span }) => span.trail.length);

  for (const { span, at } of untitled) {
    const neighbour = pieces[at + step];
    span.isTitleApart = true;
    if (areBefore)
      span.title = span.lead.splice(span.lead.findLastIndex((token) => token.kind === "term") + 1);
    else if (only(span.trail, "word").length > 0) {
      // "A History of Art" and "3D Design" begin like figures.
      const graded = span.figures.findIndex((token) => token.kind === "mark");
      const from = span.figures.findIndex(
        (token, index) =>
          token.kind === "period" ||
          (graded >= 0 && index > graded && ["word", "mark"].includes(token.kind)),
      );
      const end = span.trail.findIndex((token) => token.kind === "term" || SUMMARY.test(token.key));
      span.title = [
        ...(from < 0 ? [] : span.figures.splice(from)),
        ...span.trail.splice(0, end < 0 ? Infinity : end),
      ];
    } else if (areOnOwnLines && couldBeTitle(neighbour)) span.title = neighbour.tokens.splice(0);
  }
}

/** Takes the end of a row's title, and its term's year, from a line that they wrapped onto. */
function unwrap(row: Row, span: Span, next: Piece | undefined): Row {
  const line = next?.kind === "line" ? next.tokens : [];
  const lacksYear = row.when?.term && !row.when.year;
  const year =
    lacksYear &&
    only([...span.figures, ...line.slice(-1)], "amount").find(({ value }) => isYear(value));
  const isCut = LINKS.has(span.title.at(-1)?.key ?? "") && couldBeTitle(next);
  const rest =
    isCut || (year && line.includes(year)) ? line.splice(0).filter((token) => token !== year) : [];
  return {
    ...row,
    title: [row.title, titleOf(rest)].filter(Boolean).join(" ") || null,
    when: year ? { ...row.when, year: year.value } : row.when,
  };
}

/** A grade, a term or a flag that has a cell to itself, apart from the row's other figures. */
function strayCells({ lead, title, figures, trail, isTitleApart }: Span): Token[] {
  const lacks = (token: Token) =>
    token.kind === "amount"
      ? couldBeHours(token) && !figures.some(couldBeHours)
      : (isTitleApart && token.kind === "mark") || !figures.some(({ kind }) => kind === token.kind);
  // A checklist has its grades in front.
  const isChecklist = only(lead, "word").length === 0;
  const cells = [title.slice(1), trail, lead].flatMap((part) =>
    part.filter(
      (token, at) =>
        (startsCell(token) &&
          !(startsLine(token) && token.kind === "flag" && part !== lead) &&
          startsCell(
            part[at + 1] ?? (title.includes(token) && !isTitleApart ? figures[0] : undefined),
          )) ||
        (part === lead && isChecklist && token.kind !== "amount"),
    ),
  );
  const isOwn = (token: Token) => token.kind !== "term" || !lead.includes(token) || !isChecklist;
  return cells.filter(
    (token) =>
      ["mark", "term", "flag", "amount"].includes(token.kind) &&
      lacks(token) &&
      isOwn(token) &&
      !token.text.endsWith("."),
  );
}

function rowOf(span: Span, habits: Habits): Row {
  const parted = span.isTitleApart ? span : partTitle(span, habits);
  const strays = strayCells({ ...span, ...parted });
  const figures = readFigures([...strays, ...parted.figures], habits);
  const title = parted.title.filter(
    (token, at) => !strays.includes(token) && (at > 0 || token.text !== habits.titlePrefix),
  );
  const ownTerm =
    span.trail.length < 6 && span.side === 0 ? termIn(only(span.trail, "term")) : null;
  if (habits.hasGrades && !figures.grade && /^[ABDFW]$/.test(title.at(-1)?.text ?? ""))
    figures.doubts.push("unsureGrade");
  return {
    kind: "row",
    code: span.code?.code ?? null,
    title: titleOf(title),
    ...figures,
    when: figures.when ?? ownTerm,
    groups: [],
    tokens: [...(span.code ? [span.code] : []), ...span.title, ...span.figures],

    isTabular: false,
  };
}

/** Reads text as a stream, in which a row may take several lines, or a line hold many rows. */
export function readRunningText(tokens: readonly Token[]): Entry[] {
  const pieces = withoutSlots(
    cutIntoSpans(stackTerms(withoutPageHeaders(splitBefore(tokens, startsLine)))),
  );
  const spans = pieces.filter((piece) => piece.kind === "span");
  const between = pieces.map((piece) =>
    keysOf(piece.kind === "line" ? piece.tokens : [...piece.lead, ...piece.trail]),
  );
  const isUnbroken =
    !tokens.slice(1).some(startsLine) ||
    spans.some((span) => span.side > 2 && span.figures.some(couldBeHours));
  const areTermsInRows = shareOf(spans, (span) => termIn(span.figures)) > 0.5;
  const hasTerms = only(tokens, "term").length > 1;
  // A page's two columns, copied line by line, mix their terms.
  const isTwoColumns =
    shareOf(spans, (span) => span.side > 0 && span.figures.some(couldBeHours)) > 0.1;
  gatherTitles(pieces);
  const habits = habitsOf(spans, between.join(" "));

  return pieces.flatMap((piece, at): Entry[] => {
    if (piece.kind === "line") return piece.tokens.length > 0 ? [piece] : [];
    if (!piece.code && habits.areFiguresOnOneLine && startsLine(piece.figures[0])) {
      return [lineOf(piece.title), lineOf(piece.figures)];
    }
    if (isUnbroken) {
      const row = rowOf({ ...piece, lead: [], trail: [], side: 0 }, habits);
      return [...restoreLines(piece.lead), row, ...restoreLines(piece.trail)];
    }
    const heading = only(piece.lead, "word").length > 2 ? [] : only(piece.lead, "term", "period");
    const row = unwrap(rowOf(piece, habits), piece, pieces[at + 1]);
    if (isTwoColumns && hasTerms && !areTermsInRows) row.doubts.push("unsureTerm");
    const isHeaded =
      only(heading, "term").length > 0 ||
      (heading.length > 0 && only(piece.lead, "word").length === 0);
    return isHeaded ? [lineOf(heading), row] : [row];
  });
}
