import { read, rows, show } from "../../../../test/support/readRows";

describe("terms side by side", () => {
  test.each(
    Object.entries({
      "under merged headings":
        "Fall→Spring / Cells→BIO 201→4→Elective→→3 / Acids→CHM 201→4→Bases→CHM 202→4 / →→8→→→7",
      "with the season over each column":
        "Fall Term→Fall Hours→Spring Term→Spring Hours / BIO 201 Cells 1 010→4→Elective→3 / CHM 201→4→CHM 202→4",
      "as columns of hours":
        "Fall→Spring / BIO 201 Cells→4→ / Elective→→3 / CHM 201 Acids→4→ / CHM 202 Bases→→4",
      "with notes beside them":
        "Fall,,Spring,,,Ask my advisor / BIO 201,4,Elective,3,, / CHM 201,4,CHM 202,4,,Labs left: 2",
      "over their titles":
        ",Fall,,,Spring, / BIO 201,Cells,4,,Elective,3 / CHM 201,Acids,4,CHM 202,Bases,4",
      "with a course in each cell":
        "Fall,Spring / BIO 201 (4),Elective (3) / CHM 201 (4),CHM 202 (4)",
    }),
  )("%s", (_, text) => {
    expect(rows(text, "code", "hours", "term", "doubts")).toEqual([
      "BIO 201|4|fall|-",
      "CHM 201|4|fall|-",
      "-|3|spring|-",
      "CHM 202|4|spring|-",
    ]);
  });

  test("one row of seasons serves each year below it", () => {
    const text =
      "Fall→Hours→Spring→Hours / Year 1 / ART 101→3→ART 102→3 / Year 2 / ART 201→3→ART 202→3";
    expect(rows(text, "term", "ordinal")).toEqual(["fall|1", "spring|1", "fall|2", "spring|2"]);
  });

  test("a page's two columns keep their own terms, which need a look", () => {
    const text = `Fall 2019 Fall 2020 / ART 101 Art 3.00 A LAW 201 Law 3.00 B / Spring 2020 LAW 202 Torts 3.00 A /
      ART 102 Clay 3.00 B Spring 2021 / ART 103 Ink 3.00 B LAW 203 Wills 3.00 C / ART 104 Oil 3.00 A`;
    expect(rows(text, "code", "term", "year", "doubts").sort()).toEqual([
      "ART 101|fall|2019|unsureTerm",
      "ART 102|spring|2020|unsureTerm",
      "ART 103|spring|2020|unsureTerm",
      "ART 104|spring|2020|unsureTerm",
      "LAW 201|fall|2020|unsureTerm",
      "LAW 202|fall|2020|unsureTerm",
      "LAW 203|spring|2021|unsureTerm",
    ]);
  });
});

test.each([
  ["Fall Sequence - 12 Credits", "fall|-|-"],
  ["Spring II→S.H.", "spring|-|-"],
  ["Summer Full 2024 Semester", "summer|2024|-"],
  ["Term: 2nd Summer Session 2024", "summer|2024|-"],
  ["2023-2024 Academic Year : Spring Term", "spring|2024|-"],
  ["Start of Record / Fall 2024", "fall|2024|-"],
  ["Fall 2024 / Major: Art / Sophomore", "fall|2024|-"],
  ["January 2024", "winter|2024|unsureTerm"],
  ["Term: 202409", "fall|2024|unsureTerm"],
  ["Term: Trinity 2024", "-|-|unsureTerm"],
])("%s ends the term before it", (heading, term) => {
  const text = `Winter 2020 / ART 101 Art 3 B / ${heading} / BIO 101 Biology 3 A`;
  expect(rows(text, "term", "year", "doubts")).toEqual(["winter|2020|-", term]);
});

test("a term outlasts several sections of transfer credit", () => {
  const text = `Fall 2024 / Major: Art / Transfer units from Hill College / ART 101 Art 3.00 TRB / Transfer Total 3.00 /
    Test Credits / LAW 101 Law 3.00 T / Transfer Total 3.00 / BIO 101 Biology 3.00 A`;
  expect(rows(text, "grade", "year", "isTransfer")).toEqual([
    "TRB|2024|true",
    "T|2024|true",
    "A|2024|false",
  ]);
});

