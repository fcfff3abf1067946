import { ask } from "../../components/sheets/ask";
import { confirm } from "../../components/sheets/confirm";
import { deleteCourse } from "../../domain/edits/courses";
import { deleteGroup, type FateOfCourses } from "../../domain/edits/groups";
import { deleteSemester } from "../../domain/edits/semesters";
import type { Course, Group, Semester } from "../../domain/records";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { runEdit } from "./runEdit";
import { semesterName } from "../wording/wording";

// Each asks, deletes, offers Undo, and resolves with whether the record is gone.

const countCourses = (store: PlanStore, field: "groupId" | "semesterId", id: string) =>
  store.getState().plan.courses.filter((course) => course[field] === id).length;

export async function askToDeleteCourse(store: PlanStore, { id, title }: Course) {
  const sure = await confirm({
    title: t("course.deleteTitle"),
    body: t("course.deleteBody", { title }),
    action: t("course.deleteAction"),
  });
  return sure && runEdit(store, deleteCourse(id), t("form.deleted", { name: title }));
}

export async function askToDeleteGroup(store: PlanStore, { id, name }: Group) {
  const count = countCourses(store, "groupId", id);
  const fate = await ask<FateOfCourses>({
    title: t("group.deleteTitle"),
    body: t("group.deleteBody", { name, count }),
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
  const sure = await confirm({
    title: t("semester.deleteTitle"),
    body: t("semester.deleteBody", { name, count: countCourses(store, "semesterId", semester.id) }),
    action: t("semester.deleteAction"),
  });
  return sure && runEdit(store, deleteSemester(semester.id), t("form.deleted", { name }));
}
