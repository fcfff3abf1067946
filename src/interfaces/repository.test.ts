import { disk } from "../../test/doubles/expoSqlite";
import { memoryStorage } from "../../test/fakes/memoryStorage";
import { casePlan } from "../../test/support/cases";
import { courseDraft, edited } from "../../test/support/plans";
import { changesBetween } from "../domain/changes";
import { saveCourse } from "../domain/edits/courses";
import { deleteGroup, saveGroup } from "../domain/edits/groups";
import { deleteLetter, saveLetter } from "../domain/edits/scale";
import { deleteSemester, saveSemester } from "../domain/edits/semesters";
import { inOrder } from "../domain/order";
import { sqliteStorage } from "../services/database/sqliteStorage";
import { NEW_DEVICE, type PlanRepository } from "./repository";

const [JUNIOR, RETAKES] = [casePlan("junior"), casePlan("retakes")];
const DEVICE = { appearance: "dark", changedSinceBackup: true, undoRestoreId: 1 } as const;
const ENTRY = { id: 1, replacedAt: 5, inBackup: true };
const KEPT = { ...ENTRY, backupText: '{\n  "kept": true\n}' };
const RESTORED = { plan: RETAKES, device: DEVICE, keep: [KEPT] };

async function listed(repository: PlanRepository) {
  const stored = await repository.list();
  return { ...stored, plan: inOrder(stored.plan) };
}

describe.each([
  ["the fake", memoryStorage],
  ["SQLite", () => ({ ...sqliteStorage, failNextWrite: () => disk.failAt(2) })],
])("%s", (_, makeStorage) => {
  let storage: ReturnType<typeof makeStorage>;
  let repository: PlanRepository;

  beforeEach(async () => {
    disk.wipe();
    storage = makeStorage();
    repository = await storage.open(() => JUNIOR);
  });

  test("takes the first plan at first launch only", async () => {
    const reopened = await storage.open(() => RETAKES);
    expect(await listed(reopened)).toEqual({ plan: JUNIOR, device: NEW_DEVICE, kept: [] });
  });

  test("saves and deletes in every table at once", async () => {
    const plan = edited(
      JUNIOR,
      saveGroup({ name: "Minor", requiredHours: 18.5, isMenu: false }),
      deleteGroup("math", "delete"),
      saveSemester({ term: "other", year: 2030, label: "Abroad" }, "f24"),
      deleteSemester("s25"),
      saveCourse(courseDraft({ grade: "P" })),
      saveLetter({ letter: "A+", points: 4.333 }, "e1"),
      deleteLetter("e12"),
    );
    await repository.write(changesBetween(JUNIOR, plan), DEVICE);
    expect(await listed(repository)).toEqual({ plan, device: DEVICE, kept: [] });
  });

  test("replaces everything, and adds, leaves or drops a kept plan", async () => {
    await repository.replaceAll(RESTORED);
    expect(await listed(repository)).toEqual({ plan: RETAKES, device: DEVICE, kept: [ENTRY] });
    await repository.replaceAll({ plan: JUNIOR, device: DEVICE });
    expect(await repository.readKept(1)).toBe(KEPT.backupText);
    await repository.replaceAll({ plan: JUNIOR, device: DEVICE, drop: [1] });
    expect((await repository.list()).kept).toEqual([]);
  });

  test("a failed write names its fault and changes nothing", async () => {
    storage.failNextWrite();
    await expect(repository.replaceAll(RESTORED)).rejects.toMatchObject({
      fault: "full",
    });
    expect(await listed(repository)).toEqual({ plan: JUNIOR, device: NEW_DEVICE, kept: [] });
  });

  test("starts over with a plan that later launches find", async () => {
    await storage.startOver(RESTORED);
    expect(await listed(await storage.open(() => JUNIOR))).toEqual({
      plan: RETAKES,
      device: DEVICE,
      kept: [ENTRY],
    });
  });
});
