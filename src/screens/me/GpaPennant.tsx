import { useNavigation } from "@react-navigation/native";
import { ButtonBase } from "../../components/buttons/ButtonBase";
import { Pennant } from "../../components/pennant/Pennant";
import { FittedText } from "../../components/text/FittedText";
import { NO_GPA } from "../../domain/statistics/figures";
import type { Statistics } from "../../domain/statistics/statistics";
import { spokenGpa } from "../../features/gpa/spokenGpa";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import { t } from "../../translations";

/** The width of "10.000 with transfer credit". */
const LONGEST_LINE = 224;

export function GpaPennant({ statistics }: { statistics: Statistics }) {
  const navigation = useNavigation();
  const formatGpa = useFormatGpa();
  const [gpa, withTransfer] = [formatGpa(statistics.gpa), formatGpa(statistics.gpaWithTransfer)];
  const hasGrades = statistics.distribution.some(({ count }) => count > 0);
  const whenItShows = t(hasGrades ? "me.showsWithCountedGrade" : "me.showsWithFirstGrade");
  const hint = gpa === NO_GPA ? whenItShows : undefined;

  return (
    <ButtonBase
      aria-label={t("me.spokenGpas", { gpa: spokenGpa(gpa), transfer: spokenGpa(withTransfer) })}
      accessibilityHint={hint}
      onPress={() => navigation.navigate("Breakdown")}
      className="rounded-card"
      face=""
    >
      <Pennant
        look="red"
        label={t("me.overallGpa")}
        figure={gpa}
        figureTestID="stat-gpa"
        hint={hint}
        leads
        lineWidth={LONGEST_LINE}
      >
        {(line) => (
          <>
            <FittedText testID="stat-gpa-transfer" variant="section" {...line}>
              {withTransfer}
            </FittedText>
            <FittedText {...line}>{t("me.withTransfer")}</FittedText>
          </>
        )}
      </Pennant>
    </ButtonBase>
  );
}
