import { casePlan } from "../../../test/support/cases";
import { edited } from "../../../test/support/plans";
import { setPreferences } from "../../domain/edits/preferences";
import type { Preferences } from "../../domain/records";
import { computeStatistics } from "../../domain/statistics/statistics";
import { goalHeadline } from "./goalHeadline";

test.each<[string, Partial<Preferences>, string]>([
  ["junior", {}, "What if?: Try grades, or set a GPA goal"],
  ["junior", { goalGpa: 3.5 }, "Keep your 3.50: Average 2.86 in this term's 16 hours"],
  [
    "junior",
    { goalGpa: 3.5, gpaDecimals: 3, gpaRounding: "cut" },
    "Keep your 3.500: Average 2.854 in this term's 16 hours",
  ],
  ["junior", { goalGpa: 3.75 }, "Reach 3.75: This term can take you up to 3.70"],
  ["junior", { goalGpa: 3.7 }, "Reach 3.70: This term can take you up to 3.699"],
  ["junior", { goalGpa: 3 }, "Keep your 3.00: Safe this term, whatever your grades"],
  ["junior", { goalGpa: 9 }, "Reach 9.00: Your scale tops out at 4.00. Set a goal up to that."],
  [
    "two-of-nine",
    { goalGpa: 3.6, degreeHours: 12 },
    "Reach 3.60: Average 3.70 in the 6 hours left",
  ],
  ["two-of-nine", { goalGpa: 3.5 }, "Keep your 3.50: Goal met"],
  ["exact-half", { goalGpa: 3.84 }, "Reach 3.84: Just short: 3.835"],
])("%s with %j reads %s", (name, preferences, words) => {
  const plan = edited(casePlan(name), setPreferences(preferences));
  const { title, detail } = goalHeadline(plan, computeStatistics(plan));
  expect(`${title}: ${detail}`).toBe(words);
});
