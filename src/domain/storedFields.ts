import type { Preferences, Tables } from "./records";

type Kind<Value> = [Value] extends [boolean]
  ? "flag"
  : [Value] extends [readonly unknown[]]
    ? "list"
    : "plain";

/** Every field of a record, so that one that is left out or given the wrong kind fails `tsc`. */
export type FieldKinds<T> = { readonly [Field in keyof T]-?: Kind<T[Field]> };

export type StoredRecords = Tables & { preferences: Preferences };

const STAMP = { createdAt: "plain", updatedAt: "plain" } as const;

/** What is stored of each record, in the database and, in this order, in a backup. */
export const FIELDS: { [Name in keyof StoredRecords]: FieldKinds<StoredRecords[Name]> } = {
  groups: {
    id: "plain",
    name: "plain",
    requiredHours: "plain",
    isMenu: "flag",
    sortIndex: "plain",
    ...STAMP,
  },
  semesters: {
    id: "plain",
    term: "plain",
    year: "plain",
    label: "plain",
    sortKey: "plain",
    ...STAMP,
  },
  courses: {
    id: "plain",
    groupId: "plain",
    alsoGroupIds: "list",
    semesterId: "plain",
    code: "plain",
    title: "plain",
    creditHours: "plain",
    status: "plain",
    grade: "plain",
    excludeFromGpa: "flag",
    isTransfer: "flag",
    notes: "plain",
    isReplaced: "flag",
    sortIndex: "plain",
    ...STAMP,
  },
  scale: { id: "plain", letter: "plain", points: "plain", sortIndex: "plain" },
  preferences: {
    hideTaken: "flag",
    scaleVersion: "plain",
    lastBackupAt: "plain",
    degreeHours: "plain",
    gpaDecimals: "plain",
    gpaRounding: "plain",
    goalGpa: "plain",
  },
};

/** What the optional fields hold until they are used. A backup leaves them out until then. */
export const UNUSED = {
  isReplaced: false,
  alsoGroupIds: [],
  isMenu: false,
  degreeHours: null,
  gpaDecimals: 2,
  gpaRounding: "round",
  goalGpa: null,
} as const;

export const isSameValue = (a: unknown, b: unknown) =>
  a === b ||
  (Array.isArray(a) &&
    Array.isArray(b) &&
    a.length === b.length &&
    a.every((one, at) => one === b[at]));
