import type { ReactNode } from "react";
import type { RowActions } from "../../components/rows/RowActions";
import type { Drop } from "../../domain/edits/drops";
import type { Edit } from "../../domain/edits/edit";
import type { ListItem, SectionOwner } from "../../domain/listItems";
import type { Plan } from "../../domain/records";
import type { PlanState, PlanStore } from "../../provider/planStore";

export type ListedPlan = Pick<PlanState, "plan" | "statistics">;

/** All that differs between listing courses by group and by semester. */
export interface Listing<Owner = SectionOwner> {
  testID: string;
  /** The course's field that names its section. */
  field: "groupId" | "semesterId";
  itemsOf: (plan: Plan) => ListItem<Owner>[];
  nameOf: (owner: Owner | null) => string;
  drop: Drop;
  /** What a screen reader offers in place of dragging a course. */
  steps: Partial<Record<keyof RowActions, (courseId: string) => Edit>>;
  /** Says where the item with this key stands, once it has moved. */
  placeInWords: (plan: Plan, key: string) => string;
  canPick: (plan: Plan) => (sectionId: string) => boolean;
  pick: (store: PlanStore, sectionId: string) => unknown;
}

export interface Liftable {
  onLift: () => void;
  lifted: boolean;
}

export type RenderHeading<Owner> = (owner: Owner | null, lifting: Liftable) => ReactNode;
