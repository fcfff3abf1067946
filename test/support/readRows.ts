import type { ListedCourse } from "../../src/domain/import/reading/listedCourses";
import { readList } from "../../src/domain/import/reading/readList";

/** " / " is a line break, and "→" a tab. */
export const read = (text: string, letters?: string[]) =>
  readList(text.replace(/ \/[ \n]+/g, "\n").replaceAll("→", "\t"), letters);

/** Each course as its values for the keys, with "-" for none. */
export const show = (courses: ListedCourse[], ...keys: (keyof ListedCourse)[]) =>
  courses.map((course) => keys.map((key) => String(course[key] ?? "") || "-").join("|"));

export const rows = (text: string, ...keys: (keyof ListedCourse)[]) =>
  show(read(text).courses, ...keys);