test("the term that a student is enrolled in heads nothing", () => {
  const text =
    "JUNIOR CURRENTLY ENROLLED (FALL 2026) / DETAIL OF TRANSFER CREDIT: / ART 101 Art 3 A";
  expect(rows(text, "year", "isTransfer")).toEqual(["-|true"]);
});

test("an audit's rows keep their terms and titles when they share a line", () => {
  const text =
    "SP24 ART101 QI 3.0 A Clay Work SP24 ART102 3.0 B Ink FA24 ART201 4.0 A Oils / Legend";
  expect(rows(text, "title", "term")).toEqual(["Clay Work|spring", "Ink|spring", "Oils|fall"]);
});

describe("codes", () => {
  test.each([
    ["ART 1X004", "ART 1X004"],
    ["DATA1-CE 1200", "DATA1-CE 1200"],
    ["A & S 22", "A & S 22"],
    ["ART* 115", "ART* 115"],
    ["MSyE 330", "MSyE 330"],
    ["ART 270-", "ART 270"],
    ["ART 100²", "ART 100"],
    ["**ART 61B**:", "ART 61B"],
    ["[ART 70](./art70/)", "ART 70"],
  ])("%s is read as %s", (printed, code) => {
    expect(rows(`${printed} Clay 3 A`, "code", "title", "hours")).toEqual([`${code}|Clay|3`]);
  });

  test.each([
    ["Term 1 / ENG 101 WRITING 3 / NATURAL SCIENCE CORE 030 ..... 4", ["ENG 101|3", "-|4"]],
    ["BIO 201 Cells (after BIO 101 Biology, in year 2) (4)", ["BIO 201|4"]],
    ["ART 101 Art 3.00 A 12.00 B- 136 LAW 201 Law 4.00 B 12.00 B 204", ["ART 101|3", "LAW 201|4"]],
    ["MAT 213 A 5.0 CALC 3 WITH GEOMETRY", ["MAT 213|5"]],
    ["FA24 ART101 3.00 A CLAY SP25 LAW201 4.00 B TORTS", ["ART101|3", "LAW201|4"]],
    ["THE 122 TOTAL HOURS REQUIRED: 3.00 HOURS / ART 101 Art 3 A", ["ART 101|3"]],
    ["PHYSICS 1 EXAM P 4.00 PHY121", ["PHY121|4"]],
    ["IP GOAL 2: Reasoning / (1 course or more) / F23 AST107 3.0 B Stars", ["AST107|3"]],
    ["Take 4 credits from ART-101, ART-102 0 of 4 Credits / ART-101 Art A 4", ["ART-101|4"]],
  ])("%s holds no other code", (text, found) => {
    expect(rows(text, "code", "hours")).toEqual(found);
  });

  test("a checklist may have them in mid-line, and no hours", () => {
    const text =
      "Grade ___ ART 15 Drawing / Grade ___ ART 40 Clay / Grade ___ ART 105 Ink / Two more, above ART 15:";
    expect(rows(text, "code", "title", "doubts")).toEqual([
      "ART 15|Drawing|noHours",
      "ART 40|Clay|noHours",
      "ART 105|Ink|noHours",
    ]);
  });
});

