import type { ReactNode } from "react";
import { View } from "react-native";
import { GradeChip } from "../../components/chips/GradeChip";
import { SwitchTrack } from "../../components/fields/SwitchRow";
import { Icon } from "../../components/icons/Icon";
import { GroupHeading } from "../../components/headings/GroupHeading";
import { RowText } from "../../components/rows/RowText";
import { SemesterHeading } from "../../components/headings/SemesterHeading";
import { AppText } from "../../components/text/AppText";
import { t } from "../../translations";
import { BackupStatus } from "../../features/backup/BackupStatus";

export const TOPICS = [
  "importing",
  "groups",
  "semesters",
  "whatIf",
  "hiding",
  "exclusion",
  "scale",
  "backup",
] as const;
type Topic = (typeof TOPICS)[number];

const LINE = "flex-row items-center justify-between gap-3";

const LETTERS = [
  { letter: "A", standing: "high" },
  { letter: "B+", standing: "middle" },
  { letter: "C", standing: "low" },
  { letter: "F", standing: "noCredit" },
] as const;

const PARTS: Record<Topic, () => ReactNode> = {
  importing: () => (
    <View className={LINE}>
      <Icon name="content-paste" size={20} />
      <AppText className="flex-1">{t("help.example.pasted")}</AppText>
    </View>
  ),
  groups: () => (
    <GroupHeading
      name={t("help.example.group")}
      completedHours={28}
      goalHours={49}
      inProgress={12}
      planned={18}
      toChoose={12}
    />
  ),
  semesters: () => (
    <SemesterHeading name={t("help.example.semester")} courses={5} hours={16} gpa="3.92" />
  ),
  whatIf: () => (
    <View className={LINE}>
      <Icon name="flag-checkered" />
      <RowText title={t("help.example.goal")} detail={t("help.example.goalDetail")} />
    </View>
  ),
  hiding: () => (
    <View className={LINE}>
      <Icon name="eye-off-outline" size={20} />
      <RowText title={t("plan.hideTaken")} />
      <SwitchTrack on />
    </View>
  ),
  exclusion: () => (
    <View className={LINE}>
      <RowText title={t("help.example.course")} detail={t("help.example.courseDetail")} />
      <GradeChip grade={LETTERS[1]} />
    </View>
  ),
  scale: () => (
    <View className="flex-row justify-evenly">
      {LETTERS.map((grade) => (
        <GradeChip key={grade.letter} grade={grade} />
      ))}
    </View>
  ),
  backup: () => <BackupStatus when={t("backup.today")} changed={false} />,
};

/** One of the app's own parts, with made-up values. It is marked so, and not spoken. */
export function Illustration({ topic }: { topic: Topic }) {
  const deep = topic === "backup";
  return (
    <View aria-hidden className={`gap-1 rounded-field p-3 pt-2 ${deep ? "bg-deep" : "bg-canvas"}`}>
      <AppText variant="tag" color={deep ? "mist" : "muted"}>
        {t("help.example.caption")}
      </AppText>
      {PARTS[topic]()}
    </View>
  );
}
