import { read, rows, show } from "../../../../test/support/readRows";
import { LIMITS } from "../../limits";
import { readListText } from "./bytes";
import type { ListedCourse } from "./listedCourses";
import { meaningOfMark } from "./marks";
import { placeTerms } from "./placeTerms";
import { readList } from "./readList";

describe("a transcript", () => {
  test("hours are those attempted, and the I of Calculus I is no grade", () => {
    const text = `Fall 2024 / BIO 101 Biology 3.00 3.00 A 12.000 / CHM 101 Chemistry 3.00 0.00 F 0.000 /
      ART 101 Drawing 3.00 0.00 W 0.000 / Spring 2025 / MAT 101 Calculus I 3.00 0.00 0.000`;
    expect(rows(text, "title", "hours", "grade", "term", "year", "status", "doubts")).toEqual([
      "Biology|3|A|fall|2024|completed|-",
      "Chemistry|3|F|fall|2024|completed|-",
      "Drawing|3|W|fall|2024|completed|-",
      "Calculus I|3|-|spring|2025|in_progress|-",
    ]);
  });

  test.each(
    `MS&E 350, CIS*1500, MATH_V 100, BIO101, CSC148H1, CSE 8A, COMP SCI 300, C S 312, CSCI-UA 101,
    COMS W3134, MATH 220-1, MATH 1151.01, CHEM 1A03, EN.601.226, 15-112, 6.006, 01:198:111, bio 101`.split(
      /,\s+/,
    ),
  )("%s is a whole code", (code) => {
    expect(rows(`${code} Materials 3 A`, "code", "title", "hours", "grade")).toEqual([
      `${code}|Materials|3|A`,
    ]);
  });

  test.each([
    ["Term: Fall Semester 2024", "fall|2024|-"],
    ["2024 Autumn Quarter", "fall|2024|-"],
    ["Spring 2023-24", "spring|2024|-"],
    ["Spring '25", "spring|2025|-"],
    ["24/FA", "fall|2024|-"],
    ["Summer II 2024", "summer|2024|Session 2"],
    ["2024-25 Winter Term 1 (09/03/2024-12/20/2024)", "fall|2024|-"],
    ["Semester 1 2024", "other|2024|Term 1"],
  ])("%s heads a term", (heading, term) => {
    expect(rows(`${heading} / BIO101 Biology 3 A`, "term", "year", "label")).toEqual([term]);
  });

  test("a term in a remark is no heading", () => {
    const text = `Admit Term: Fall 2019 / ART 100 Art 3 B / Fall 2024 / Dean's List for Spring 2024 /
      Spring 2020 courses were taught online. / BIO 101 Biology 3 A`;
    expect(rows(text, "year")).toEqual(["-", "2024"]);
  });

  test("a term may be named only in the total below its rows", () => {
    const text = `ENG 101 Writing A 3.00 / Term 19/FA Totals: 3.00 / ENG 102 Poetry B 3.00 / Term 20/SP Totals: 3.00`;
    expect(rows(text, "term", "year")).toEqual(["fall|2019", "spring|2020"]);
  });

  test("two placeholder credits are two courses, and a term ends their section", () => {
    const credit = "HIST 4--- History Elective 3.000 3.000 CR 0.000";
    const text = `Transfer Credits / ${credit} / ${credit} / Fall 2024 / BIO 101 Biology 3.000 3.000 A 12.000`;
    expect(rows(text, "code", "hours", "grade", "isTransfer", "doubts")).toEqual([
      "HIST 4---|3|CR|true|-",
      "HIST 4---|3|CR|true|-",
      "BIO 101|3|A|false|-",
    ]);
  });

  test("transfer credit inside a term ends with its total", () => {
    const text = `Fall 2024 / Major: Biology / Test Credits / MATH 221 Calculus 5.000 T / Transfer Totals: 5.000 /
      CHEM 103 Chemistry 4.000 C`;
    expect(rows(text, "year", "isTransfer")).toEqual(["2024|true", "2024|false"]);
  });

  test("the second letter is the class average, and a year-long course is listed once", () => {
    const text = `2023 Fall / ANT100Y1 Anthropology 1.00 IPR / GGR101H1 Maps 0.50 81 A- C+ /
      2024 Winter / ANT100Y1 Anthropology 1.00 74 B A-`;
    expect(rows(text, "code", "hours", "grade", "term", "doubts")).toEqual([
      "GGR101H1|0.5|A-|fall|-",
      "ANT100Y1|1|B|winter|-",
    ]);
  });

  test("grades may be numbers", () => {
    expect(
      rows("CS 135 Programs 0.50 0.50 86 / PD 1 Careers 0.50 0.50 CR", "hours", "grade"),
    ).toEqual(["0.5|86", "0.5|CR"]);
    expect(rows("ART 101 Art 5.0 3.7 / BIO 180 Life 4.0 4.0 / GPA 3.83", "hours", "grade")).toEqual(
      ["5|3.7", "4|4.0"],
    );
  });

  test("printed marks leave attempts out of the GPA", () => {
    const text = `ART 101 Art D 3.00 0.00 E / BIO 101 Biology F 3.00 0.00 / Repeated: Excluded from GPA /
      CHM 101 Chemistry B 3.00 9.00 I / ENG 101 Writing A 3.00 12.00 / GEO 101 Rocks A 3.00 12.00`;
    expect(rows(text, "grade", "isExcluded", "doubts")).toEqual([
      "D|true|-",
      "F|true|-",
      "B|false|-",
      "A|false|-",
      "A|false|-",
    ]);
  });

  test("the points show the school's scale, and the row that disagrees", () => {
    const list = read(`ART 101 Art 3.00 A- 11.01 / BIO 101 Biology 4.00 B+ 13.32 /
      CHM 101 Chemistry 3.00 B+ 9.99 / ENG 101 Writing 3.00 B+ 6.00`);
    expect(list.letterPoints).toEqual([
      { letter: "A-", points: 3.67 },
      { letter: "B+", points: 3.33 },
    ]);
    expect(show(list.courses, "doubts")).toEqual(["-", "-", "-", "pointsDisagree"]);
  });

  test.each([
    ["Cum GPA 4.000 / Term GPA 3.000 / Cum GPA 3.500 / Transfer Cum GPA 2.000", 3.5, 3],
    ["Total Institution: 69 215.01 3.11 / Overall: 200 570.01 2.85", 3.11, 2],
    ["Overall: / 48.000 / 48.000 / 164.50 / 3.42", 3.42, 2],
    ["Cumulative GPA: 3.10 / A cumulative GPA of 2.00 is required", 3.1, 2],
  ])("%s gives the printed GPA", (totals, value, decimals) => {
    expect(read(`BIO 101 Biology 3 A / ${totals}`).printedGpa).toEqual({ value, decimals });
  });

  test("a page's header may cut into a row", () => {
    const page = (number: number) => `Example College / Page ${number} of 2`;
    const text = `${page(1)} / BIO 101 Biology A / 3.000 / ART 101 Art B / ${page(2)} / 4.000`;
    expect(rows(text, "title", "hours", "grade")).toEqual(["Biology|3|A", "Art|4|B"]);
  });

  test("the student's own letters are grades", () => {
    expect(show(read("LAW 101 Torts HD 6", ["HD"]).courses, "title", "grade")).toEqual([
      "Torts|HD",
    ]);
  });
});

