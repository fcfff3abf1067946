export const help = {
  help: {
    title: "Help",
    figures: "How the figures work",
    questions: "Questions",
    topic: {
      groups: {
        title: "Groups",
        body: "A group is one part of your degree, like Core or Major. Tap a group or course to edit it, swipe it left for Edit and Delete, or hold and drag to move it.",
      },
      semesters: {
        title: "Semesters",
        body: "Give each course a semester to see that term's hours and GPA. When grades come out, tap the chip beside a course and then its grade.",
      },
      hiding: {
        title: "Hiding taken courses",
        body: "Turn this on in Plan to see only what is left. Hidden courses still count in every figure, and still show in Semesters.",
      },
      exclusion: {
        title: "Excluding from GPA",
        body: "An excluded course earns its hours, but its grade stays out of your overall GPA. Transfer credit starts out excluded, and counts in the GPA with transfer credit.",
      },
      scale: {
        title: "Your GPA scale",
        body: "Copy your school's letters and points into Settings, and every figure follows. A letter can be deleted once no course has it.",
      },
      backup: {
        title: "Backup and restore",
        body: "Your plan lives only on this device. Back up in Settings saves it as one file, and Restore brings it back. If your phone's own backup (iCloud or Google) is on, that includes your plan too.",
      },
    },
    example: {
      caption: "Example",
      group: "Major",
      semester: "Fall 2026",
      course: "College Writing",
      courseDetail: "3 hours · Transfer · Excluded",
      product: "{{points}} × {{hours}}",
    },
    figure: {
      gpa: {
        title: "Overall GPA",
        body: "Each grade's points times its hours, added up and divided by those hours. Pass, Withdrawn and excluded courses stay out. It is rounded once, at the end: 3.835 shows as 3.84.",
      },
      transfer: {
        title: "With transfer credit",
        body: "The same sum, with your graded transfer courses added even where they are excluded.",
      },
      completed: {
        title: "Hours and courses",
        body: "Completed courses count, Pass included. A W, an F or any letter worth 0 points earns nothing and shows as one to retake. An attempt marked Retaken is left out.",
      },
      completion: {
        title: "Completion",
        body: "Completed hours divided by planned hours. Each group plans its required hours or the hours of its courses, whichever is more, and ungrouped courses add theirs. It stays at 99% until the last hour is done.",
      },
      grades: {
        title: "Grades",
        body: "A bar counts every completed course with that grade, excluded and retaken ones too.",
      },
    },
    question: {
      lastDigit: {
        title: "Why does my transcript differ in the last digit?",
        body: "Some schools cut off where Pennant rounds, so 3.836 is 3.83 there and 3.84 here. Check the scale too: an A- can be 3.7, 3.67 or 3.666. Tap the pennant on Me for the exact points and hours.",
      },
      retakes: {
        title: "How do retakes and grade forgiveness work?",
        body: "Add the new attempt with the same code, and choose “Count the hours once”. Both grades stay in your GPA. If your school forgives the first, open it and turn on “Exclude from GPA”.",
      },
      passFail: {
        title: "How do I enter AP or pass/fail credit?",
        body: "Set the status to Completed and the grade to Pass. It earns its hours and leaves your GPA alone.",
      },
      twoGroups: {
        title: "What if two groups require one course?",
        body: "List it once, and lower the other group's required hours by as much. Listed twice, its hours and grade would count twice.",
      },
      choice: {
        title: "What if I choose among many courses?",
        body: "Set the group's required hours, and list only the courses you choose. The hours you haven't chosen yet still count as planned.",
      },
      newPhone: {
        title: "How do I move to a new phone?",
        body: "Back up on the old phone, and send the file to the new one. There, open Pennant and tap “Restore from a backup”.",
      },
    },
  },
  about: {
    title: "About and licenses",
    version: "Version {{version}}",
    promise:
      "Your degree plan and transcript, kept on this device. No account, no network, no tracking.",
    fonts: "Fonts",
    libraries: "Libraries",
  },
} as const;
