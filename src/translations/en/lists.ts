export const lists = {
  plan: {
    title: "Plan",
    addGroup: "Add group",
    hideTaken: "Hide taken courses",
    outOf_one: " / {{count}} hour",
    outOf_other: " / {{count}} hours",
    spokenGroup: "{{name}}, {{completed}} of {{goal}}",
    allHidden_one: "Its 1 course is taken and hidden",
    allHidden_other: "All {{count}} courses are taken and hidden",
    courseMoved: "{{title}} is now {{position}} of {{total}} in {{group}}",
    groupMoved: "{{name}} is now group {{position}} of {{total}}",
    emptyTitle: "Start with a group",
    emptyBody:
      "A group is one part of your degree, like Core or Major, with the courses it requires.",
    emptyAction: "Add a group",
  },
  semesters: {
    title: "Semesters",
    add: "Add semester",
    load: "{{courses}} · {{hours}}",
    emptyTitle: "Lay out your terms",
    emptyBody: "Add the semesters behind you and ahead of you to see each one's hours and GPA.",
    emptyAction: "Add a semester",
  },
} as const;
