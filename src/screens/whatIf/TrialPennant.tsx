import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { announce } from "../../components/access/announce";
import { COLUMN } from "../../components/layout/column";
import { Pennant } from "../../components/pennant/Pennant";
import { FittedText } from "../../components/text/FittedText";
import type { Plan } from "../../domain/records";
import { formatGpa } from "../../domain/statistics/figures";
import type { Tally } from "../../domain/statistics/tally";
import { goalOf } from "../../domain/whatIf/goal";
import { verdictInWords } from "../../features/gpa/goalWording";
import { spokenGpa } from "../../features/gpa/spokenGpa";
import { t } from "../../translations";

/** The width of "Just short: 9.999 · 10.000 now". */
const LONGEST_LINE = 232;

interface Props {
  plan: Plan;
  now: Tally;
  /** The GPA with the tried grades, once there is one. */
  tried?: Tally;
  hasCourses: boolean;
}

/** Stays above the list, so it is smaller where the screen is short. */
export function TrialPennant({ plan, now, tried, hasCourses }: Props) {
  const short = useWindowDimensions().height < 740;
  const goal = goalOf(plan);
  const label = t(tried ? "whatIf.withGrades" : "whatIf.gpaNow");
  const figure = formatGpa(tried ?? now, plan.preferences);
  const verdict = tried?.halfHours && goal ? verdictInWords(tried, goal, plan.preferences) : "";
  const before = now.halfHours
    ? t("whatIf.now", { gpa: formatGpa(now, plan.preferences) })
    : t("whatIf.noGpaNow");
  const rest = tried ? before : t(hasCourses ? "whatIf.tapToTry" : "whatIf.nothingToTry");
  const spoken = [label, spokenGpa(figure), verdict, rest].filter(Boolean).join(", ");

  const result = tried && spoken;
  useEffect(() => {
    if (result) announce(result);
  }, [result]);

  return (
    <View accessible role="img" aria-label={spoken} style={COLUMN} className="pb-3">
      <Pennant
        look="gold"
        label={label}
        figure={figure}
        figureTestID="what-if-gpa"
        most={short ? 0.46 : 0.72}
        lineWidth={LONGEST_LINE}
      >
        {(line) => (
          <FittedText {...line}>
            {verdict ? (
              <FittedText variant="strong" {...line}>
                {verdict} ·{" "}
              </FittedText>
            ) : null}
            {rest}
          </FittedText>
        )}
      </Pennant>
    </View>
  );
}
