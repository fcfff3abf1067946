import { courseForm, groupForm, letterForm, semesterForm } from "./forms";

const FIELDS = {
  ...courseForm.shape,
  ...groupForm.shape,
  ...semesterForm.shape,
  ...letterForm.shape,
};
type Example<T> = [field: keyof typeof FIELDS, typed: string, result: T];

test.each<Example<unknown>>([
  ["creditHours", "3.5", 3.5],
  ["creditHours", " 3,5 ", 3.5],
  ["creditHours", ".5", 0.5],
  ["creditHours", "12.", 12],
  ["creditHours", "03.00", 3],
  ["creditHours", "３．５", 3.5],
  ["creditHours", "0", 0],
  ["requiredHours", " ", null],
  ["requiredHours", "300", 300],
  ["points", "3,666", 3.666],
  ["points", "1.005", 1.005],
  ["year", "1950", 1950],
  ["title", "\u00a0 Calculus I \n", "Calculus I"],
  ["title", "🎓".repeat(100), "🎓".repeat(100)],
  ["code", "  ", null],
  ["letter", " A– ", "A-"],
  ["letter", "B—", "B-"],
  ["letter", "C−", "C-"],
])("%s takes %j", (field, typed, value) => {
  expect(FIELDS[field].parse(typed)).toBe(value);
});

test.each<Example<string>>([
  ...["", "13", "12.5", "-1", "3.25", "three", "1e1", "0x3", "3..5", "3,5,0"].map(
    (typed): Example<string> => ["creditHours", typed, "creditHours"],
  ),
  ["requiredHours", "300.5", "requiredHours"],
  ["requiredHours", "10.2", "requiredHours"],
  ["requiredHours", "many", "requiredHours"],
  ["points", "3.6667", "points"],
  ["points", "10.001", "points"],
  ["points", "", "points"],
  ...["", "1949", "2101", "2026.5", "x", "9".repeat(30)].map((typed): Example<string> => [
    "year",
    typed,
    "year",
  ]),
  ["title", "  ", "titleMissing"],
  ["title", "x".repeat(101), "titleLength"],
  ["title", "cut\0here", "unstorable"],
  ["notes", "half \ud83c", "unstorable"],
  ["notes", "x".repeat(501), "notesLength"],
  ["code", "x".repeat(21), "codeLength"],
  ["name", "", "nameMissing"],
  ["name", "x".repeat(61), "nameLength"],
  ["label", "x".repeat(61), "labelLength"],
  ["letter", "", "letterMissing"],
  ["letter", "ABCD", "letterLength"],
  ["letter", " p", "letterReserved"],
  ["letter", "W", "letterReserved"],
])("%s refuses %j", (field, typed, rule) => {
  expect(FIELDS[field].safeParse(typed).error?.issues[0].message).toBe(rule);
});

test("a form takes text that can't be seen as empty", () => {
  const unseen = "\u200b \u3164\u2060";
  expect(groupForm.safeParse({ name: unseen, requiredHours: "" }).error?.issues).toMatchObject([
    { message: "nameMissing" },
  ]);
  expect(semesterForm.parse({ term: "fall", year: "2026", label: unseen }).label).toBeNull();
});

test.each(["", "0"])("a menu can't require %j hours", (requiredHours) => {
  expect(
    groupForm.safeParse({ name: "Arts", requiredHours, isMenu: true }).error?.issues,
  ).toMatchObject([{ message: "menuHours", path: ["requiredHours"] }]);
});
