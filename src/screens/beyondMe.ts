// All that Me doesn't need. Reach it only by import(), so that it stays off the start-up path.

export { AboutScreen as About } from "./about/AboutScreen";
export { BreakdownScreen as Breakdown } from "./breakdown/BreakdownScreen";
export { CourseEditScreen as CourseEdit } from "./courseEdit/CourseEditScreen";
export { GroupEditScreen as GroupEdit } from "./groupEdit/GroupEditScreen";
export { HelpScreen as Help } from "./help/HelpScreen";
export { LetterEditScreen as LetterEdit } from "./letterEdit/LetterEditScreen";
export { PlanScreen as Plan } from "./plan/PlanScreen";
export { SemesterEditScreen as SemesterEdit } from "./semesterEdit/SemesterEditScreen";
export { SemestersScreen as Semesters } from "./semesters/SemestersScreen";
export { SettingsScreen as Settings } from "./settings/SettingsScreen";
export { backUp } from "../features/backup/backUp";
export { restoreFromFile, restoreIntoNewDatabase } from "../features/backup/restoreFlow";
export { warmForms } from "../features/forms/warmForms";
export { DegreeScreen as Degree } from "./degree/DegreeScreen";
export { WhatIfScreen as WhatIf } from "./whatIf/WhatIfScreen";
export { ImportScreen as Import } from "./import/ImportScreen";
export { ImportReviewScreen as ImportReview } from "./import/ImportReviewScreen";
