import { View } from "react-native";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { FittedText } from "../../components/text/FittedText";
import { InvalidBackupError } from "../../domain/backup/format";
import type { KeptEntry } from "../../interfaces/repository";
import { openKept } from "../../provider/earlierPlans";
import type { PlanKeeper } from "../../provider/planStore";
import { t } from "../../translations";
import { figuresOf } from "./Comparison";
import { dateAndTime } from "./dates";
import { planContents } from "./planContents";

export interface KeptSummary {
  entry: KeptEntry;
  detail: string;
  /** None where the plan is too damaged to open. */
  gpa?: string;
}

export async function summaryOf(keeper: PlanKeeper, entry: KeptEntry): Promise<KeptSummary> {
  try {
    const { plan, damage } = await openKept(keeper, entry);
    const safety = entry.inBackup ? "inBackup" : "inNoBackup";
    // The row is narrow, and a count must not wrap away from its noun.
    const counts = planContents(plan).replace(/(\d) /g, "$1\u00a0");
    const detail = `${counts}\n${t(`earlier.${damage.length > 0 ? "flawed" : safety}`)}`;
    return { entry, detail, gpa: figuresOf(plan).gpa };
  } catch (error) {
    if (error instanceof InvalidBackupError) return { entry, detail: t("earlier.unreadable") };
    throw error;
  }
}

interface Props {
  summary: KeptSummary;
  first?: boolean;
  onPress?: () => void;
}

export function EarlierPlanRow({ summary: { entry, detail, gpa }, first, onPress }: Props) {
  return (
    <CardSlice first={first}>
      <Row
        title={dateAndTime(entry.replacedAt)}
        detail={detail}
        onPress={gpa ? onPress : undefined}
      >
        {gpa && (
          <View className="items-end">
            <FittedText variant="section" most={1.3}>
              {gpa}
            </FittedText>
            <FittedText variant="tag" color="muted" most={1.3}>
              {t("common.gpa")}
            </FittedText>
          </View>
        )}
      </Row>
    </CardSlice>
  );
}