describe("what is unsure is marked", () => {
  test.each([
    ["BIO 101 Biology", "-|noHours"],
    ["BIO 499 Research 1-3 credits", "-|noHours"],
    ["BIO 101 Biology 0.75 A", "0.75|hoursOutsideLimits"],
    ["BIO 101 Biology 15 A", "15|hoursOutsideLimits"],
    ["BIO 101 Biology 0.00 F", "0|unsureHours"],
    ["BIO 101 Biology 3.0 2.0 4.0", "3|unsureHours"],
    ["1. BIO 101 Biology / 2. ART 101 Art", "-|noHours"],
    ["Fall 2019 / ART 101 Art 3 A LAW 201 Law 3 B / Spring 2020", "3|unsureTerm"],
    ["202409 BIO 101 Biology 3 A", "3|unsureTerm"],
    [`BIO 101 ${"Biology ".repeat(13)} 3 A`, "3|titleTooLong"],
    ["Fall 2023 / BIO 101 Biology 3 / Fall 2024 / ART 101 Art 3 A", "3|unsureGrade"],
    ["Code,Credits,Grade / BIO 101,3,5,A", "3|unsureHours"],
  ])("%s", (text, first) => {
    expect(rows(text, "hours", "doubts")[0]).toBe(first);
  });

  test("a line like a course that gave no row is listed, and a name is not", () => {
    const list = read("0012345 Sam Sample / BIO 101 Biology 3 A / Grade key / Excellent A 4.0");
    expect(list).toMatchObject({
      courses: [{ code: "BIO 101" }],
      groups: [],
      unread: ["Excellent A 4.0"],
    });
  });
});

