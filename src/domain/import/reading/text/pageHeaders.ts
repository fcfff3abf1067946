import { groupBy } from "../counting";
import { PAGE_MARK } from "../vocabulary";
import { only, type Token } from "../words/tokens";
import { keysOf } from "../words/words";

const MOST_LINES = 6;

/** Takes out each page's number, and the lines that recur around it, since they may cut a row in two. */
export function withoutPageHeaders(lines: readonly Token[][]): Token[][] {
  const texts = lines.map((line) =>
    only(line, "code", "term").length === 0 && only(line, "word").length > 0 ? keysOf(line) : "",
  );
  const marks = texts.flatMap((text, at) => (PAGE_MARK.test(text) ? at : []));
  const dropped = new Set(marks);
  for (const step of [-1, 1]) {
    let edges = marks;
    for (let count = 0; count < MOST_LINES; count++) {
      const alike = groupBy(
        edges.map((at) => at + step),
        (at) => texts[at],
      );
      edges = [...alike].flatMap(([text, places]) => (text && places.length > 1 ? places : []));
      edges.forEach((at) => dropped.add(at));
    }
  }
  return lines.filter((_, at) => !dropped.has(at));
}
