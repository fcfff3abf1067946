import { Card } from "../../components/cards/Card";
import { Row } from "../../components/rows/Row";
import { semesterName } from "../../features/wording/wording";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";

/** Leads to the courses that have no semester, or else to the last term that has any. */
export function LastTermRow({ onOpen }: { onOpen: (semesterId?: string | null) => void }) {
  const semesters = usePlan((state) => state.plan.semesters);
  const loads = usePlan((state) => state.statistics.semesters);
  const last = semesters.filter(({ id }) => loads.get(id)?.courses).at(-1);
  const unassigned = loads.get(null)?.courses ?? 0;

  return (
    <Card>
      <Row
        icon="school-outline"
        title={last ? t("degree.lastTerm", { name: semesterName(last) }) : t("degree.noTerm")}
        detail={
          unassigned > 0
            ? t("degree.unassigned", { count: unassigned })
            : t(last ? "degree.allAssigned" : "degree.layOutTerms")
        }
        onPress={() => onOpen(unassigned > 0 ? null : last?.id)}
      />
    </Card>
  );
}
