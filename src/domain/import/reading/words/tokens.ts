import { letterKey } from "../../../grades";
import { isMark } from "../marks";
import { FLAGS, GRADING_BASIS, SEASONS, SHORT_SEASONS, VALUE_LABELS } from "../vocabulary";
import { amountAt, type Amount } from "./amounts";
import { withPlainAsides } from "./asides";
import { codeAt, type Place } from "./codes";
import { isYear, numberedTerm, termAt, type PrintedTerm } from "./terms";
import {
  keysOf,
  splitBefore,
  splitWords,
  startsCell,
  startsLine,
  textOf,
  type Found,
  type Word,
} from "./words";

export type Flag = NonNullable<ReturnType<typeof FLAGS.get>>;

type Meaning =
  | { kind: "code"; code: string }
  /** A period is a term, or a part of one, that lacks a year. Titles hold such words too. */
  | { kind: "term"; when: PrintedTerm }
  | { kind: "period"; when: PrintedTerm }
  | ({ kind: "amount" } & Amount)
  | { kind: "mark"; mark: string }
  | { kind: "flag"; flag: Flag }
  /** A dash, a bullet, a date, or a label such as "Grade:". */
  | { kind: "filler" }
  | { kind: "word" };

/** One word or several, with what they mean. */
export type Token = Word & Meaning;
export type TokenOf<Kind extends Token["kind"]> = Extract<Token, { kind: Kind }>;

export const only = <Kind extends Token["kind"]>(
  tokens: readonly Token[],
  kind: Kind,
  other?: Kind,
) => tokens.filter((token): token is TokenOf<Kind> => token.kind === kind || token.kind === other);

/** More than any school gives for one course, in any unit. */
const MOST_HOURS = 30;

export const couldBeHours = (token: Token) =>
  token.kind === "amount" && !(token.value > MOST_HOURS) && !/^0\d+$/.test(token.text);

export const isTerm = (token: Token | undefined) =>
  token?.kind === "term" || token?.kind === "period";

const LIST_NUMBER = /^\d\d?[.)]$/;
const FILLER =
  /^(?:[^a-z\d&\xc0-\u1fff\u3040-\ud7ff]*|n\/a|>[a-z]|(?:\d{1,4}[/.-]\w{1,3}[/.-]\d{2,4}-?){1,2})$/;

/** "F 23" and "20233" are terms only in front of a code. */
function leadingTermAt(words: readonly Word[], at: number): Found<{ when: PrintedTerm }> {
  const [word, next] = [words[at], words[at + 1]];
  if (!word || !next || word.text.length > 6) return null;
  const numbered = numberedTerm(word.text);
  if (numbered) return codeAt(words, at + 1, "first") && { when: numbered, length: 1 };
  if (
    !(startsLine(word) || words[at - 1]?.text.length === 1) ||
    !SHORT_SEASONS.has(word.key) ||
    !/^\d\d$/.test(next.text)
  )
    return null;
  const joined = termAt([{ ...word, key: word.key + next.key }], 0);
  return joined && !startsLine(words[at + 2]) && codeAt(words, at + 2, "first")
    ? { ...joined, length: 2 }
    : null;
}

/** "LAB 2025" is no code before "Fall", nor alone below a row that ends on "Fall Term". */
function beginsTerm(words: readonly Word[], at: number): boolean {
  // Nor is "SEMINAR FA24".
  if (/^[A-Z]{2}(?:\d\d)?$/.test(words[at]?.text ?? "") && !startsLine(words[at - 1]))
    return !!termAt(words, at)?.when.year;
  if (!isYear(Number(words[at]?.text))) return false;
  if (!startsLine(words[at + 1])) return !startsCell(words[at - 1]) && !!termAt(words, at);
  const near = words.slice(Math.max(0, at - 9), at);
  const above = near.slice(0, near.findLastIndex(startsLine)).slice(-2);
  return above.some((word) => SEASONS.has(word.key) && !startsLine(word));
}

