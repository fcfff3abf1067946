import { ask } from "../../components/sheets/ask";
import { confirm } from "../../components/sheets/confirm";
import { deleteCourse } from "../../domain/edits/courses";
import { deleteGroup, type FateOfCourses } from "../../domain/edits/groups";
import { deleteSemester } from "../../domain/edits/semesters";
import { groupsOf, optionTest } from "../../domain/membership";
import type { Course, Group, Semester } from "../../domain/records";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { CoursesCard } from "./CoursesCard";
import { runEdit } from "./runEdit";
import { semesterName } from "../wording/wording";

// Each asks, deletes, offers Undo, and resolves with whether the record is gone.

export async function askToDeleteCourse(store: PlanStore, { id, title, alsoGroupIds }: Course) {
  const sure = await confirm({
    title: t("course.deleteTitle"),
    body: t(alsoGroupIds.length > 0 ? "course.deleteSharedBody" : "course.deleteBody", { title }),
    action: t("course.deleteAction"),
  });
  return sure && runEdit(store, deleteCourse(id), t("form.deleted", { name: title }));
}

export async function askToDeleteGroup(store: PlanStore, { id, name }: Group) {
  const members = store.getState().plan.courses.filter((course) => groupsOf(course).includes(id));
  const shared = members.filter((course) => course.alsoGroupIds.length > 0).length;
  const count = members.length - shared;
  const fate = await ask<FateOfCourses>({
    title: t("group.deleteTitle"),
    body:
      shared === 0
        ? t("group.deleteBody", { name, count })
        : `${t("group.sharedStay", { name, count: shared })} ${t("group.othersGo", { count })}`,
    choices:
      count === 0
        ? [{ label: t("group.deleteAction"), value: "ungroup" }]
        : [
            { label: t("group.ungroupCourses"), value: "ungroup" },
            { label: t("group.deleteCourses"), value: "delete", look: "danger" },
          ],
  });
  return !!fate && runEdit(store, deleteGroup(id, fate), t("form.deleted", { name }));
}

export async function askToDeleteSemester(store: PlanStore, semester: Semester) {
  const name = semesterName(semester);
  const { plan } = store.getState();
  const isOption = optionTest(plan);
  const courses = plan.courses.filter((course) => course.semesterId === semester.id);
  const options = courses.map((course) => ({ ...course, semesterId: null })).filter(isOption);
  const count = courses.length - options.length;
  const sure = await ask({
    title: t("semester.deleteTitle"),
    subject: () => options.length > 0 && <CoursesCard courses={options} />,
    body:
      options.length === 0
        ? t("semester.deleteBody", { name, count })
        : `${t("semester.optionsAgain", { name, count: options.length })} ${t("semester.othersMove", { count })}`,
    choices: [{ label: t("semester.deleteAction"), value: true }],
  });
  return !!sure && runEdit(store, deleteSemester(semester.id), t("form.deleted", { name }));
}
