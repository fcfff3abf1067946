import { useImperativeHandle, useMemo, useState, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from "react-native-draggable-flatlist";
import { useWindowing } from "../../components/layout/useWindowing";
import { haptics } from "../../components/motion/haptics";
import { SwipeGroup } from "../../components/rows/SwipeRow";
import { planAfter } from "../../domain/forecast";
import { gradeOf, gradeTable } from "../../domain/grades";
import { headingKey, sectionIdOf, type ListItem, type SectionOwner } from "../../domain/listItems";
import { optionTest } from "../../domain/membership";
import type { Plan } from "../../domain/records";
import { usePlanStore } from "../../provider/usePlan";
import { runEdit } from "../editing/runEdit";
import { courseDetails } from "../wording/wording";
import { AddCourseRow } from "./AddCourseRow";
import { CourseRow } from "./CourseRow";
import type { Listing, RenderHeading } from "./listing";
import { HEADER } from "./RowLayout";
import { useListPlace } from "./useListPlace";

const FILL = { flex: 1 };
const FADED = { opacity: 0.3 };
/** Stiff, since a move is saved only once its row has come to rest. */
const SPRING = { mass: 0.2, stiffness: 500, damping: 20, energyThreshold: 1e-3 };

export interface CourseListHandle {
  /** Scrolls to a group or semester. Null is Ungrouped or Unassigned. */
  reveal: (sectionId: string | null) => void;
}

interface Props<Owner> {
  plan: Plan;
  listing: Listing<Owner>;
  renderHeading: RenderHeading<Owner>;
  /** Scrolls with the list. */
  header?: ReactNode;
  ref: Ref<CourseListHandle>;
}

/** The list of Plan and of Semesters. Its rows take plain values, so only changed ones redraw. */
export function CourseList<Owner extends SectionOwner>({
  plan: saved,
  listing,
  renderHeading,
  header,
  ref,
}: Props<Owner>) {
  type Item = ListItem<Owner>;
  const store = usePlanStore();
  // A dropped row would jump back until its move is saved.
  const [unsaved, setUnsaved] = useState<Plan>();
  const plan = unsaved ?? saved;
  const { items, detailOf, isOption, grades, canPick } = useMemo(
    () => ({
      items: listing.itemsOf(plan),
      detailOf: courseDetails(plan),
      isOption: optionTest(plan),
      grades: gradeTable(plan.scale),
      canPick: listing.canPick(plan),
    }),
    [listing, plan],
  );
  // A lifted heading's rows will follow it. It is forgotten with its items, as the drag is.
  const [heading, setHeading] = useState<Item>();
  const carried = heading && items.includes(heading) ? heading.owner : undefined;

  const { jumpTo, unpin, measure, listProps } = useListPlace(items, plan.preferences.hideTaken);
  useImperativeHandle(ref, () => ({ reveal: (id) => jumpTo(headingKey(id)) }));

  async function drop({ from, to }: DragEndParams<Item>) {
    setHeading(undefined);
    const moved = items[from];
    if (!moved || from === to) return;
    const move = listing.drop(items, from, to);
    const after = planAfter(plan, move);
    if (after === plan) return;
    setUnsaved(after);
    await runEdit(store, move, listing.placeInWords(after, moved.key));
    setUnsaved((latest) => (latest === after ? undefined : latest));
  }

  function renderRow({ item, drag: onLift, isActive: lifted }: RenderItemParams<Item>) {
    const { owner } = item;
    switch (item.kind) {
      case "heading":
        return renderHeading(owner, { onLift, lifted });
      case "course":
        return (
          <CourseRow
            listing={listing}
            course={item.course}
            detail={detailOf(
              item.course,
              listing.field === "groupId" ? { groupId: sectionIdOf(item) } : "semester",
            )}
            standing={gradeOf(item.course, grades)?.standing}
            isOption={isOption(item.course)}
            sharedInto={item.shared ? owner?.id : undefined}
            first={item.first}
            onLift={onLift}
            lifted={lifted}
          />
        );
      case "add":
        return (
          <AddCourseRow
            listing={listing}
            owner={owner}
            name={listing.nameOf(owner)}
            first={item.first}
            hidden={item.hidden}
            canPick={owner !== null && canPick(owner.id)}
          />
        );
    }
  }

  return (
    <SwipeGroup>
      <DraggableFlatList
        {...useWindowing()}
        {...listProps}
        testID={listing.testID}
        containerStyle={FILL}
        data={items}
        keyExtractor={(item) => item.key}
        ListHeaderComponent={<View onLayout={(event) => measure(HEADER, event)}>{header}</View>}
        renderItem={(row) => (
          <View
            collapsable={false}
            onLayout={(event) => measure(row.item.key, event)}
            style={row.item.owner === carried && !row.isActive && FADED}
          >
            {renderRow(row)}
          </View>
        )}
        onDragBegin={(from) => {
          if (items[from]?.kind === "heading") setHeading(items[from]);
          unpin();
          haptics.lift();
        }}
        onPlaceholderIndexChange={haptics.pass}
        onDragEnd={drop}
        // Far enough that a swipe or a scroll starts before a drag does.
        activationDistance={15}
        autoscrollThreshold={60}
        autoscrollSpeed={160}
        animationConfig={SPRING}
      />
    </SwipeGroup>
  );
}
