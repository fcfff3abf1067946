import { disk } from "../../test/doubles/expoSqlite";
import { memoryStorage } from "../../test/fakes/memoryStorage";
import { casePlan } from "../../test/support/cases";
import { courseDraft, edited } from "../../test/support/plans";
import { changesBetween } from "../domain/changes";
import { saveCourse } from "../domain/edits/courses";
import { deleteGroup, saveGroup } from "../domain/edits/groups";
import { deleteLetter, saveLetter } from "../domain/edits/scale";
import { deleteSemester, saveSemester } from "../domain/edits/semesters";
import { sqliteStorage } from "../services/database/sqliteStorage";
import { NEW_DEVICE, type PlanRepository } from "./repository";

const [JUNIOR, RETAKES] = [casePlan("junior"), casePlan("retakes")];
const DEVICE = { appearance: "dark", changedSinceBackup: true } as const;
const KEPT = { replacedAt: 5, backupText: '{\n  "kept": true\n}', changedSinceBackup: true };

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
    expect(await reopened.list()).toEqual({ plan: JUNIOR, device: NEW_DEVICE, keptAt: null });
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
    expect(await repository.list()).toEqual({ plan, device: DEVICE, keptAt: null });
  });

  test("replaces everything, and sets, leaves or clears the kept plan", async () => {
    await repository.replaceAll(RETAKES, DEVICE, KEPT);
    expect(await repository.list()).toEqual({ plan: RETAKES, device: DEVICE, keptAt: 5 });
    await repository.replaceAll(JUNIOR, DEVICE);
    expect(await repository.readKept()).toEqual(KEPT);
    await repository.replaceAll(JUNIOR, DEVICE, null);
    expect(await repository.readKept()).toBeNull();
  });

  test("a failed write names its fault and changes nothing", async () => {
    storage.failNextWrite();
    await expect(repository.replaceAll(RETAKES, DEVICE, KEPT)).rejects.toMatchObject({
      fault: "full",
    });
    expect(await repository.list()).toEqual({ plan: JUNIOR, device: NEW_DEVICE, keptAt: null });
  });

  test("starts over with a plan that later launches find", async () => {
    await storage.startOver(RETAKES);
    expect((await (await storage.open(() => JUNIOR)).list()).plan).toEqual(RETAKES);
  });
});
