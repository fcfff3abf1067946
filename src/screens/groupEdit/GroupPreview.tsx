import { useMemo } from "react";
import { GroupHeading } from "../../components/headings/GroupHeading";
import { saveGroup } from "../../domain/edits/groups";
import { planAfter } from "../../domain/forecast";
import type { GroupDraft } from "../../domain/records";
import { computeStatistics } from "../../domain/statistics/statistics";
import { Preview } from "../../features/forms/Preview";
import { groupSummary } from "../../features/wording/summaries";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";

export function GroupPreview({ id, name, requiredHours, isMenu }: GroupDraft & { id?: string }) {
  const plan = usePlan((state) => state.plan);
  // The name changes no figure, so typing it works none out again.
  const summary = useMemo(() => {
    const draft = { name: "", requiredHours, isMenu };
    return groupSummary(
      draft,
      id ? computeStatistics(planAfter(plan, saveGroup(draft, id))).groups.get(id) : undefined,
    );
  }, [plan, id, requiredHours, isMenu]);

  return (
    <Preview label={t("group.preview")}>
      <GroupHeading {...summary} name={name.trim() || t("group.unnamed")} />
    </Preview>
  );
}
