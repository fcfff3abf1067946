import type { CourseDraft } from "./records";

export const NEW_COURSE: CourseDraft = {
  title: "",
  code: null,
  creditHours: 3,
  groupId: null,
  alsoGroupIds: [],
  semesterId: null,
  status: "planned",
  grade: null,
  isTransfer: false,
  excludeFromGpa: false,
  isReplaced: false,
  notes: null,
};

/** What "Save and add another" starts from: all that courses entered together tend to share. */
export function courseAfter(saved: CourseDraft): CourseDraft {
  const { groupId, semesterId, status, creditHours, isTransfer, excludeFromGpa } = saved;
  return { ...NEW_COURSE, groupId, semesterId, status, creditHours, isTransfer, excludeFromGpa };
}

export function newAttemptAt({
  title,
  code,
  creditHours,
  groupId,
  alsoGroupIds,
}: CourseDraft): CourseDraft {
  return { ...NEW_COURSE, title, code, creditHours, groupId, alsoGroupIds };
}