describe("hours and grades", () => {
  test.each(
    Object.entries({
      "beside a column of Y and N": "ART 101 Art 3 N A- / LAW 101 Law 4 Y B",
      "beside how they are graded":
        "ART 101 / Art / 3.00 / Letter Grade / A- / LAW 101 / Law / 4.00 / ABC/U Grading / B",
      "beside the hours earned": "ART 101 Art 3.00/3.00 A- / LAW 101 Law 4.00/4.00 B",
      "beside a class's average": "ART 101 Art A- 3.00 7.69 107 / LAW 101 Law B 4.00 5.44 62",
      "after a section": "ART 101 05EH A- 3.0 3.0 ART / LAW 101 5101 B 4.0 4.0 CIVIL LAW",
      "with a soft hyphen": "ART 101 Art A\xad 3.000 / LAW 101 Law B 4.000",
      "below a narrow title":
        "ART 101 Art / Past / and / Present / Near / Far / Away / A- / 3.000 / LAW 101 Law / B / 4.000",
      "under long names":
        "course_prefix,course_num,credit_hours_tried,midterm_grade,final_letter_grade / ART,101,3,C,A- / LAW,101,4,D,B",
    }),
  )("%s", (_, text) => {
    expect(rows(text, "code", "hours", "grade", "doubts")).toEqual([
      "ART 101|3|A-|-",
      "LAW 101|4|B|-",
    ]);
  });

  test.each(
    Object.entries({
      "seasons are no grades": "ART 101 Art (3) F, SU / LAW 101 Law (3) SP",
      "hours may have a hyphen": "ART 101 Art (one 3-credit course) / LAW 101 Law (3 credits)",
      "hours may come first": "3 - ART 101 Art / 3 - LAW 101 Law",
      "hours in class are no credit":
        "ART 101 Art Lecture Hours: 2 Lab Hours: 2 Credit Hours: 3 / LAW 101 Law Credits: 3",
      "credit comes after contact hours":
        "Title Class Lab Work/Clinic Credits / ART 101 Art 2 2 0 3 / LAW 101 Law 1 4 0 3",
    }),
  )("in a catalog, %s", (_, text) => {
    expect(rows(text, "code", "hours", "grade")).toEqual(["ART 101|3|-", "LAW 101|3|-"]);
  });

  test.each([
    "ART 101 Art B+ Fall 2024 50245 In-Residence none 3",
    "ART 101 / Art / B+ / 2024FA / 3 / LAW 101 / Law / TR / 4",
  ])("a term may stand between them: %s", (text) => {
    expect(rows(text, "title", "hours", "grade", "year")[0]).toBe("Art|3|B+|2024");
  });

  test("a repeat's flag is not the grade, where the grade is unknown", () => {
    const text = "ART 101 Art A 3.0 12.0 / BIO 101 Life B 3.0 9.0 / LAW 101 Civil Law RF 3.0 0.0 E";
    expect(rows(text, "grade", "isExcluded")[2]).toBe("RF|true");
  });

  test("numbers that count the rows are no hours", () => {
    expect(rows("1 ART 101 Art / 2 LAW 101 Law", "hours")).toEqual(["-", "-"]);
  });

  test.each([
    ["ART 101 Art 4 3.5 / LAW 101 Law 3 4.0", ["4|3.5|-", "3|4.0|-"]],
    ["Title Grade Credits / ART 101 Art 3.5 4.0 / LAW 101 Law 4.0 3.0", ["4|3.5|-", "3|4.0|-"]],
    ["GPA / ART 101 Art 4.0 3.5 / LAW 101 Law 3.0 4.0", ["4|3.5|unsureGrade", "3|4.0|unsureGrade"]],
    ["Title Grade Hours / ART 101 Art 4.00 0.00 / LAW 101 Law 3.00 0.00", ["4|-|-", "3|-|-"]],
  ])("among the numbers of %s", (text, found) => {
    expect(rows(text, "hours", "grade", "doubts")).toEqual(found);
  });

  test.each([
    ["Fall 2024 / ART101 Art 3.00 B / Spring 2025 / LAW204 0106 3.00 REG A", "-|in_progress"],
    ["F23 LAW204 3.0 Z IP Civil Law", "Z|in_progress"],
  ])("%s ends on a course in progress", (text, last) => {
    expect(rows(text, "grade", "status").at(-1)).toBe(last);
  });
});

describe("a spreadsheet", () => {
  test("without a column of terms, another cell may name one", () => {
    const text = ",Course Listing,Hours / Active - ART 101 - 2023 Spring,ART 101 - Art,3";
    expect(rows(text, "code", "term", "year")).toEqual(["ART 101|spring|2023"]);
  });

  test("a code's number may be one digit", () => {
    expect(rows("Class,Hours / BILD 1,4", "code", "hours")).toEqual(["BILD 1|4"]);
  });

  test("a numbered slot is no code", () => {
    expect(rows("Course,Title,Hours / Elective2,Any science,3", "code", "isOpenSlot")).toEqual([
      "-|true",
    ]);
  });

  test("open slots may stand beside grades", () => {
    const { courses } = read(
      "Fall 2024,Cr,Grade / ART 101,3,A / Spring 2025,Cr,Grade / ART 102,3, / Lab science,4,",
    );
    expect(show(courses, "code", "hours")).toEqual(["ART 101|3", "ART 102|3", "-|4"]);
  });
});
