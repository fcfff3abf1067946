import { useCallback, useMemo, type ReactElement } from "react";
import { FlatList, View } from "react-native";
import { CheckRow } from "../../../components/fields/CheckRow";
import { SectionTitle } from "../../../components/layout/SectionTitle";
import { useWindowing } from "../../../components/layout/useWindowing";
import { CardSlice } from "../../../components/rows/CardSlice";
import { AppText } from "../../../components/text/AppText";
import { gradeOf, gradeTable } from "../../../domain/grades";
import { replacedGrade, type ReviewedGroup } from "../../../domain/import/review";
import type { Row } from "../../../domain/import/rows";
import { dotted } from "../../../features/wording/wording";
import { t } from "../../../translations";
import { reviewItems, type ReviewItem } from "./reviewItems";
import { ReviewRow } from "./ReviewRow";
import { hoursName, rowDetail, rowNeed } from "./rowWords";
import type { Reviewing } from "./useReview";

/** As much of a mark as a chip holds. */
const MARK_LENGTH = 5;

interface Props {
  reviewing: Reviewing;
  top: ReactElement;
  onCorrect: (at: number) => void;
}

export function ReviewList({ reviewing: { review, answer }, top, onCorrect }: Props) {
  const items = useMemo(() => reviewItems(review), [review]);
  const onCheck = useCallback(
    (at: number, isChecked: boolean) =>
      answer(({ checkedRows }) => ({ checkedRows: new Map(checkedRows).set(at, isChecked) })),
    [answer],
  );

  const drawGroup = ({ name, requiredHours, courses, isChecked }: ReviewedGroup) => (
    <CheckRow
      title={name}
      detail={dotted(
        t("count.courses", { count: courses }),
        requiredHours !== null && t("review.requires", { hours: hoursName(requiredHours) }),
      )}
      checked={isChecked}
      onPress={() =>
        answer((all) => ({ checkedGroups: new Map(all.checkedGroups).set(name, !isChecked) }))
      }
    />
  );

  function drawRow(row: Row) {
    const outcome = review.outcomes.get(row);
    const course = outcome?.after ?? row.course;
    return (
      <ReviewRow
        at={row.at}
        title={row.course.title}
        detail={rowDetail(row, review)}
        need={rowNeed(row)}
        isChecked={row.isChecked}
        status={course.status}
        grade={row.bareMark?.slice(0, MARK_LENGTH) ?? course.grade}
        standing={gradeOf(course, gradeTable(review.after.scale))?.standing ?? "low"}
        oldGrade={outcome ? replacedGrade(outcome) : null}
        onCheck={onCheck}
        onCorrect={onCorrect}
      />
    );
  }

  function draw({ item }: { item: ReviewItem }) {
    if (item.kind !== "heading") {
      return (
        <CardSlice first={item.first} last={item.last}>
          {item.kind === "group" ? drawGroup(item.group) : drawRow(item.row)}
        </CardSlice>
      );
    }
    const aside = (
      <AppText variant="small" color="muted">
        {item.aside}
      </AppText>
    );
    return (
      <View className="pb-1 pt-3">
        <SectionTitle title={item.title} action={aside} />
      </View>
    );
  }

  return (
    <FlatList
      {...useWindowing()}
      testID="review-list"
      data={items}
      ListHeaderComponent={top}
      renderItem={draw}
    />
  );
}
