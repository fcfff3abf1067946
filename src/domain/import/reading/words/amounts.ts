import { HOUR_UNITS, OTHER_HOURS } from "../vocabulary";
import { startsCell, startsLine, type Found, type Word } from "./words";

export interface Amount {
  /** NaN for a range, such as 1-3. */
  value: number;
  decimals: number;
  /** A unit or a label says that it is hours. */
  isHours: boolean;
}

const NUMBER =
  /^[([]?(\d{1,6}|(?=\.\d))(?:[.,](\d{1,5}))?(-\d\d?(?:\.\d+)?)?(?:-?([a-z]+))?\.?[)\]]?[*,;.]{0,3}$/i;
/** Hours in class and in the lab, beside the credit hours: 3-2-4, 4(3-2) */
const WITH_CONTACT = /^\(?\d-\d\d?-(\d)\)?$|^(\d)\(\d[-,+:]\d\d?(?:[-,]\d)?\)$/;

function amountOf(word: Word | undefined): Amount | null {
  if (!word || !/^\d/.test(word.key)) return null;
  const contact = WITH_CONTACT.exec(word.text);
  if (contact) return { value: Number(contact[1] ?? contact[2]), decimals: 0, isHours: true };
  const [found, whole, fraction = "", range, unit] = NUMBER.exec(word.text) ?? [];
  if (!found || (unit && !HOUR_UNITS.has(unit.toLowerCase()))) return null;
  if (range && Number(whole) > 200) return null;
  const value = range ? NaN : Number(`0${whole}.${fraction}`);
  return { value, decimals: fraction.length, isHours: !!unit };
}

/** How many words, such as "semester credit hours", name the unit. */
function unitLength(words: readonly Word[], at: number): number {
  const from = words[at]?.key === "semester" ? at + 1 : at;
  let to = from;
  while (
    to < from + 2 &&
    HOUR_UNITS.has(words[to]?.key ?? "") &&
    (to === at || !startsCell(words[to]))
  )
    to++;
  return to === from ? 0 : to - at;
}

const isLabel = (word: Word | undefined) => !!word?.text.endsWith(":");

/** 3, 3.000, 3,5, (3), 3 credits, Credit Hours: 3, 1-3, 1 to 3 hours */
export function amountAt(words: readonly Word[], at: number): Found<Amount> {
  const label = unitLength(words, at);
  if (label > 0) {
    if (OTHER_HOURS.has(words[at - 1]?.key ?? "") && /^h/.test(words[at]?.key ?? "")) return null;
    const labelled = isLabel(words[at + label - 1]) && amountOf(words[at + label]);
    return labelled ? { ...labelled, isHours: true, length: label + 1 } : null;
  }
  const amount = amountOf(words[at]);
  const credits =
    amount &&
    WITH_CONTACT.test(words[at]?.text ?? "") &&
    !startsLine(words[at + 1]) &&
    amountOf(words[at + 1]);
  if (credits) return { ...credits, isHours: true, length: 2 };
  if (!amount || /^\d+\)/.test(words[at]?.text ?? "")) return null;

  const link = words[at + 1];
  const upper =
    /^(?:to|or|-)$/.test(link?.text ?? "") && !startsCell(link) && amountOf(words[at + 2]);
  const isRange =
    upper &&
    upper.value > amount.value &&
    (link?.text !== "-" || startsCell(words[at]) || /^\(/.test(words[at]?.text ?? ""));
  const length = isRange ? 3 : 1;
  const next = words[at + length];
  // "CR" is a grade, and "Hours:" the label of what follows it.
  const unit = startsLine(next) || next?.text === "CR" ? 0 : unitLength(words, at + length);
  const end = at + length + unit;
  const hasUnit =
    unit > 0 && !(isLabel(words[end - 1]) && !startsLine(words[end]) && amountOf(words[end]));
  return {
    value: isRange ? NaN : amount.value,
    decimals: amount.decimals,
    isHours: amount.isHours || hasUnit,
    length: length + (hasUnit ? unit : 0),
  };
}