describe("an audit or a catalog", () => {
  test("a course under two requirements is shared, and those still needed are no rows", () => {
    const list = read(`BS in Biology INCOMPLETE / Credits required: 120 Credits applied: 7 /
      Science Core COMPLETE / Credits required: 8 / Lab science BIO 101 Biology A 4 Fall 2024 /
      Major in Biology INCOMPLETE / BIO 101 Biology A 4 Fall 2024 / BIO 210 ECOLOGY AND IP (3) Spring Term /
      EVOLUTION 2025 / Genetics Still needed: 1 Class in BIO 320 or 321 /
      In-progress / BIO 210 ECOLOGY IP (3) Spring Term 2025 / Not used / ART 100 Art TB 3 Fall 2023`);
    expect(show(list.courses, "title", "year", "groups", "isTransfer")).toEqual([
      "Biology|2024|Science Core,Major in Biology|false",
      "ECOLOGY AND EVOLUTION|2025|Major in Biology|false",
      "Art|2023|-|true",
    ]);
    expect(list).toMatchObject({
      degreeHours: 120,
      groups: [{ requiredHours: 8 }, { requiredHours: null }],
      unread: [],
    });
  });

  test("a heading that covers the others gives the degree's hours", () => {
    const list =
      read(`Curriculum (36 credits) / Core (24 credits) / DAT 501 - Statistics 3 credits /
      Electives: 12 credits / DAT 610 - Privacy Credits: 3 / Free elective 3 credits`);
    expect(list).toMatchObject({
      degreeHours: 36,
      groups: [
        { name: "Core", requiredHours: 24 },
        { name: "Electives", requiredHours: 12 },
      ],
    });
    expect(show(list.courses, "title", "hours", "status", "isOpenSlot")).toEqual([
      "Statistics|3|planned|false",
      "Privacy|3|planned|false",
      "Free elective|3|planned|true",
    ]);
  });

  test("a choice is its first option, and a minimum grade is no one's grade", () => {
    const text = `Term 1→Hours→Minimum Grade / ENG 101 / or ENG 105 / Writing / or Honors Writing→3→C / MAT 265→Calculus→4→C`;
    expect(rows(text, "code", "title", "hours", "grade", "ordinal")).toEqual([
      "ENG 101|Writing|3|-|1",
      "MAT 265|Calculus|4|-|1",
    ]);
  });

  test.each([
    "Year 2 / Fall→Hours→Spring→Hours / BIO 201→4→Elective→3 / CHM 201→4→CHM 202→4",
    "Sophomore Year / Fall Hours Spring Hours / BIO 201 Cells 4 Elective 3 / CHM 201 Organic 1 Lab 4 CHM 202 Organic 2 4",
  ])("terms may stand side by side: %s", (text) => {
    expect(rows(text, "code", "hours", "term", "ordinal")).toEqual([
      "BIO 201|4|fall|2",
      "CHM 201|4|fall|2",
      "-|3|spring|2",
      "CHM 202|4|spring|2",
    ]);
  });

  test("terms without years are placed from the first", () => {
    const under = (...headings: string[]) =>
      read(headings.map((one, at) => `${one} / ART 10${at} Art 3`).join(" / ")).courses;
    const placed = (courses: ListedCourse[], term: "fall" | "spring") =>
      show(placeTerms(courses, { term, year: 2026 }), "term", "year");
    const [seasons, numbers] = [
      under("Fall", "Spring", "Summer", "Fall"),
      under("Term 1", "Second Semester", "Term 3"),
    ];
    expect(placed(seasons, "fall")).toEqual([
      "fall|2026",
      "spring|2027",
      "summer|2027",
      "fall|2027",
    ]);
    expect(placed(numbers, "fall")).toEqual(["fall|2026", "spring|2027", "fall|2027"]);
    expect(placed(numbers, "spring")).toEqual(["spring|2026", "fall|2026", "spring|2027"]);
  });
});

