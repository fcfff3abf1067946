import { NO_ANSWERS, type Answers } from "../../src/domain/import/answers";
import { importCourses } from "../../src/domain/import/importCourses";
import type { CourseList } from "../../src/domain/import/reading/listedCourses";
import { readListFor, reviewImport } from "../../src/domain/import/review";
import type { Plan } from "../../src/domain/records";
import { edited } from "./plans";

/** The review of a list, or of a text in which " / " is a line break. */
export function reviewing(plan: Plan, source: string | CourseList, given: Partial<Answers> = {}) {
  const list =
    typeof source === "string" ? readListFor(plan, source.replaceAll(" / ", "\n")) : source;
  const answers = { ...NO_ANSWERS, ...given };
  return { plan, list, answers, review: reviewImport(plan, list, answers) };
}

/** The plan once that review is saved. */
export const imported = (...what: Parameters<typeof reviewing>) =>
  edited(what[0], importCourses(reviewing(...what).review.incoming));
