import { View } from "react-native";
import { Card } from "../../../components/cards/Card";
import { CheckRow } from "../../../components/fields/CheckRow";
import { SectionTitle } from "../../../components/layout/SectionTitle";
import { CardSlice } from "../../../components/rows/CardSlice";
import { Row } from "../../../components/rows/Row";
import { questionsOf } from "../../../domain/import/questions";
import { schoolChoiceInWords } from "../../../features/scale/schoolChoiceInWords";
import { t } from "../../../translations";
import { DegreeQuestion } from "../questions/DegreeQuestion";
import { MarkQuestion } from "../questions/MarkQuestion";
import { RepeatQuestion } from "../questions/RepeatQuestion";
import { TermQuestion } from "../questions/TermQuestion";
import { UnreadLines } from "../questions/UnreadLines";
import { Few } from "./Few";
import { LookRow } from "./LookRow";
import type { Reviewing } from "./useReview";

interface Props {
  reviewing: Reviewing;
  onCorrect: (at: number) => void;
}

/** Everything that is unsure, or was settled by a guess that the student can change. */
export function CheckThese({ reviewing, onCorrect }: Props) {
  const { answers, answer } = reviewing;
  const questions = questionsOf(reviewing);
  const { marks, firstTerm, degreeHours, doubtful, regraded, repeats, unread } = questions;
  const isAsked = (one: boolean | unknown[]) => (Array.isArray(one) ? one.length > 0 : one);
  if (!answers.school && !Object.values(questions).some(isAsked)) return null;

  return (
    <View className="gap-1 pt-3">
      <SectionTitle title={t("review.checkThese")} />
      <Card testID="check-these">
        {/* Puts the first row's divider out of sight, whichever row that is. */}
        <View className="-mt-px">
          {firstTerm && (
            <CardSlice>
              <TermQuestion {...reviewing} />
            </CardSlice>
          )}
          <Few of={marks} first={12}>
            {(mark) => <MarkQuestion mark={mark} {...reviewing} />}
          </Few>
          <Few of={doubtful}>
            {({ at, title, doubt }) => (
              <LookRow
                title={title}
                need={t(`review.need.${doubt}`)}
                onPress={() => onCorrect(at)}
              />
            )}
          </Few>
          {unread.length > 0 && (
            <CardSlice>
              <UnreadLines lines={unread} onFillIn={onCorrect} />
            </CardSlice>
          )}
          <Few of={regraded}>
            {({ at, title, ...grades }) => (
              <Row
                title={title}
                detail={t("review.regraded", grades)}
                onPress={() => onCorrect(at)}
              />
            )}
          </Few>
          <Few of={repeats}>{(repeat) => <RepeatQuestion repeat={repeat} {...reviewing} />}</Few>
          {degreeHours && (
            <CardSlice>
              <DegreeQuestion {...reviewing} />
            </CardSlice>
          )}
          {answers.school && (
            <CardSlice>
              <CheckRow
                title={t("review.school")}
                detail={schoolChoiceInWords(answers.school)}
                checked
                onPress={() => answer(() => ({ school: null }))}
              />
            </CardSlice>
          )}
        </View>
      </Card>
    </View>
  );
}
