export const help = {
  help: {
    title: "Help",
    figures: "How the figures work",
    questions: "Questions",
    topic: {
      importing: {
        title: "Importing courses",
        body: "Copy all of your transcript, degree sheet or spreadsheet, tap Import courses at the top of Plan, and paste. Nothing is saved until you have reviewed it. Paste the same page again each term, and only the new grades and courses arrive.",
      },
      groups: {
        title: "Groups",
        body: "A group is one part of your degree, like Core or Major. Its bar shows the hours completed, in progress, planned and still to choose. Tap a group or course to edit it, swipe it left for Edit and Delete, or hold and drag to move it.",
      },
      semesters: {
        title: "Semesters",
        body: "The chart shows each term's hours: tap a bar to go there. Fill a term with “Pick from plan”, and hold and drag a course to move it. When grades come out, tap the chip beside a course and then its grade.",
      },
      whatIf: {
        title: "What if",
        body: "Tap the gold row on Me. Set a GPA goal to see the average it needs, this term and over all your hours left. Tap a ? to try a grade: tried grades are never saved, and change none of your real figures.",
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
        body: "Tap “Match your school” in Settings for the common scales, or edit any letter, and every figure follows. A letter can be deleted once no course has it.",
      },
      backup: {
        title: "Backup and restore",
        body: "Your plan lives only on this device. Back up in Settings saves it as one file, and Restore brings it back. The plan that a restore replaces waits under “Earlier plans”, which keeps ten. If your phone's own backup (iCloud or Google) is on, that includes your plan too.",
      },
    },
    example: {
      caption: "Example",
      group: "Major",
      semester: "Fall 2026",
      pasted: "BIO 101 General Biology 4 A-",
      goal: "Keep your 3.50",
      goalDetail: "Average 2.86 in this term's 16 hours",
      course: "College Writing",
      courseDetail: "3 hours · Transfer · Excluded",
      product: "{{points}} × {{hours}}",
    },
    figure: {
      gpa: {
        title: "Overall GPA",
        body: "Each grade's points times its hours, added up and divided by those hours. Pass, Withdrawn and excluded courses stay out. It is rounded once, at the end: 3.835 shows as 3.84, unless you chose three decimals or cutting off.",
      },
      transfer: {
        title: "With transfer credit",
        body: "The same sum, with your graded transfer courses added even where they are excluded.",
      },
      completed: {
        title: "Hours and courses",
        body: "Completed courses count, Pass included. A W, an F or any letter worth 0 points earns nothing and shows as one to retake. Courses marked Retaken or Not owed are left out, and so are options that you haven't chosen.",
      },
      completion: {
        title: "Completion",
        body: "Completed hours divided by planned hours. Those are every course's hours, once, plus what each group still requires. If your degree needs more, tap the ring on Me and enter its hours. It stays at 99% until the last hour is done.",
      },
      grades: {
        title: "Grades",
        body: "A bar counts every completed course with that grade, excluded and retaken ones too.",
      },
    },
    question: {
      lastDigit: {
        title: "Why does my transcript differ in the last digit?",
        body: "Some schools cut off the last digit or print three, and an A- can be 3.7, 3.67 or 3.666. Set yours with “Match your school” in Settings. Tap the pennant on Me for the exact points and hours.",
      },
      retakes: {
        title: "How do retakes and grade forgiveness work?",
        body: "Open the course and tap “Plan the retake”, or add it again with the same code and choose “Count the hours once”. When the new grade arrives, Pennant asks whether it replaces the old one, and shows your GPA either way.",
      },
      passFail: {
        title: "How do I enter AP or pass/fail credit?",
        body: "Set the status to Completed and the grade to Pass. It earns its hours and leaves your GPA alone.",
      },
      twoGroups: {
        title: "What if two groups require one course?",
        body: "Share it. Tap “Pick from plan” in the second group, or type its code there and answer “It's the same course”. It fills both groups, and counts once in your degree and your GPA.",
      },
      choice: {
        title: "What if I choose among many courses?",
        body: "Give the group its required hours, turn on “Choose from these”, and list them all. An option counts only once you tap Choose and give it a semester, or start it.",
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
