export const LIMITS = {
  groups: 500,
  semesters: 500,
  courses: 5000,
  scale: 100,

  idLength: 100,
  nameLength: 60,
  labelLength: 60,
  codeLength: 20,
  titleLength: 100,
  notesLength: 500,
  letterLength: 3,

  creditHours: 12,
  requiredHours: 300,
  leastDegreeHours: 0.5,
  degreeHours: 600,
  points: 10,
  leastGoalGpa: 0.01,
  goalGpa: 10,
  firstYear: 1950,
  lastYear: 2100,

  backupMegabytes: 25,
  backupDepth: 64,
} as const;
