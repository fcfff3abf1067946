import type { Student } from "../support/Student";

/** Each leg starts on a fresh install, and calls `stop` at every state that it shows. */
export type Legs = Record<
  string,
  (student: Student, stop: (name: string) => Promise<void>) => Promise<void>
>;
