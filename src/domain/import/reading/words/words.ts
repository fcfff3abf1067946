/** What stands before a word: a space, several, a tab, or a line break. */
export const Gap = { space: 0, wide: 1, tab: 2, line: 3 } as const;

export interface Word {
  text: string;
  /** In lower case, without the punctuation around it. */
  key: string;
  gap: number;
}

/** What was found at some word, and how many words it takes. */
export type Found<T> = (T & { length: number }) | null;

/** Leaves one kind of line break, space and dash, and nothing invisible or unstorable. */
export const tidyText = (text: string) =>
  text
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, "\n")
    // A page printed to PDF may have a soft hyphen for the minus of "A-".
    .replace(/(?<=[A-Z\d])\xad/g, "-")
    .replace(/[\0-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u2060\ufeff\ue000-\uf8ff]/g, "")
    .replace(/[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g, (pair) =>
      pair.length === 2 ? pair : "",
    )
    // Markdown's links, bold and code
    .replace(/\[([^[\]\n]{1,200})\]\([^()\s]{1,500}\)/g, "$1")
    .replace(/(\*\*|`)(\w[^*`\n]{0,200})\1/g, "$2")
    // What some PDF viewers give for a hyphen at a line's end
    .replace(/\ufffe/g, "-\n")
    .replace(/[^\S\n\t]/g, " ")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\ufb00-\ufb06\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"));

const PUNCTUATION = new Set("()[]{}\"'‘’“”*_#=~.,:;!?•·-");

function keyOf(text: string): string {
  let [from, to] = [0, text.length];
  while (from < to && PUNCTUATION.has(text.charAt(from))) from++;
  while (from < to && PUNCTUATION.has(text.charAt(to - 1))) to--;
  return text.slice(from, to).toLowerCase();
}

function gapOf(space: string): number {
  if (space === " ") return Gap.space;
  if (space.includes("\n")) return Gap.line;
  return /[\t|]/.test(space) ? Gap.tab : Gap.wide;
}

/** Parts "BIO 101/CHM 101", "3.00/3.00", "HIS 110Western" and "RhetoricA 3.000". */
const unglue = (text: string) =>
  text
    .replace(/(\d{3}[A-Z]?)\/(?=[A-Z]{2,8} ?\d{3})/g, "$1 / ")
    .replace(/(\d\.\d\d)\/(?=\d\d?\.\d\d)/g, "$1 ")
    .replace(/\d{3}(?=[A-Z][a-z]{2})|[a-z]{3}(?=[A-F][+-]? \d\.\d)/g, "$& ");

export function splitWords(text: string): Word[] {
  const parts = unglue(`\n${text}`).split(/([\s|]+)/);
  const words: Word[] = [];
  for (let at = 2; at < parts.length; at += 2) {
    const word = parts[at];
    if (word) words.push({ text: word, key: keyOf(word), gap: gapOf(parts[at - 1] ?? "") });
  }
  return words;
}

/** The end of the text counts as the start of a line, and so of a cell. */
export const startsLine = (word: Word | undefined) => !word || word.gap === Gap.line;
export const startsCell = (word: Word | undefined) => !word || word.gap > Gap.space;

export const textOf = (words: readonly Word[]) => words.map((word) => word.text).join(" ");
export const keysOf = (words: readonly Word[]) =>
  words.reduce((keys, { key }) => (keys && key ? `${keys} ${key}` : keys || key), "");

/** Cuts a list before each item that passes the test. */
export function splitBefore<T>(items: readonly T[], test: (item: T, at: number) => boolean): T[][] {
  const parts: T[][] = [];
  items.forEach((item, at) => {
    if (at === 0 || test(item, at)) parts.push([item]);
    else parts.at(-1)?.push(item);
  });
  return parts;
}

/** Counts code points, as the limits do. */
export const cutTo = (text: string, length: number) =>
  [...text.slice(0, 2 * length)].slice(0, length).join("").trim();
