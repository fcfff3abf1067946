import * as fc from "fast-check";
import { disk } from "../../test/doubles/expoSqlite";
import { anyEdit } from "../../test/support/anyEdit";
import { anyPlan } from "../../test/support/arbitraries";
import { casePlan } from "../../test/support/cases";
import { onDisk, openStore, restore } from "../../test/support/openStore";
import { backupOf, courseDraft } from "../../test/support/plans";
import { readBackup } from "../domain/backup/readBackup";
import { deleteCourse, saveCourse } from "../domain/edits/courses";
import { moveCourse } from "../domain/edits/moves";
import { deleteGroup, moveGroup } from "../domain/edits/groups";
import { setHideTaken, setPreferences } from "../domain/edits/preferences";
import { resetScale, saveLetter } from "../domain/edits/scale";
import { deleteSemester } from "../domain/edits/semesters";
import { settled } from "../domain/retakes/settled";
import { computeStatistics } from "../domain/statistics/statistics";
import { prepareReturn } from "./earlierPlans";
import { RefusedError } from "./errors";
import type { PlanStore } from "./planStore";

const JUNIOR = casePlan("junior");

async function expectInStep(store: PlanStore) {
  const { statistics, revision: _, ...stored } = store.getState();
  expect(stored).toEqual(await onDisk());
  expect(statistics).toEqual(computeStatistics(stored.plan));
}

test("through random edits, undos and failed writes, the store equals SQLite and the plan stays valid", () => {
  const step = fc.record({ edit: anyEdit, undoes: fc.boolean(), failsAt: fc.nat(20) });
  return fc.assert(
    fc.asyncProperty(
      anyPlan,
      fc.array(step, { minLength: 5, maxLength: 15 }),
      async (start, steps) => {
        const { store } = await openStore(start);
        for (const { edit, undoes, failsAt } of steps) {
          const before = store.getState();
          let expected = before;
          disk.failAt(failsAt);
          try {
            const undo = await store.edit(edit);
            expected = store.getState();
            if (undoes && expected.revision > before.revision)
              expected = await undo().then(() => before);
          } catch (error) {
            if (!(error instanceof RefusedError)) expect(error).toMatchObject({ fault: "full" });
          }
          disk.mend();
          expect(store.getState()).toEqual({ ...expected, revision: expect.any(Number) });
          await expectInStep(store);
          expect(readBackup(backupOf(expected.plan)).plan).toEqual(expected.plan);
        }
      },
    ),
  );
});

const raiseA = saveLetter({ letter: "A", points: 4.3 }, "e1");

type Write = (store: PlanStore) => Promise<() => Promise<unknown>>;

test.each<[string, Write]>([
  ...Object.entries({
    "deleting a group with its courses": deleteGroup("major", "delete"),
    "moving a group's courses to Ungrouped": deleteGroup("major", "ungroup"),
    "deleting a semester": deleteSemester("f25"),
    "deleting a retake": settled(deleteCourse("c15"), () => true),
    "saving a retake": settled(saveCourse(courseDraft({ code: "MATH 152" })), () => true),
    "moving a course": moveCourse("c3", { groupId: "core", afterId: "c5" }),
    "moving a group": moveGroup("major", 2),
    "renaming a letter": saveLetter({ letter: "A+", points: 4.3 }, "e1"),
  }).map(([name, edit]): [string, Write] => [name, async (store) => () => store.edit(edit)]),
  ["resetting the scale", (store) => store.edit(raiseA).then(() => () => store.edit(resetScale()))],
  ["an undo", (store) => store.edit(deleteGroup("major", "delete"))],
  [
    "stamping a backup",
    (store) => store.edit(raiseA).then(() => () => store.markBackedUp(store.getState().plan, 9)),
  ],
  ["a restore", async (store) => () => restore(store, casePlan("anderson-mechanical-engineering"))],
  [
    "undoing a restore",
    (store) =>
      restore(store, casePlan("retakes")).then(
        async () => (await prepareReturn(store, store.getState().kept[0])).commit,
      ),
  ],
])("a failure at each statement of %s leaves the earlier plan whole", async (_, prepare) => {
  const { store } = await openStore(JUNIOR);
  const write = await prepare(store);
  const before = store.getState();

  let statement = 0;
  for (; ; statement++) {
    disk.failAt(statement);
    const error = await write().then(
      () => null,
      (thrown) => thrown,
    );
    disk.mend();
    await expectInStep(store);
    if (!error) break;
    expect(error).toMatchObject({ fault: "full" });
    expect(store.getState()).toBe(before);
  }
  expect(statement).toBeGreaterThanOrEqual(4);
  expect(store.getState().plan).not.toEqual(before.plan);
});

test("edits made at once are written one by one, and one that fails doesn't stop the rest", async () => {
  const { store } = await openStore();
  disk.failAt(4);
  await Promise.allSettled(
    ["One", "Two", "Three"].map((title) => store.edit(saveCourse(courseDraft({ title })))),
  );
  expect(store.getState().plan.courses.map(({ title }) => title)).toEqual(["One", "Three"]);
  await expectInStep(store);
});

test("an edit to one table of a plan that has already changed is one statement", async () => {
  const { store } = await openStore(JUNIOR);
  await store.edit(deleteCourse("c1"));
  disk.log = [];
  await store.edit(moveCourse("c3", { groupId: "core", afterId: "c5" }));
  expect(disk.log).toHaveLength(1);
  await expectInStep(store);
});

test("an undo that comes after another edit is refused, so that it can't take that one back too", async () => {
  const { store } = await openStore(JUNIOR);
  const undo = await store.edit(deleteCourse("c1"));
  void store.edit(deleteCourse("c2"));
  await expect(undo()).rejects.toMatchObject({ refusal: { refused: "undoExpired" } });
  expect(store.getState().plan.courses).toHaveLength(37);
});

test("an undo outlasts Hide and its own failure, and leaves Hide as it is", async () => {
  const { store } = await openStore(JUNIOR);
  const undo = await store.edit(deleteGroup("major", "delete"));
  await store.edit(setHideTaken(true));
  disk.failAt(1);
  await expect(undo()).rejects.toMatchObject({ fault: "full" });
  await undo();
  expect((await onDisk()).plan).toEqual({
    ...JUNIOR,
    preferences: { ...JUNIOR.preferences, hideTaken: true },
  });
});

test("a changed preference gives new figures, and is a change since the backup", async () => {
  const { store } = await openStore(JUNIOR);
  await store.edit(setPreferences({ degreeHours: 166 }));
  expect(store.getState()).toMatchObject({
    statistics: { completionPercent: 50 },
    device: { changedSinceBackup: true },
  });
});