describe("a spreadsheet", () => {
  const CLEAN =
    'Code,Title,Credits,Grade,Term\nBIO 101,"Cells, Genes",3.5,A-,Fall 2024\nART 1,Art,3,,Spring 2025\n';
  const KEYS = ["code", "title", "hours", "grade", "term", "year", "status", "doubts"] as const;

  test.each(
    Object.entries({
      clean: CLEAN,
      "with a byte-order mark and Windows line ends": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
      "with a title, empty rows and a total": `My courses,,,,\n,,,,\n${CLEAN.replaceAll("\n", "\n,,,,\n")},Total,6.5,,`,
      "in lower case": CLEAN.toLowerCase(),
      "with typeset dashes and spaces": CLEAN.replace("A-", " A\u2212 ").replace("BIO ", "BIO\xa0"),
      "with semicolons and decimal commas":
        "sep=;\nCode;Title;Credits;Grade;Term\nBIO 101;Cells, Genes;3,5;A-;Fall 2024\nART 1;Art;3,0;-;Spring 2025",
      "with other columns":
        "Year→Season→Subject→Course #→CourseName→Earned→Attempted→Mark→Letter Grade / 2024→Fall→BIO→101→Cells, Genes→0→3.5→91→A- / 2025→Spring→ART→1→Art→0→3→→",
      "without its header": CLEAN.replace(/.*\n/, ""),
    }),
  )("%s", (_, text) => {
    expect(rows(text, ...KEYS).map((row) => row.toLowerCase())).toEqual([
      "bio 101|cells, genes|3.5|a-|fall|2024|completed|-",
      "art 1|art|3|-|spring|2025|in_progress|-",
    ]);
  });

  test("a stray quote swallows no rows, and text stays text", () => {
    const text = 'Title,Credits / "Art,3 / =SUM(A1),3 / <b>Law</b>,3 / __proto__ x,3';
    expect(rows(text, "title")).toEqual(['"Art', "=SUM(A1)", "<b>Law</b>", "__proto__ x"]);
  });

  test("a merged cell's term holds for the rows beside it", () => {
    const text = "Term,Class,Hours / Fall 2024,Art,3 / ,Law,3 / Spring 2025,Logic,3";
    expect(rows(text, "title", "year")).toEqual(["Art|2024", "Law|2024", "Logic|2025"]);
  });
});

test.each([
  ["a-", { kind: "letter", letter: "A-" }],
  ["S", { kind: "letter", letter: "S" }],
  ["CR", { kind: "pass" }],
  ["TR", { kind: "transfer", letter: null }],
  ["TA-", { kind: "transfer", letter: "A-" }],
  ["TRA-", { kind: "transfer", letter: "A-" }],
  ["RG", { kind: "inProgress" }],
  ["NP", { kind: "withdrawn" }],
  ["AU", { kind: "leftOut" }],
  ["A+", { kind: "unknown" }],
  ["93", { kind: "unknown" }],
])("on a scale of A- and S, %s means %j", (mark, meaning) => {
  expect(meaningOfMark(mark, ["A-", "S"])).toEqual(meaning);
});

describe("refusals", () => {
  const lines = (count: number, line: (at: number) => string) =>
    Array.from({ length: count + 1 }, (_, at) => line(at)).join("\n");
  const term = (at: number) =>
    `${["Winter", "Spring", "Summer", "Fall"][at % 4]} ${1950 + Math.floor(at / 4)}`;

  test.each([
    ["empty", " \n\u200b"],
    ["noCourses", "I took BIO 101 last year and got an A.\nWe met in Room 204 for 2 hours."],
    ["backup", '{"format": "degree-plan-backup", "version": 1}'],
    ["pdf", "%PDF-1.7\nBIO 101 Biology 3 A"],
    ["tooLarge", "é".repeat(2 ** 19 + 1)],
    ["tooManyCourses", lines(LIMITS.courses, (at) => `BIO ${100 + at} Biology 3 A`)],
    ["tooManyGroups", `Title,Hours,Group\n${lines(LIMITS.groups, (at) => `Art,3,Part ${at}`)}`],
    ["tooManySemesters", lines(LIMITS.semesters, (at) => `${term(at)}\nBIO 101 Biology 3 A`)],
  ])("of a text: %s", (refusal, text) => {
    expect(() => readList(text)).toThrow(expect.objectContaining({ refusal }));
  });

  test.each([
    ["pdf", "%PDF-1.7\n\xe2\xe3"],
    ["workbook", "PK\x03\x04"],
    ["picture", "\x89PNG\r\n"],
    ["picture", "\0\0\0\x18ftypheic"],
    ["notUtf8", "Fran\xe7ais,3"],
  ])("of a file: %s", async (refusal, content) => {
    const bytes = Uint8Array.from(content, (character) => character.charCodeAt(0));
    await expect(readListText(null, async () => bytes)).rejects.toMatchObject({ refusal });
  });

  test("a file that is too large stays unread", async () => {
    const readBytes = jest.fn();
    await expect(readListText(2 ** 20 + 1, readBytes)).rejects.toMatchObject({
      refusal: "tooLarge",
    });
    expect(readBytes).not.toHaveBeenCalled();
  });
});
