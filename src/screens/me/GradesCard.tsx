import { Card } from "../../components/cards/Card";
import { GradeBars } from "../../components/charts/GradeBars";
import { SectionTitle } from "../../components/layout/SectionTitle";
import { AppText } from "../../components/text/AppText";
import type { Statistics } from "../../domain/statistics/statistics";
import { SIZES } from "../../theme/tokens";
import { useColumnWidth } from "../../theme/useColumn";
import { t } from "../../translations";
import { gradeName } from "../../features/wording/wording";

export function GradesCard({ distribution }: Pick<Statistics, "distribution">) {
  const width = useColumnWidth() - 2 * SIZES.gutter;
  const total = distribution.reduce((sum, { count }) => sum + count, 0);
  const grades = t("count.grades", { count: total });
  const counts = distribution
    .filter(({ count }) => count > 0)
    .map(({ grade, count }) =>
      t("common.fieldValue", { label: gradeName(grade.letter), value: count }),
    )
    .join(", ");

  return (
    <Card className="px-gutter pb-gutter pt-2">
      <SectionTitle
        title={t("me.grades")}
        action={
          <AppText variant="small" color="muted">
            {grades}
          </AppText>
        }
      />
      {total === 0 && (
        <AppText color="muted" className="mb-6">
          {t("me.noGrades")}
        </AppText>
      )}
      <GradeBars
        distribution={distribution}
        width={width}
        summary={t("me.spokenGrades", { counts: counts || grades })}
      />
    </Card>
  );
}
