import { memo, useCallback, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { CheckRow } from "../../components/fields/CheckRow";
import { SideBySide } from "../../components/layout/SideBySide";
import { CardSlice } from "../../components/rows/CardSlice";
import { Sheet } from "../../components/sheets/Sheet";
import { AppText } from "../../components/text/AppText";
import { FittedText } from "../../components/text/FittedText";
import type { Course, Group } from "../../domain/records";
import type { Section } from "../../domain/sections";
import { toHours } from "../../domain/statistics/figures";
import { t } from "../../translations";
import { groupName } from "../wording/wording";

/** A whole degree fits on the first page. */
const PAGE = 50;

export interface ChecklistProps {
  title: string;
  sections: Section<Group>[];
  detailOf: (course: Course) => string;
  /** What the group or semester would hold with these courses added. */
  halfHoursWith: (ids: ReadonlySet<string>) => number;
}

interface ItemProps extends Pick<ChecklistProps, "detailOf"> {
  course: Course;
  first: boolean;
  checked: boolean;
  onToggle: (id: string) => void;
}

const Item = memo(function Item({ course, first, checked, detailOf, onToggle }: ItemProps) {
  return (
    <CardSlice first={first}>
      <CheckRow
        title={course.title}
        detail={detailOf(course)}
        checked={checked}
        onPress={() => onToggle(course.id)}
      />
    </CardSlice>
  );
});

function RunningTotal({ before, after }: { before: number; after: number }) {
  return (
    <Card
      deep
      accessible
      aria-live="polite"
      testID="running-total"
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-gutter py-3.5"
    >
      <View className="flex-row items-baseline gap-1.5">
        <FittedText variant="title" color="white" most={1.2}>
          {after}
        </FittedText>
        <FittedText color="white" most={1.3}>
          {t("picking.hours", { count: after })}
        </FittedText>
      </View>
      <FittedText color="mist" most={1.3}>
        {t("picking.sum", { before, added: after - before })}
      </FittedText>
    </Card>
  );
}

function firstCourses(sections: Section<Group>[], most: number) {
  let room = most;
  return sections.flatMap((section) => {
    const courses = section.courses.slice(0, room);
    room -= courses.length;
    return courses.length > 0 ? [{ ...section, courses }] : [];
  });
}

export function Checklist({
  title,
  sections,
  detailOf,
  halfHoursWith,
  close,
}: ChecklistProps & { close: (ids?: ReadonlySet<string>) => void }) {
  const [checked, setChecked] = useState<ReadonlySet<string>>(new Set());
  const [before] = useState(() => halfHoursWith(checked));
  const [shown, setShown] = useState(PAGE);
  const unshown = sections.reduce((count, { courses }) => count + courses.length, -shown);

  const toggle = useCallback((id: string) => {
    setChecked((earlier) => {
      const ids = new Set(earlier);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }, []);

  return (
    <Sheet
      title={title}
      onDismiss={() => close()}
      header={<RunningTotal before={toHours(before)} after={toHours(halfHoursWith(checked))} />}
      footer={
        <SideBySide>
          <Button label={t("common.cancel")} look="second" onPress={() => close()} />
          <Button
            label={t("picking.add", { count: checked.size })}
            disabled={checked.size === 0}
            onPress={() => close(checked)}
          />
        </SideBySide>
      }
    >
      {firstCourses(sections, shown).map(({ owner, courses }) => (
        <View key={owner?.id ?? ""} className="gap-1.5">
          <AppText variant="label" color="muted" level={3}>
            {groupName(owner)}
          </AppText>
          <Card>
            {courses.map((course, at) => (
              <Item
                key={course.id}
                course={course}
                first={at === 0}
                checked={checked.has(course.id)}
                detailOf={detailOf}
                onToggle={toggle}
              />
            ))}
          </Card>
        </View>
      ))}
      {unshown > 0 && (
        <Button
          look="quiet"
          label={t("common.showMore", { count: unshown })}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Sheet>
  );
}
