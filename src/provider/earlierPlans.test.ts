import * as fc from "fast-check";
import { anyEdit } from "../../test/support/anyEdit";
import { nth } from "../../test/support/arbitraries";
import { casePlan, caseText } from "../../test/support/cases";
import { onDisk, openStore, relaunch, restore, runSql } from "../../test/support/openStore";
import { backupOf, courseDraft, planOf } from "../../test/support/plans";
import { deleteCourse, saveCourse } from "../domain/edits/courses";
import { setHideTaken, setPreferences, withPreferences } from "../domain/edits/preferences";
import { isEmptyPlan } from "../domain/newPlan";
import type { Plan } from "../domain/records";
import type { KeptEntry } from "../interfaces/repository";
import { prepareBackup } from "./backingUp";
import { openKept, planBeforeRestore, prepareReturn } from "./earlierPlans";
import { OvertakenError, RefusedError } from "./errors";
import type { PlanStore } from "./planStore";
import { openBackup, prepareRestore } from "./restoring";

const JUNIOR = casePlan("junior");
const fromFile = (name: string) => openBackup(caseText(name)).plan;
const goBack = async (store: PlanStore, entry: KeptEntry) =>
  (await prepareReturn(store, entry)).commit();
const keptPlans = (store: PlanStore) =>
  Promise.all(store.getState().kept.map(async (entry) => (await openKept(store, entry)).plan));

test("after a backup, a new course and two wrong restores, the newest plan comes back as it was", async () => {
  const { store } = await openStore(JUNIOR);
  await store.setAppearance("dark");
  await (await prepareBackup(store)).confirm();
  await store.edit(saveCourse(courseDraft({ title: "Newest" })));
  const { plan, device } = await onDisk();
  await restore(store, fromFile("retakes"));
  await restore(store, fromFile("exact-half"));
  const restored = await onDisk();
  expect(restored.device).toMatchObject({ appearance: "dark", changedSinceBackup: false });
  expect(restored.kept.map(({ inBackup }) => inBackup)).toEqual([false, true]);

  await goBack(store, restored.kept[0]);
  expect(await onDisk()).toMatchObject({ plan, device: { ...device, undoRestoreId: 2 } });
  expect(await keptPlans(store)).toEqual([fromFile("retakes"), fromFile("exact-half")]);
  await goBack(store, store.getState().kept[1]);
  expect(await onDisk()).toMatchObject({ plan: restored.plan, device: restored.device });
});

test("“Undo restore” leads to what the last restore replaced, until it is used", async () => {
  const { store } = await openStore(JUNIOR);
  const offered = () => planBeforeRestore(store.getState());
  await restore(store, fromFile("retakes"));
  await goBack(store, offered()!);
  expect(store.getState().plan).toEqual(JUNIOR);
  expect(offered()).toBeUndefined();

  await restore(store, planOf({}));
  expect(offered()).toBeDefined();
  await restore(store, fromFile("exact-half"));
  expect(offered()).toBeUndefined();
});

test.each([
  ["an untouched plan isn't", planOf({}), 0],
  ["a plan of only semesters is", planOf({ semesters: [{}] }), 1],
  ["a plan of only a changed scale is", planOf({ scale: [["A", 9]] }), 1],
  ["a plan of only the degree's hours is", planOf({ preferences: { degreeHours: 120 } }), 1],
])("%s kept", async (_, plan, kept) => {
  await restore((await openStore(plan)).store, JUNIOR);
  expect((await onDisk()).kept).toHaveLength(kept);
});

test("a plan that is already kept is kept once, whatever Hide says", async () => {
  const { store } = await openStore();
  for (const name of ["junior", "retakes", "junior"]) await restore(store, fromFile(name));
  await store.edit(setHideTaken(true));
  await restore(store, fromFile("exact-half"));
  expect((await keptPlans(store)).map(({ courses }) => courses)).toEqual([
    fromFile("retakes").courses,
    JUNIOR.courses,
  ]);
  expect(planBeforeRestore(store.getState())).toBe(store.getState().kept[1]);
});

