import type { Row } from "../entries";
import { isYear } from "../words/terms";
import { couldBeHours, only, termIn, type Token } from "../words/tokens";
import { startsCell, startsLine } from "../words/words";
import { readFigures } from "./figures";
import type { Habits } from "./habits";
import type { Span } from "./spans";
import { partTitle } from "./titleEnd";
import { titleOf } from "./titles";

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

/** Without a number on the next line, such as a page's, or a total with no label. */
function ownFigures(figures: readonly Token[], habits: Habits): readonly Token[] {
  const end = figures.findIndex(
    (token, at) =>
      startsLine(token) &&
      token.kind === "amount" &&
      !isYear(token.value) &&
      figures.slice(0, at).some(couldBeHours),
  );
  return habits.areFiguresOnOneLine && end > 0 ? figures.slice(0, end) : figures;
}

export function rowOf(span: Span, habits: Habits): Row {
  const parted = span.isTitleApart ? span : partTitle(span, habits);
  // Words may part "B+ Fall 2024" from the hours.
  const gradedAt = parted.title.findIndex(
    ({ kind }, at) => kind === "mark" && parted.title[at + 1]?.kind === "term",
  );
  const early = gradedAt > 0 ? parted.title.splice(gradedAt).slice(0, 2) : [];
  const strays = [...early, ...strayCells({ ...span, ...parted })];
  const figures = readFigures([...strays, ...ownFigures(parted.figures, habits)], habits);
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
