import { isMark } from "../marks";
import { FLAGS, HOUR_UNITS, NOT_SUBJECTS } from "../vocabulary";
import { Gap, startsCell, startsLine, textOf, type Found, type Word } from "./words";

/** BIO, MS&E, MATH_V, CSCI-UA, B3GE, CS/MATH */
const SUBJECT = /^[A-Z](?:[A-Z&_/.-]{0,11}|\d[A-Z]{1,3})$/;
/** As a student types it: Math, bio */
const TYPED_SUBJECT = /^[A-Za-z][a-z]{1,4}$/;
/** 101, 8A, W3134, 1A03, 4---, 1XX, 1TR, 1151.01, 101-002, 101/101L, ELEC */
const NUMBER =
  /^(?:[A-Z]{0,2}\d{1,5}(?:[A-Z]{1,3}\d{0,2}|[-*@#x]{1,4})?|\d{4}\.\d\d|X{3,4}|ELEC)(?:[-/]\d{2,4}[A-Z]?|\/[A-Z])?$/;
/** BIO101, CSC148H1, CIS*4300, CSCI-141, CS:1210, EN.601.226, HIST1XX */
const JOINED =
  /^[A-Z][A-Z&_]{1,7}[-*:._]?(?:\d{2,5}(?:[A-Z]{1,3}\d?)?|\d[A-Z]{1,3}\d{0,2}|\d[-*]{2,3})(?:[-*./][A-Z]?\d{1,4}[A-Z]?|-[A-Z]{1,2})?$/;
/** 15-112, 01:198:111, 6.006, 21W.755 */
const DIGITS = /^(?:\d\d-\d{3}|\d{2,3}:\d{3}(?::\d{3})?|\d\d?[A-Z]?\.[A-Z\d]\d{1,3}[A-Z]?)$/;

/** Where a word stands: first in its row, after a code and before its figures, or elsewhere. */
export type Place = "first" | "title" | "other";

const bare = (word: Word | undefined) =>
  word?.text.replace(/^[*([]{1,2}|[.,:;)\]†‡^]{1,2}$/g, "") ?? "";
const unstarred = (text: string) => text.replace(/(\d\d[A-Z]?)\*{1,2}$/, "$1");
const isLong = (number: string) => number.length > 2 && !/^\d\d?(?:TH|ND|RD)$/.test(number);
const isSubject = (word: Word) => SUBJECT.test(bare(word)) && !NOT_SUBJECTS.has(word.key);

const isTitleWord = (word: Word | undefined) =>
  !!word &&
  /^[a-z][^\d]/.test(word.key) &&
  !isMark(word.text) &&
  !HOUR_UNITS.has(word.key) &&
  !FLAGS.has(word.key);

function isOneWordCode(word: Word, next: Word | undefined, place: Place): boolean {
  const text = unstarred(bare(word));
  if (JOINED.test(text))
    return (
      !NOT_SUBJECTS.has(word.key.replace(/[^a-z].*/, "")) &&
      (place === "first" || /\d{3}/.test(text))
    );
  if (place !== "first") return false;
  if (/^[a-z]{2,5}-?\d{3,4}[a-z]?$/.test(word.key)) return true;
  // Points look the same, but no title follows them on their line.
  return (
    DIGITS.test(text) &&
    (startsLine(word) || !text.includes(".")) &&
    isTitleWord(next) &&
    (!startsLine(next) || !text.includes("."))
  );
}

function isTwoWordCode(words: readonly Word[], at: number, place: Place): boolean {
  const [subject, second, next] = [words[at], words[at + 1], words[at + 2]];
  if (!subject || !second || /[:,;)]$/.test(subject.text)) return false;
  const number = unstarred(bare(second));
  if (!NUMBER.test(place === "first" ? number.toUpperCase() : number)) return false;
  if (HOUR_UNITS.has(next?.key ?? "") && !startsCell(next) && !isLong(number)) return false;
  if (startsLine(second))
    return (
      place === "first" &&
      startsLine(subject) &&
      isSubject(subject) &&
      !isMark(subject.text) &&
      isLong(number)
    );
  if (!isSubject(subject)) {
    const isTyped = TYPED_SUBJECT.test(subject.text) && !NOT_SUBJECTS.has(subject.key);
    return isTyped && place === "first" && /^\d{3}/.test(number);
  }
  if (isMark(subject.text) || subject.text.length === 1) {
    return place === "first" && isLong(number) && (startsLine(subject) || isTitleWord(next));
  }
  if (place === "title")
    return isLong(number) && !startsCell(second) && !/^(?:0..|100)$/.test(number);
  if (isLong(number)) return true;
  // A title in capitals, and then its hours, would look the same.
  return (
    isTitleWord(next) ||
    next?.key === "" ||
    /^\d\d?\.\d/.test(next?.key ?? "") ||
    (place === "first" && number.length > 1)
  );
}

/** COMP SCI 300, C S 312 */
function extraSubjects(words: readonly Word[], at: number): number {
  for (let extra = 1; extra <= 2; extra++) {
    const [word, next] = [words[at + extra - 1], words[at + extra]];
    if (!word || next?.gap !== Gap.space || !isSubject(word) || word.text.length > 7) break;
    if (FLAGS.has(word.key) || (isMark(word.text) && next.text.length > 1)) break;
    if (isSubject(next) && isTwoWordCode(words, at + extra, "first")) return extra;
  }
  return 0;
}

function lengthAt(words: readonly Word[], at: number, place: Place): number {
  const word = words[at];
  if (!word || (place !== "first" && !/^\W?[A-Z][^a-z]/.test(word.text))) return 0;
  if (isOneWordCode(word, words[at + 1], place)) return 1;
  if (isTwoWordCode(words, at, place)) return 2;
  if (place !== "first") return 0;
  if (
    isSubject(word) &&
    !isMark(word.text) &&
    words[at + 1]?.text === "-" &&
    /^\d{3,4}[A-Z]?$/.test(bare(words[at + 2]))
  )
    return 3;
  const extra = extraSubjects(words, at);
  return extra && extra + 2;
}

export function codeAt(words: readonly Word[], at: number, place: Place): Found<{ code: string }> {
  const length = lengthAt(words, at, place);
  if (length === 0) return null;
  const parts = words.slice(at, at + length).map((word) => ({ ...word, text: bare(word) }));
  return { code: unstarred(textOf(parts)), length };
}

/** HIST 4---, MATH 1XX, BIO 1TR: credit in a subject, for no course in particular. */
export const isPlaceholder = (code: string) =>
  /\d(?:[-*@#]+|X{2,}|TR|ST|ND)$|XXX|ELEC$|[^\d](?:\d?000|9999?)$/i.test(code);