test("of ten, the oldest in a backup makes room, and only then the oldest of all", async () => {
  const { store } = await openStore();
  const leavers = [];
  for (let degreeHours = 1; degreeHours <= 13; degreeHours++) {
    await store.edit(setPreferences({ degreeHours }));
    if ([4, 7].includes(degreeHours)) await (await prepareBackup(store)).confirm();
    const { leaving, commit } = await prepareRestore(store, fromFile("exact-half"));
    if (leaving)
      leavers.push([
        (await openKept(store, leaving)).plan.preferences.degreeHours,
        leaving.inBackup,
      ]);
    await commit();
  }
  expect(leavers).toEqual([
    [4, true],
    [7, true],
    [1, false],
  ]);
  await goBack(store, store.getState().kept[0]);
  expect((await keptPlans(store)).map(({ preferences }) => preferences.degreeHours)).toEqual([
    3,
    5,
    6,
    8,
    9,
    10,
    11,
    12,
    13,
    null,
  ]);
});

test("a restore is refused where the plan changed after the student was asked", async () => {
  const { store } = await openStore(JUNIOR);
  const { commit } = await prepareRestore(store, fromFile("retakes"));
  await store.edit(deleteCourse("c1"));
  await expect(commit()).rejects.toThrow(OvertakenError);
  expect((await onDisk()).plan.courses).toHaveLength(38);
});

test("a flawed plan that a restore replaces still opens, with its damage named", async () => {
  await restore((await openStore(fromFile("exact-half"))).store, JUNIOR);
  await runSql("UPDATE courses SET grade = 'J' WHERE id = 'c4'");
  const { error, launch } = await relaunch();
  await restore(error!.keeper, fromFile("retakes"));
  expect(launch.state.getState().stage).toBe("open");

  const { store } = await relaunch();
  const { damage, commit } = await prepareReturn(store, planBeforeRestore(store.getState())!);
  expect(damage).toMatchObject([{ found: "J", record: { name: "MATH 151 Calculus I" } }]);
  await commit();
  expect((await onDisk()).plan.courses).toEqual(
    JUNIOR.courses.map((course) => (course.id === "c4" ? { ...course, grade: null } : course)),
  );
  expect(await keptPlans(store)).toEqual([fromFile("exact-half"), fromFile("retakes")]);
});

test("through random edits, backups, restores and returns, no plan that is in no backup goes unnamed", async () => {
  const workOf = (plan: Plan) =>
    backupOf(withPreferences(plan, { hideTaken: false, lastBackupAt: null }));
  const round = fc.record({
    edits: fc.array(anyEdit, { maxLength: 4 }),
    backup: fc.constantFrom(
      "none",
      "none",
      "none",
      "none",
      "cancelled",
      "saved",
      "savedThenUndone",
    ),
    then: fc.constantFrom("restore", "restore", "restore", "restore", "return", "undo", "restart"),
    which: fc.nat(),
  });
  let named = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 30, maxLength: 40 }), async (rounds) => {
      let { store, files } = await openStore();
      const backups = [caseText("exact-half"), caseText("degree-total")];
      const backedUp = new Set(backups.map((text) => workOf(openBackup(text).plan)));
      let kept: string[] = [];

      for (const { edits, backup, then, which } of rounds) {
        let undo;
        for (const edit of edits) {
          undo = await store
            .edit(edit)
            .catch((error) => void expect(error).toBeInstanceOf(RefusedError));
        }
        if (backup !== "none") {
          const prepared = await prepareBackup(store);
          await prepared.share();
          if (backup !== "cancelled") {
            await prepared.confirm();
            backups.push(files.stored.get(files.shared.at(-1)!)!);
            backedUp.add(workOf(openBackup(backups.at(-1)!).plan));
          }
          if (backup === "savedThenUndone") await undo?.();
        }

        const state = store.getState();
        const owed = new Set(isEmptyPlan(state.plan) ? kept : [...kept, workOf(state.plan)]);
        const target = then === "undo" ? planBeforeRestore(state) : nth(state.kept, which);
        if (then === "restart") ({ store, files } = await relaunch());
        else if (then === "restore") {
          const { leaving, commit } = await prepareRestore(
            store,
            openBackup(nth(backups, which)).plan,
          );
          if (leaving && !leaving.inBackup)
            named += Number(owed.delete(kept[state.kept.indexOf(leaving)]));
          await commit();
        } else if (target) await goBack(store, target);

        kept = (await keptPlans(store)).map(workOf);
        const reachable = new Set([...backedUp, ...kept, workOf(store.getState().plan)]);
        expect([...owed].filter((work) => !reachable.has(work))).toEqual([]);
        expect(kept.length).toBe(Math.min(10, new Set(kept).size));
      }
    }),
    { numRuns: 12, unbiased: true },
  );
  expect(named).toBeGreaterThan(0);
});
