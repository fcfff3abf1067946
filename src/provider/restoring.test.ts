import * as fc from "fast-check";
import { disk } from "../../test/doubles/expoSqlite";
import { anyPlan } from "../../test/support/arbitraries";
import { casePlan } from "../../test/support/cases";
import { onDisk, openStore } from "../../test/support/openStore";
import { NOW, planOf } from "../../test/support/plans";
import { seededPlan } from "../../test/support/seededPlan";
import { deleteCourse } from "../domain/edits/courses";
import { withPreferences } from "../domain/edits/preferences";
import { prepareBackup } from "./backingUp";
import { pickBackup, prepareUndoRestore, restore } from "./restoring";

const [JUNIOR, RETAKES] = [casePlan("junior"), casePlan("retakes")];

test("any plan survives a backup, and a restore over any other, unchanged", () =>
  fc.assert(
    fc.asyncProperty(anyPlan, anyPlan, async (plan, other) => {
      const old = await openStore(plan);
      await (await prepareBackup(old.store)).share();

      const { store, files } = await openStore(other);
      files.picked = old.files.stored.get(old.files.shared[0])!;
      await restore(store, (await pickBackup(files))!.plan);
      expect((await onDisk()).plan).toEqual(withPreferences(plan, { lastBackupAt: NOW + 1 }));
    }),
  ));

test("5,000 courses restore in as many statements as 40 do", async () => {
  const counts = [];
  for (const plan of [seededPlan(40, 1), seededPlan(5000, 1)]) {
    const { store } = await openStore(JUNIOR);
    disk.log = [];
    await restore(store, plan);
    counts.push(disk.log.length);
    expect((await onDisk()).plan).toEqual(plan);
  }
  expect(counts[1]).toBe(counts[0]);
});

test("undoing a restore swaps the plans, each with its own backup state", async () => {
  const { store } = await openStore(JUNIOR);
  const swap = async () => (await prepareUndoRestore(store)).swap();
  const state = async () => ({ ...(await onDisk()), keptAt: expect.any(Number) });
  await store.setAppearance("dark");
  await store.edit(deleteCourse("c1"));
  const earlier = await state();
  await restore(store, withPreferences(RETAKES, { lastBackupAt: 7 }));
  const restored = await state();
  expect(restored.device).toEqual({ appearance: "dark", changedSinceBackup: false });

  await swap();
  expect(await onDisk()).toEqual(earlier);
  await swap();
  expect(await onDisk()).toEqual(restored);
});

test.each([
  ["an untouched plan isn't", planOf({}), false],
  ["a plan of only semesters is", planOf({ semesters: [{}] }), true],
  ["a plan of only a changed scale is", planOf({ scale: [["A", 9]] }), true],
])("%s kept", async (_, plan, kept) => {
  await restore((await openStore(plan)).store, JUNIOR);
  expect((await onDisk()).keptAt !== null).toBe(kept);
});
