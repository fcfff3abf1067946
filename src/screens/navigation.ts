import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { ImportParams } from "./import/params";

/** `reveal` is the group or semester to scroll to. Null is Ungrouped or Unassigned. */
type ListParams = { reveal?: string | null } | undefined;

export type TabParams = {
  Me: undefined;
  Plan: ListParams;
  Semesters: ListParams;
  Settings: undefined;
};

/** A form without an id makes a new record. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Breakdown: undefined;
  /** `semesterId` is a new course's first choice, or the semester just made for this course. */
  CourseEdit: {
    id?: string;
    retakeOf?: string;
    groupId?: string | null;
    semesterId?: string | null;
  };
  GroupEdit: { id?: string };
  SemesterEdit: { id?: string; forCourse?: boolean };
  LetterEdit: { id?: string };
  Degree: undefined;
  WhatIf: undefined;
  Help: undefined;
  About: undefined;
} & ImportParams;

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's own
    interface RootParamList extends StackParams {}
  }
}
