import { lineOf, type Entry, type Row } from "../entries";
import type { Doubt } from "../listedCourses";
import { trimTitle } from "../text/titles";
import { EXCLUSION, LAST_LETTERS, MENTION, OPEN_SLOT, SUMMARY, YES } from "../vocabulary";
import { isYear, numberedTerm, type PrintedTerm } from "../words/terms";
import { only, termIn, type Flag, type Tokenizer } from "../words/tokens";
import { keysOf, textOf } from "../words/words";
import type { Column, Header } from "./columns";

/** A row's text in a column of some kind, or "". */
type Cell = (column: Column) => string;

/** "Course" may head codes, titles, both, or the numbers beside a subject. */
function codeAndTitle(cell: Cell, tokenize: Tokenizer): Pick<Row, "code" | "title"> {
  const [subject, code, course] = [cell("subject"), cell("code"), cell("course")];
  const number = [cell("number"), code, course].find((text) =>
    /^[A-Z]{0,2}\d[\w*-]{0,9}(?:\.(?!00)\d\d)?$/.test(text),
  );
  const prefix = [subject, code].find((text) => /^\D{1,10}$/.test(text));
  const title = cell("title") || (course === number ? "" : course);
  if (prefix && number && !/^[A-Z]{2}/.test(number) && (title || number.length > 2)) {
    return { code: `${prefix} ${number}`, title: title || null };
  }

  for (const text of [code, course, cell("number"), subject, cell("transfer"), title]) {
    const tokens = tokenize(text);
    const found = [tokens[0], tokens.at(-1)].find(
      (token, last) => token?.kind === "code" && (!last || token.text.startsWith("(")),
    );
    if (found?.kind !== "code") continue;
    const rest = trimTitle(textOf(tokens.filter((token) => token !== found)));
    return { code: found.code, title: title && title !== text ? title : rest };
  }
  const otherCode =
    code ||
    (cell("title") && /\d/.test(course) && !OPEN_SLOT.test(course.toLowerCase().replace(/\d/g, ""))
      ? course
      : "") ||
    (/\d{3}|\d\.\d/.test(cell("number")) ? cell("number") : "");
  return {
    code: /[^\s\d-]|\d{3}/.test(otherCode) ? otherCode : null,
    title: title || course || subject || null,
  };
}

function termOf(cell: Cell, tokenize: Tokenizer): PrintedTerm | null {
  const [term, year] = [cell("term"), cell("year")];
  const named = (noun: string, text: string) =>
    termIn(tokenize(text)) ?? termIn(tokenize(`${noun} ${text}`));
  // "Spr" and "22" say nothing apart.
  const joined = /^\D+$/.test(term) ? termIn(only(tokenize(term + year), "term")) : null;
  if (joined) return joined;
  const fromTerm = term ? (numberedTerm(term) ?? named("term", term)) : null;
  const fromYear = isYear(Number(year))
    ? { year: Number(year) }
    : year
      ? named("year", year)
      : null;
  const isMisread = (text: string, read: PrintedTerm | null) => !read && /\d/.test(text);
  if (isMisread(term, fromTerm) || isMisread(year, fromYear)) return { isUnsure: true };
  return fromTerm || fromYear ? { ...fromYear, ...fromTerm } : null;
}

function flagsOf(cell: Cell, tokenize: Tokenizer): Flag[] {
  const isYes = (column: Column) => YES.has(cell(column).toLowerCase());
  const notes = cell("notes");
  const said = [cell("status"), cell("grade"), cell("term"), notes.length < 20 ? notes : ""];
  const flags: (Flag | false | undefined)[] = [
    ...only(tokenize(said.join("\t")), "flag").map((token) => token.flag),
    isYes("status") && "completed",
    isYes("transfer") && "transfer",
    (isYes("excluded") || EXCLUSION.test(notes.toLowerCase())) && "excluded",
    LAST_LETTERS.get(notes),
  ];
  return flags.filter((flag) => !!flag);
}

/** Reads a table's row, as a course or else as a line of text. */
export function readCells(cells: readonly string[], header: Header, tokenize: Tokenizer): Entry {
  const cell: Cell = (column) => header[column]?.map((at) => cells[at]).find(Boolean) ?? "";
  const amountIn = (column: Column) => {
    const [amount, ...rest] = tokenize(cell(column));
    return amount?.kind === "amount" && rest.length === 0 && amount.value >= 0
      ? amount.value
      : null;
  };
  const tokens = cells.flatMap((text) => tokenize(text));
  const asLine = () => lineOf(tokenize(cells.join("\t")));
  const { code, title } = codeAndTitle(cell, tokenize);
  const hours = amountIn("hours");
  const [mark, ...more] = tokenize(cell("grade")).filter(
    ({ kind }) => kind !== "filler" && kind !== "flag",
  );
  const grade = !mark
    ? null
    : mark.kind === "mark" && more.length === 0 && !/ [+-]$/.test(cell("grade"))
      ? mark.mark
      : cell("grade");
  // Without a column of terms, another cell may name the row's.
  const unnamed = header.term
    ? []
    : cells.filter((text) => text !== cell("title") && text !== cell("notes"));
  const when =
    termOf(cell, tokenize) ??
    termIn(
      only(
        unnamed.flatMap((text) => tokenize(text)),
        "term",
      ),
    );

  const hasCode =
    /\d/.test(code ?? "") && (only(tokens, "code").length > 0 || !!title || hours !== null);
  const name = tokenize(code ?? title ?? "");
  const isSummary =
    name.every(({ kind }) => kind !== "word") ||
    (SUMMARY.test(textOf(name).toLowerCase()) && mark?.kind !== "mark");
  const isMention = hours === null && MENTION.test(keysOf(tokens.slice(0, 2)));
  const label = cells.find(Boolean)?.toLowerCase() ?? "";
  const isTotal = /^[\d.,]+$/.test(title ?? "") || (SUMMARY.test(label) && mark?.kind !== "mark");
  if (isMention || (isTotal && only(tokens, "code").length === 0)) return asLine();
  if (!hasCode && (isSummary || (!cell("hours") && !grade && !when))) return asLine();

  const doubts: Doubt[] = more.length > 0 ? ["unsureGrade"] : [];
  const groups = cell("group")
    .split(";")
    .flatMap((group) => trimTitle(group) ?? []);
  const flags = flagsOf(cell, tokenize);
  return {
    kind: "row",
    code,
    title,
    hours,
    grade,
    points: amountIn("points"),
    when,
    groups,
    flags,
    doubts,
    tokens,

    isTabular: true,
  };
}
