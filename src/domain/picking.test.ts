import { courseDraft, edited, planOf } from "../../test/support/plans";
import { exactFigures } from "../../test/support/exactFigures";
import { deleteGroup } from "./edits/groups";
import { addToGroup, canPickForGroup, takeOutOfGroup } from "./picking";
import type { Course, Plan } from "./records";
import { fillInCourse, findSameCourse } from "./sameCourse";
import { groupSections } from "./sections";

const listed = (plan: Plan) =>
  groupSections(plan).map(({ owner, courses }) => `${owner?.id}: ${courses.map(({ id }) => id)}`);

const PLAN = planOf({ groups: [{}, {}], courses: [{}, { groupId: "g1" }, { groupId: "g2" }] });
const SHARED = edited(PLAN, addToGroup("g2", new Set(["c1", "c2"])));

test("picking moves an Ungrouped course in, and shares another group's", () => {
  expect(listed(SHARED)).toEqual(["g1: c2", "g2: c3,c1,c2"]);
  expect(exactFigures(SHARED).plannedHours).toBe(9);
  expect(["g1", "g2", null].map(canPickForGroup(SHARED))).toEqual([true, false, false]);
});

test("a shared course outlasts its own group, and the other becomes its own", () => {
  for (const edit of [deleteGroup("g1", "delete"), takeOutOfGroup("c2", "g1")]) {
    expect(edited(SHARED, edit).courses.find(({ id }) => id === "c2")).toMatchObject({
      id: "c2",
      groupId: "g2",
      alsoGroupIds: [],
    });
  }
  expect(listed(edited(SHARED, deleteGroup("g2", "delete")))).toEqual(["g1: c2"]);
});

test.each<[string, Partial<Course>, Partial<Course>, boolean]>([
  ["nothing conflicts", { grade: "A", semesterId: "s1" }, {}, true],
  ["all agrees", { grade: "A", semesterId: "s1" }, { grade: "A", semesterId: "s1" }, true],
  ["the semesters differ", { semesterId: "s1" }, { semesterId: "s2" }, false],
  ["the grades differ", { grade: "A" }, { grade: "B" }, false],
  ["the stored grade is poor", { grade: "D" }, {}, false],
  ["a weak pass is typed in another group", { grade: "C+" }, { groupId: "g2" }, true],
  ["an F is typed in another group", { grade: "F" }, { groupId: "g2" }, false],
  ["there is no code", { code: null }, { code: null }, false],
])("offering “It's the same course” when %s", (_, stored, typed, offers) => {
  const plan = planOf({ semesters: [{}, {}], courses: [{ code: "ECS 3390", ...stored }] });
  expect(!!findSameCourse(plan, courseDraft({ code: "ecs-3390", ...typed }))).toBe(offers);
});

test("the same course takes what was typed and the group, and loses nothing", () => {
  const stored = { title: "Rhetoric", creditHours: 4, groupId: "g1", semesterId: "s1" };
  const plan = planOf({
    groups: [{}, {}],
    semesters: [{}],
    courses: [{ ...stored, notes: "Online" }],
  });
  const typed = courseDraft({
    title: "Rhet",
    creditHours: 5,
    groupId: "g2",
    grade: "B",
    notes: "Ask Ana",
  });
  expect(edited(plan, fillInCourse("c1", typed, 5)).courses).toMatchObject([
    { ...stored, alsoGroupIds: ["g2"], status: "completed", grade: "B", notes: "Online\nAsk Ana" },
  ]);
});
