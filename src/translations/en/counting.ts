/** The questions that settle how a course counts. */
export const counting = {
  retake: {
    plan: "Plan the retake",
    countOnce: {
      title: "Is this a retake?",
      body: "A retake earns its hours once. A course that earns hours each time, like an ensemble, counts both.",
      yes: "Count the hours once",
      no: "Count both",
    },
    replaceGrade: {
      title_one: "Does the new grade replace the {{grade}}?",
      title_other: "Does the new grade replace the old ones?",
      body: "Your school's repeat policy decides your GPA. The hours count once either way.",
      yes_one: "Replace the old grade",
      yes_other: "Replace the old grades",
      no_one: "Keep both grades",
      no_other: "Keep all the grades",
    },
    restoreGrade: {
      title_one: "Does the {{grade}} count again?",
      title_other: "Do the old grades count again?",
      body: "The grade that replaced it is going, so nothing takes its place in your GPA.",
      yes_one: "Count it again",
      yes_other: "Count them again",
      no_one: "Keep it excluded",
      no_other: "Keep them excluded",
    },
    owed: {
      title: "Will you retake it?",
      body: "It earned no credit, so its hours are still owed. Neither answer changes your GPA.",
      waive: "I won't retake it",
      waived: "{{title}} is no longer owed",
    },
  },
  sameCourse: {
    title: "Is this the same course?",
    body: "Your plan already has this code. One course can fill several groups, and counts once in your degree and your GPA.",
    orRetake:
      "Your plan already has this code. The same course can fill several groups. A retake earns its hours once, and an ensemble counts both.",
    yes: "It's the same course",
    no: "Add it as another course",
  },
  picking: {
    title: "Add to {{name}}",
    hours_one: "hour",
    hours_other: "hours",
    sum: "{{before}} planned + {{added}} checked",
    add_zero: "Add courses",
    add_one: "Add 1 course",
    add_other: "Add {{count}} courses",
    added_one: "Added 1 course to {{name}}",
    added_other: "Added {{count}} courses to {{name}}",
    removed: "Removed {{title}} from {{name}}",
  },
  menu: {
    switch: "Choose from these",
    switchDetail: "Only the courses you choose count",
    offerTitle: "Do you choose from these?",
    offerBody:
      "{{name}} lists far more than the {{hours}} it requires. As options, its planned courses count only once you give them a semester.",
    made: "{{name}} now lists options",
    chooseTitle: "When will you take {{title}}?",
    chosen: "{{title}} is planned for {{name}}",
  },
} as const;
