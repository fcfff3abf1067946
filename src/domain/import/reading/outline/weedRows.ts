import { LIMITS } from "../../../limits";
import { shareOf } from "../counting";
import { lineOf, rowsOf, type Entry, type Row } from "../entries";
import { isMark } from "../marks";
import { isHeader } from "../tables/columns";
import {
  GROUP,
  INCOMING,
  LINKS,
  MENTION,
  OPEN_SLOT,
  PROSE,
  SUMMARY,
  TOTAL_HOURS,
} from "../vocabulary";
import { only } from "../words/tokens";
import { keysOf } from "../words/words";
import { requiredHoursIn } from "./groupHeadings";
import { termsHeadedBy } from "./termHeadings";

/** What stands around a row, and what kind of list it is in. */
interface Setting {
  above: Entry | undefined;
  below: Entry | undefined;
  isUnderTerm: boolean;
  isInMention: boolean;
  hasCodes: boolean;
  hasHours: boolean;
  isTranscript: boolean;
  /** A student's own spreadsheet has open slots beside its grades. */
  isSheet: boolean;
  isMostlyRows: boolean;
}

// With more hours, "Fall Courses" is a heading.
const MOST_IN_A_SLOT = 6;

function isSentence({ tokens, title }: Row): boolean {
  const isLong = tokens.length > 9 || /[a-z]{4}[.?!]$/.test(tokens.at(-1)?.text ?? "");
  return isLong && (/^[a-z]/.test(title ?? "") || PROSE.test(keysOf(tokens)));
}

function isCodedCourse(row: Row, { hasHours, isInMention }: Setting): boolean {
  if (row.isTabular || (row.grade && row.hours !== null)) return true;
  if (
    isSentence(row) ||
    TOTAL_HOURS.test(keysOf(row.tokens.slice(1, 3))) ||
    row.tokens.some(({ key, text }) => text.endsWith(":") && SUMMARY.test(key))
  )
    return false;
  if (row.tokens[1]?.kind === "code" && (isInMention || (hasHours && row.hours === null)))
    return false;
  if (row.hours !== null || only(row.tokens, "amount").some(({ value }) => Number.isNaN(value)))
    return true;
  // A student's number and name look like a code and its title.
  if (/^[\d ]+$/.test(row.code ?? "") || isInMention) return false;
  if (!hasHours || row.grade) return true;
  const rest = row.tokens.slice(1).filter(({ key }) => key && !LINKS.has(key));
  return shareOf(rest, ({ key }) => !/\d\d/.test(key)) > 0.7;
}

function isUncodedCourse(row: Row, setting: Setting): boolean {
  const { above, below, isTranscript } = setting;
  if (row.isTabular && !isSentence(row) && (row.grade || row.when || row.groups.length > 0))
    return true;
  const keys = keysOf(row.tokens);
  if (isHeader(only(row.tokens, "word")) || MENTION.test(keys) || isSentence(row)) return false;
  // A transcript's key to its grades has such lines too, but stands apart.
  const isAmongCourses = above?.kind === "row" || (below?.kind === "row" && !!below.code);
  if (row.grade && row.hours === null) return false;
  if (row.grade) return !isTranscript || (isAmongCourses && isMark(row.grade.toUpperCase()));
  if ((isTranscript && !row.isTabular && !setting.isSheet) || requiredHoursIn(row.tokens))
    return false;

  const isSlot = OPEN_SLOT.test(keys);
  const isLarge = (row.hours ?? 0) > LIMITS.creditHours;
  if (!isSlot && row.tokens[0]?.text.endsWith(":")) return false;
  if ((row.hours ?? 0) > MOST_IN_A_SLOT && termsHeadedBy(lineOf(row.tokens), above).length > 0)
    return false;
  if (setting.isUnderTerm) return isSlot || !isLarge;
  const hoursBelow = below?.kind === "row" && below.code ? below.hours : null;
  const isHeading = hoursBelow !== null && (row.hours ?? Infinity) > hoursBelow + 1;
  if (isHeading || isLarge) return false;
  if (isSlot || row.isTabular) return true;
  return setting.hasCodes ? !GROUP.test(keys) && above?.kind === "row" : setting.isMostlyRows;
}

/** Turns back into lines the rows that, beside the others, are headings, totals or remarks. */
export function weedRows(entries: readonly Entry[], isSheet = false): Entry[] {
  const rows = rowsOf(entries);
  const coded = rows.filter((row) => row.code);
  const list = {
    hasCodes: coded.length > 0,
    hasHours: coded.some((row) => row.hours !== null),
    isTranscript:
      shareOf(
        coded.filter((row) => row.hours !== null || row.grade),
        (row) => row.grade,
      ) > 0.3,
    isMostlyRows: rows.length > entries.length / 2,
    isSheet,
    isUnderTerm: false,
    isInMention: false,
  };
  function weed(entry: Entry, above: Entry | undefined, below: Entry | undefined): Entry {
    if (above?.kind === "line" && INCOMING.test(keysOf(above.tokens)))
      return { ...lineOf(entry.tokens), isMention: true };
    if (entry.kind === "row") {
      const isCourse = entry.code ? isCodedCourse : isUncodedCourse;
      if (isCourse(entry, { ...list, above, below })) {
        list.isInMention = false;
        return entry;
      }
    }
    const line = lineOf(entry.tokens);
    list.isUnderTerm ||= termsHeadedBy(line, above).length > 0;
    // An audit's list of courses to choose from runs on over many lines.
    list.isInMention = MENTION.test(keysOf(line.tokens))
      ? list.isTranscript
      : list.isInMention && /\d{3}/.test(keysOf(only(line.tokens, "code", "word")));
    return list.isInMention ? { ...line, isMention: true } : line;
  }

  const weeded: Entry[] = [];
  entries.forEach((entry, at) => weeded.push(weed(entry, weeded.at(-1), entries[at + 1])));
  return weeded;
}
