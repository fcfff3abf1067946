import { casePlan } from "../../test/support/cases";
import { onDisk, openStore } from "../../test/support/openStore";
import { NOW, planOf } from "../../test/support/plans";
import { deleteCourse } from "../domain/edits/courses";
import { setHideTaken } from "../domain/edits/preferences";
import { causeOf } from "../features/editing/causes";
import { NEW_DEVICE } from "../interfaces/repository";
import { isBackupDue, prepareBackup } from "./backingUp";
import { ReadBackError } from "./errors";

const JUNIOR = casePlan("junior");

async function card() {
  const { plan, device } = await onDisk();
  return { savedAt: plan.preferences.lastBackupAt, changed: device.changedSinceBackup };
}

test("sharing stamps nothing: only the student's yes does", async () => {
  const { store } = await openStore(JUNIOR);
  const backup = await prepareBackup(store);
  await backup.share();
  expect((await card()).savedAt).toBeNull();
  await backup.confirm();
  expect(await card()).toEqual({ savedAt: NOW + 1, changed: false });
});

test("an edit counts as a change since the backup, but not a view setting or an edit undone", async () => {
  const { store } = await openStore(JUNIOR);
  await (await prepareBackup(store)).confirm();
  await store.edit(setHideTaken(true));
  await store.setAppearance("dark");
  expect((await card()).changed).toBe(false);
  const undo = await store.edit(deleteCourse("c1"));
  expect((await card()).changed).toBe(true);
  await undo();
  expect((await card()).changed).toBe(false);
});

test("an edit that lands after the file was written isn't counted as backed up", async () => {
  const { store } = await openStore(JUNIOR);
  const backup = await prepareBackup(store);
  await store.edit(deleteCourse("c1"));
  await backup.confirm();
  expect((await card()).changed).toBe(true);
});

test.each(["write", "read"] as const)("a failed %s stops the backup", async (step) => {
  const { store, files } = await openStore(JUNIOR);
  files.failing = step;
  await expect(prepareBackup(store)).rejects.toThrow(`Could not ${step}`);
});

test.each([
  "java.io.IOException: write failed: ENOSPC (No space left on device)",
  "The file couldn’t be saved because there isn’t enough space.",
])("a backup that fails with “%s” is put down to full storage", (message) => {
  expect(causeOf(new Error(message))).toMatch(/^This device's storage is full/);
});

test("a file that was silently cut short is caught, in the cache and in a folder", async () => {
  const { store, files } = await openStore(JUNIOR);
  const backup = await prepareBackup(store);
  files.truncates = true;
  await expect(backup.saveToFolder!()).rejects.toThrow(ReadBackError);
  await expect(prepareBackup(store)).rejects.toThrow(ReadBackError);
});

test("a cancelled folder picker saves nothing", async () => {
  const { store, files } = await openStore(JUNIOR);
  files.folder = null;
  expect(await (await prepareBackup(store)).saveToFolder!()).toBe(false);
});

test.each([
  [9, null, true, false],
  [10, null, true, true],
  [10, 29, true, false],
  [10, 30, true, true],
  [10, 400, false, false],
  [9, 30, true, false],
])(
  "with %i courses, a backup %s days old and changed: %s, a reminder is due: %s",
  (courses, days, changedSinceBackup, due) => {
    const plan = planOf({
      courses: Array(courses).fill({}),
      preferences: { lastBackupAt: days && NOW - days * 86_400_000 },
    });
    expect(
      isBackupDue({ plan, device: { ...NEW_DEVICE, changedSinceBackup }, kept: [] }, NOW),
    ).toBe(due);
  },
);
