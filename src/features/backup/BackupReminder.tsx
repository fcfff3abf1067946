import { useOneAtATime } from "../../components/buttons/useOneAtATime";
import { Card } from "../../components/cards/Card";
import { Row } from "../../components/rows/Row";
import { isBackupDue } from "../../provider/backingUp";
import { usePlan, usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import { backUp } from "./backUp";
import { dayInWords } from "./dates";
import { useNow } from "./useNow";

/** One quiet row that starts a backup, drawn only while one is due. */
export function BackupReminder() {
  const store = usePlanStore();
  const now = useNow();
  const due = usePlan((state) => isBackupDue(state, now));
  const lastBackupAt = usePlan((state) => state.plan.preferences.lastBackupAt);
  const [, run] = useOneAtATime();
  if (!due) return null;

  return (
    <Card testID="backup-reminder">
      <Row
        icon="shield-alert-outline"
        title={t("backup.reminder")}
        detail={
          lastBackupAt === null
            ? t("backup.noneYet")
            : t("backup.oldOne", { when: dayInWords(lastBackupAt, now) })
        }
        onPress={() => run("backUp", () => backUp(store))}
      />
    </Card>
  );
}
