import { shareOf } from "../counting";
import { couldBeHours, only, type Token } from "../words/tokens";
import { Gap } from "../words/words";

const hasHoursFirst = ([first]: readonly Token[]) => !!first && couldBeHours(first);

/** Where most rows are printed as "3 - BIO 101 Biology", moves the hours to each line's end. */
export function withHoursLast(lines: Token[][]): Token[][] {
  const coded = lines.filter((line) => line.some(({ kind }) => kind === "code"));
  const isLed = (line: Token[]) => hasHoursFirst(line) && !line.slice(1).some(couldBeHours);
  if (shareOf(coded, isLed) <= 0.5) return lines;
  const numbers = coded.filter(hasHoursFirst).map((line) => only(line, "amount")[0]?.value ?? 0);
  const counting = numbers.filter((number, at) => number === (numbers[at - 1] ?? 0) + 1);
  const areRowNumbers = counting.length > numbers.length / 2;

  return lines.map((line) => {
    const [hours, ...rest] = line;
    const [first, ...others] = rest.slice(rest[0]?.kind === "filler" ? 1 : 0);
    if (hours?.kind !== "amount" || !first || !couldBeHours(hours)) return line;
    const row = [{ ...first, gap: Gap.line }, ...others];
    return areRowNumbers ? row : [...row, { ...hours, gap: Gap.tab, isHours: true }];
  });
}
