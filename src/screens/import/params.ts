import type { Answers } from "../../domain/import/answers";
import type { CourseList } from "../../domain/import/reading/listedCourses";
import type { Row } from "../../domain/import/rows";

export type ImportParams = {
  Import: undefined;
  /** The row's form hands the corrections back, with its own among them. */
  ImportReview: { list: CourseList; corrections?: Answers["corrections"] };
  ImportRow: Pick<Row, "at" | "listed"> & Pick<Answers, "school" | "corrections">;
};
