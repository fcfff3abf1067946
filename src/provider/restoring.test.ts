import * as fc from "fast-check";
import { disk } from "../../test/doubles/expoSqlite";
import { anyPlan } from "../../test/support/arbitraries";
import { casePlan } from "../../test/support/cases";
import { onDisk, openStore, restore } from "../../test/support/openStore";
import { NOW } from "../../test/support/plans";
import { seededPlan } from "../../test/support/seededPlan";
import { withPreferences } from "../domain/edits/preferences";
import { prepareBackup } from "./backingUp";
import { pickBackup } from "./restoring";

const JUNIOR = casePlan("junior");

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