function markAt(words: readonly Word[], at: number, letters: ReadonlySet<string>): string | null {
  const text = words[at]?.text ?? "";
  if (text.length > 16 || text.includes("(") !== text.includes(")")) return null;
  const mark = text.replace(/^[([*]|[)\]*#^,;.]{1,2}$|(?<=.)>\w$/g, "");
  const key = mark.toUpperCase();
  if (!isMark(key) && !(letters.has(key) && /^\D/.test(key))) return null;
  const isByNumber = [words[at - 1], words[at + 1]].some((word) => /^\d/.test(word?.key ?? ""));
  return mark === key || isByNumber || startsCell(words[at + 1]) ? mark : null;
}

function flagAt(words: readonly Word[], at: number): Found<{ flag: Flag }> {
  const key = words[at]?.key ?? "";
  const ofTwo = FLAGS.get(`${key} ${words[at + 1]?.key}`);
  const flag = ofTwo ?? FLAGS.get(key);
  return flag ? { flag, length: ofTwo ? 2 : 1 } : null;
}

/** How many words a cell such as "Letter Grade" or "Pass/Fail" has, after a number. */
function gradingBasisLength(words: readonly Word[], at: number): number {
  if (!startsCell(words[at]) || !/^\d\d?(?:\.\d+)?$/.test(words[at - 1]?.text ?? "")) return 0;
  const [cell = []] = splitBefore(words.slice(at, at + 5), startsCell);
  return GRADING_BASIS.test(keysOf(cell)) ? cell.length : 0;
}

function meaningAt(
  words: readonly Word[],
  at: number,
  place: Place,
  letters: ReadonlySet<string>,
): Meaning & { length: number } {
  const term = leadingTermAt(words, at) ?? termAt(words, at);
  if (term) {
    const { year, term: season, number } = term.when;
    return { kind: year && (season || number) ? "term" : "period", ...term };
  }
  const code = codeAt(words, at, place);
  if (code && !(code.length > 1 && beginsTerm(words, at + 1))) return { kind: "code", ...code };
  if (startsLine(words[at]) && LIST_NUMBER.test(words[at]?.text ?? ""))
    return { kind: "filler", length: 1 };
  const amount = amountAt(words, at);
  if (amount) return { kind: "amount", ...amount };
  const basis = gradingBasisLength(words, at);
  if (basis > 0) return { kind: "filler", length: basis };
  // "(WF)" after a title is one of the course's attributes.
  const isAttribute =
    place === "title" && !startsCell(words[at]) && words[at]?.text.startsWith("(");
  const mark = !isAttribute && markAt(words, at, letters);
  if (mark) return { kind: "mark", mark, length: 1 };
  const flag = flagAt(words, at);
  if (flag) return { kind: "flag", ...flag };
  const { key = "", text = "" } = words[at] ?? {};
  const isFiller = FILLER.test(key) || (VALUE_LABELS.has(key) && text.endsWith(":"));
  return { kind: isFiller ? "filler" : "word", length: 1 };
}

function placeAfter(previous: Token | undefined, word: Word, isInTitle: boolean): Place {
  if (startsLine(word)) return "first";
  if (isInTitle) return "title";
  return startsCell(word) || previous?.kind !== "word" ? "first" : "other";
}

export type Tokenizer = (text: string) => Token[];

/** Reads tidy text into tokens. The student's own letters are marks too. */
export function tokenizer(ownLetters: readonly string[]): Tokenizer {
  const letters = new Set(ownLetters.map(letterKey));
  return (text) => {
    const words = splitWords(text);
    const tokens: Token[] = [];
    let isInTitle = false;
    for (let at = 0, word = words[0]; word; word = words[at]) {
      const meaning = meaningAt(words, at, placeAfter(tokens.at(-1), word, isInTitle), letters);
      const token: Token = Object.assign(meaning, word);
      if (meaning.length > 1) {
        const taken = words.slice(at, at + meaning.length);
        Object.assign(token, { text: textOf(taken), key: keysOf(taken) });
      }
      tokens.push(token);
      isInTitle = token.kind === "code" || (isInTitle && !couldBeHours(token) && !startsLine(word));
      at += meaning.length;
    }
    return withPlainAsides(tokens);
  };
}

/** All that some tokens say of a term: "First Year" and "Fall" make one. */
export function termIn(tokens: readonly Token[]): PrintedTerm | null {
  const parts = only(tokens, "term", "period").map((token) => token.when);
  return parts.length > 0 ? parts.reduce((all, part) => ({ ...part, ...all })) : null;
}
