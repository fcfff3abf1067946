import { readFileSync } from "node:fs";
import path from "node:path";
import { readBackup } from "../../src/domain/backup/readBackup";

export interface Figures {
  gpa: string;
  gpaWithTransfer: string;
  completionPercent: number;
  completedHours: number;
  plannedHours: number;
  completedCourses: number;
  coursesInPlan: number;
}

interface Expected extends Figures {
  distribution: Record<string, number>;
  semesterGpa: Record<string, string>;
  groupGpa: Record<string, string>;
  goalThisTerm?: { needed: string };
  goalAllHours?: { needed: string };
}

export const fixturePath = (name: string) => path.join(__dirname, "../fixtures", name);

export const caseText = (name: string) => readFileSync(fixturePath(`cases/${name}.json`), "utf8");

export const casePlan = (name: string) => readBackup(caseText(name)).plan;

/** A case's text after `change` has had its way with the JSON. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests break the format on purpose
export function alteredCase(name: string, change: (file: any) => unknown): string {
  const file = JSON.parse(caseText(name));
  change(file);
  return JSON.stringify(file);
}

export const EXPECTED = Object.fromEntries(
  Object.entries<Expected>(JSON.parse(caseText("expected"))).map(([file, figures]) => [
    path.basename(file, ".json"),
    figures,
  ]),
);
