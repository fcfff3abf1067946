import type { Student } from "./Student";

/** A school that grades in tenths and cuts its GPA off: 76.5 points over 22 hours are 3.477. */
export const TRANSCRIPT = `Lakeside College Unofficial Transcript
Name: Robin Example    Student ID: 55501234
Fall 2024
Course Description Attempted Earned Grade Points
CS 110 Intro to Programming 4.00 4.00 A- 14.800
MATH 151 Calculus I 4.00 4.00 B 12.000
PSY 101 General Psychology 3.00 3.00 B+ 9.900
FYS 100 First-Year Seminar 1.00 1.00 S 0.000
Term GPA 3.33
Cum GPA 3.33
Spring 2025
Course Description Attempted Earned Grade Points
CS 210 Data Structures 4.00 4.00 A 16.000
ENG 110 College Writing 3.00 3.00 B+ 9.900
HIST 120 World History 3.00 3.00 B+ 9.900
MUS 105 Concert Choir 1.00 1.00 A 4.000
Term GPA 3.61
Cum GPA 3.47
Fall 2025
Course Description Attempted Earned Grade Points
CS 310 Algorithms 3.00 0.00 0.000
MATH 240 Linear Algebra 3.00 0.00 0.000`;

/** The same page a term later, on which one old grade has changed too. */
export const NEXT_TRANSCRIPT = `${TRANSCRIPT.replace("4.00 B 12.000", "4.00 B+ 13.200")
  .replace("Algorithms 3.00 0.00 0.000", "Algorithms 3.00 3.00 A 12.000")
  .replace("Algebra 3.00 0.00 0.000", "Algebra 3.00 3.00 B 9.000")}
Term GPA 3.50
Cum GPA 3.52
Spring 2026
Course Description Attempted Earned Grade Points
CS 340 Databases 3.00 0.00 0.000`;

/** It asks nearly every question: two marks, missing hours, an unread line and a repeat. */
export const ROUGH_LIST = `Fall 2024
BIO 101 General Biology 4 A+
MATH 151 Calculus 4 D
FYS 100 First-Year Seminar 1 S
Spring 2025
MATH 151 Calculus 4 B
BIO 499 Senior Thesis
ENG 110 College Writing 3 B+
HIST 2XX
Cumulative GPA 3.45`;

export const DEGREE_GRID = `First Year
Fall
CS 110\tIntro to Programming\t4
MATH 151\tCalculus I\t4
Free Elective\t3
Spring
CS 210\tData Structures\t4
Second Year
Fall
CS 310\tAlgorithms\t3
Total Hours\t124`;

export const DEGREE_SHEET = `Major Requirements (18 credits)
CS 110 - Intro to Programming 4 credits
CS 210 - Data Structures 4 credits
CS 310 - Algorithms 3 credits
CS 450 - Compilers 3 credits
Mathematics (9 credits)
MATH 151 - Calculus I 4 credits
MATH 240 - Linear Algebra 3 credits`;

export const longTranscript = (courses: number) =>
  Array.from({ length: courses }, (_, at) => {
    const heading = at % 50 === 0 ? `Fall ${1990 + at / 50}\n` : "";
    return `${heading}GEN ${1000 + at} General Studies 3 ${"AB"[at % 2]}`;
  }).join("\n");

/** Puts text on the clipboard, as copying it in another app does. */
export async function copy({ page }: Student, text: string) {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
}

/** From any screen that offers the import, as far as the review of `text`. */
export async function review(student: Student, text: string) {
  await student.button("Import courses").first().tap();
  await student.pickFile("Choose a file", text, "courses.txt");
  await student.page.waitForFunction(() => document.querySelector("textarea")?.value);
  await student.tap("Review");
  await student.page.getByTestId("review-list").waitFor();
}
