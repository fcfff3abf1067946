import { shareOf } from "../counting";
import { lineOf, type Line, type Row } from "../entries";
import { termsHeadedBy } from "../outline/termHeadings";
import { isHeader } from "../tables/columns";
import { LINKS, SUMMARY } from "../vocabulary";
import { isYear } from "../words/terms";
import { only } from "../words/tokens";
import { Gap, keysOf } from "../words/words";
import { isAbbreviation } from "./figureRuns";
import type { Span } from "./spans";
import { titleOf } from "./titles";

type Piece = Span | Line;

/** A transcript has no open slots, so there "Physics 2" is only a line, and maybe a row's title. */
export function withoutSlots(pieces: readonly Piece[]): Piece[] {
  const isGraded = (span: Span) => only(span.figures, "mark").length > 0;
  const coded = pieces.filter((piece) => piece.kind === "span").filter((span) => span.code);
  const isUntitledTranscript =
    coded.some(isGraded) && shareOf(coded, (span) => span.title.length === 0) > 0.5;
  return pieces.map((piece) =>
    isUntitledTranscript &&
    piece.kind === "span" &&
    !piece.code &&
    !isGraded(piece) &&
    piece.figures[0]?.gap !== Gap.tab
      ? lineOf([...piece.title, ...piece.figures, ...piece.trail])
      : piece,
  );
}

const couldBeTitle = (piece: Piece | undefined): piece is Line =>
  piece?.kind === "line" &&
  only(piece.tokens, "word").length > 0 &&
  only(piece.tokens, "term").length === 0 &&
  termsHeadedBy(piece, undefined).length === 0 &&
  !SUMMARY.test(keysOf(piece.tokens)) &&
  !isHeader(piece.tokens);

/** Moves a title that stands after the figures, before the code or on a line of its own into place. */
export function gatherTitles(pieces: readonly Piece[]): void {
  const spans = pieces.filter((piece) => piece.kind === "span");
  const areMostApart = shareOf(spans, (span) => span.title.length === 0) > 0.5;
  // A few capitals after the code are then an attribute of the course.
  const isUntitled = ({ lead, title, trail }: Span) =>
    !titleOf(title) ||
    ((lead.length > 1 || (areMostApart && trail.length > 0)) && title.every(isAbbreviation));
  const untitled = pieces.flatMap((span, at) =>
    span.kind === "span" && isUntitled(span) ? { span, at } : [],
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
      const dated = span.figures.findLastIndex(({ kind, text }) =>
        kind === "filler" ? /\d/.test(text) : text === "IP",
      );
      const from = span.figures.findIndex(
        (token, index) =>
          token.kind === "period" ||
          (graded >= 0 && index > Math.max(graded, dated) && ["word", "mark"].includes(token.kind)),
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
export function unwrap(row: Row, span: Span, next: Piece | undefined): Row {
  const line = next?.kind === "line" ? next.tokens : [];
  const lacksYear = row.when?.term && !row.when.year;
  const year =
    lacksYear &&
    only([...span.figures, ...line.slice(-1)], "amount").find(({ value }) => isYear(value));
  const isCut = LINKS.has(row.title?.split(" ").at(-1)?.toLowerCase() ?? "") && couldBeTitle(next);
  const rest =
    isCut || (year && line.includes(year)) ? line.splice(0).filter((token) => token !== year) : [];
  return {
    ...row,
    title: [row.title, titleOf(rest)].filter(Boolean).join(" ") || null,
    when: year ? { ...row.when, year: year.value } : row.when,
  };
}
