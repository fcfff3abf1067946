import * as fc from "fast-check";
import { anyLayout, anyTranscript, printList } from "../../../../test/support/printedLists";
import { LIMITS } from "../../limits";
import { UnreadableListError } from "./listedCourses";
import { readList } from "./readList";

test("a transcript reads back the same in any layout", () => {
  fc.assert(
    fc.property(anyTranscript, anyLayout, (courses, layout) => {
      const list = readList(printList(courses, layout));
      expect(list).toMatchObject({ groups: [], unread: [] });
      expect(list.courses).toMatchObject(
        courses.map((course) => ({
          ...course,
          status: course.grade ? "completed" : "in_progress",
          isTransfer: false,
          doubts: [],
        })),
      );
    }),
  );
});

const SCRAPS = [
  ...' \n\t,;|"()-.0',
  "\u0000",
  "\ud800",
  "Fall",
  "9999",
  "Year 1",
  "or",
  "Total",
  "A",
];
const anyDamage = fc.array(
  fc.tuple(
    fc.nat(),
    fc.nat(12),
    fc.oneof(fc.constantFrom(...SCRAPS), fc.string({ unit: "binary" })),
  ),
  { maxLength: 60, size: "max" },
);

test("a damaged list gives rows that can be stored or are marked, or else a refusal", () => {
  fc.assert(
    fc.property(anyTranscript, anyLayout, anyDamage, (courses, layout, damage) => {
      const text = damage.reduce(
        (whole, [place, length, scrap]) => {
          const from = place % (whole.length + 1);
          return whole.slice(0, from) + scrap + whole.slice(from + length);
        },
        printList(courses, layout),
      );
      let read;
      try {
        read = readList(text).courses;
      } catch (error) {
        return expect(error).toBeInstanceOf(UnreadableListError);
      }
      for (const { code, title, hours, year, doubts } of read) {
        expect(code ?? title).toMatch(/^[^\0\ud800-\udfff]+$/u);
        expect(year ?? LIMITS.lastYear).toBeLessThanOrEqual(LIMITS.lastYear);
        const areHoursValid = hours !== null && hours <= LIMITS.creditHours && hours % 0.5 === 0;
        expect(areHoursValid || doubts.length > 0).toBe(true);
      }
    }),
  );
});
