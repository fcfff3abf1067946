import { View } from "react-native";
import { announce } from "../../../components/access/announce";
import { Button } from "../../../components/buttons/Button";
import { Card } from "../../../components/cards/Card";
import { Icon } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";
import { FittedText } from "../../../components/text/FittedText";
import type { Review } from "../../../domain/import/review";
import { presetLetters, type SchoolChoice } from "../../../domain/presets";
import type { Plan } from "../../../domain/records";
import { semesterIdentity } from "../../../domain/semesters";
import { formatGpa } from "../../../domain/statistics/figures";
import { lettersInWords } from "../../../features/scale/schoolChoiceInWords";
import { dotted } from "../../../features/wording/wording";
import { t } from "../../../translations";
import type { Reviewing } from "./useReview";

const KINDS = ["added", "updated", "unchanged", "waiting"] as const;

function Figure({ value, caption, testID }: { value: string; caption: string; testID: string }) {
  return (
    <View accessible className="flex-1">
      <FittedText testID={testID} variant="title" color="white" most={1.2}>
        {value}
      </FittedText>
      <AppText variant="small" color="mist">
        {caption}
      </AppText>
    </View>
  );
}

function likelyCause({ counts, repeats }: Review) {
  if (counts.waiting > 0) return "waiting";
  const mayReplace = repeats.some(
    ({ choices, counting }) => choices.includes("replace") && counting !== "replace",
  );
  return mayReplace ? "repeats" : "rows";
}

const LETTERS_NAMED = 2;

/** What an offer changes, in points and digits: a preset's name means nothing to a newcomer. */
function offerInWords({ preset, aPlus, gpaDecimals, gpaRounding }: SchoolChoice, { scale }: Plan) {
  const changed = (preset ? presetLetters(preset, aPlus) : []).filter(
    ({ letter, points }) => !scale.some((own) => own.letter === letter && own.points === points),
  );
  return dotted(
    lettersInWords(changed.slice(0, LETTERS_NAMED)),
    t(`school.digits.${gpaRounding}`, { decimals: gpaDecimals }),
  );
}

function Verdict({ plan, gpaCheck, review, answer }: Reviewing) {
  if (!gpaCheck) return null;
  const { printed: gpa, verdict, offer } = gpaCheck;
  const differs = verdict === "differs";

  function takeOffer() {
    answer(() => ({ school: offer }));
    announce(t("review.verdict.matches", { gpa }));
  }

  return (
    <View className="gap-2.5 bg-shade px-gutter py-3">
      <View accessible testID="review-verdict" className="flex-row gap-2">
        <Icon
          name={differs ? "alert-circle" : "check-circle"}
          color={differs ? "white" : "gold"}
          size={22}
        />
        <View className="flex-1">
          <AppText variant="strong" color="white">
            {t(`review.verdict.${verdict}`, { gpa })}
          </AppText>
          {differs && (
            <AppText variant="small" color="white">
              {offer
                ? t("review.offer", { settings: offerInWords(offer, plan) })
                : t(`review.cause.${likelyCause(review)}`)}
            </AppText>
          )}
        </View>
      </View>
      {offer && <Button label={t("review.takeOffer", { gpa })} look="gold" onPress={takeOffer} />}
    </View>
  );
}

/** The count and the GPA after importing, beside the transcript's own. */
export function SummaryCard(reviewing: Reviewing) {
  const { rows, counts, statistics, after } = reviewing.review;
  const courses = rows.flatMap((row) => (row.isChecked ? row.course : []));
  const count = courses.length;
  const { size } = new Set(
    courses.flatMap(({ semester }) => (semester ? semesterIdentity(semester) : [])),
  );
  const semesters = t("count.semesters", { count: size });
  return (
    <Card deep>
      <View className="gap-2 p-gutter">
        <View className="flex-row gap-3">
          <Figure
            testID="review-count"
            value={String(count)}
            caption={t(size > 0 ? "review.coursesIn" : "review.courses", { count, semesters })}
          />
          <Figure
            testID="review-gpa"
            value={formatGpa(statistics.gpa, after.preferences)}
            caption={t("review.gpaAfter")}
          />
        </View>
        {counts.added < count && (
          <AppText testID="review-tally" variant="label" color="gold">
            {dotted(
              ...KINDS.map(
                (kind) => counts[kind] > 0 && t(`review.tally.${kind}`, { count: counts[kind] }),
              ),
            )}
          </AppText>
        )}
      </View>
      <Verdict {...reviewing} />
    </Card>
  );
}
