import { readFileSync } from "node:fs";
import { disk } from "../../../test/doubles/expoSqlite";
import { casePlan, fixturePath } from "../../../test/support/cases";
import { onDisk, openSqlite, relaunch, runSql } from "../../../test/support/openStore";
import { planOf } from "../../../test/support/plans";
import { readBackup } from "../../domain/backup/readBackup";
import { writeBackup } from "../../domain/backup/writeBackup";
import type { Plan } from "../../domain/records";
import { UNUSED } from "../../domain/storedFields";
import { NEW_DEVICE } from "../../interfaces/repository";
import { openKept, planBeforeRestore } from "../../provider/earlierPlans";
import { toStorageError } from "./faults";
import { MIGRATIONS } from "./migrations";
import { sqliteStorage } from "./sqliteStorage";

const FIRST = "pennant-1.db";
const JUNIOR = casePlan("junior");
const overwrite = (from: number, name = FIRST) =>
  disk.put(name, disk.bytes(name).fill(88, from, from + 4096));
const startOver = (plan: Plan) => sqliteStorage.startOver({ plan, device: NEW_DEVICE });
const commitsToFirst = () => disk.log.filter(({ name, sql }) => name === FIRST && sql === "COMMIT");

beforeEach(disk.wipe);

const UNUSED_PREFERENCES = {
  degreeHours: null,
  gpaDecimals: 2,
  gpaRounding: "round",
  goalGpa: null,
};

test("first launch seeds the 12 letters and nothing else", async () => {
  const { scale, ...rest } = (await onDisk()).plan;
  expect(scale.map(({ letter, points }) => `${letter} ${points}`).join(", ")).toBe(
    "A 4, A- 3.67, B+ 3.33, B 3, B- 2.67, C+ 2.33, C 2, C- 1.67, D+ 1.33, D 1, D- 0.67, F 0",
  );
  expect(rest).toEqual({
    groups: [],
    semesters: [],
    courses: [],
    preferences: { hideTaken: false, scaleVersion: 1, lastBackupAt: null, ...UNUSED_PREFERENCES },
  });
});

test("a first launch that fails at any statement leaves the next one a clean start", async () => {
  await openSqlite();
  for (let at = disk.log.length - 1; at >= 0; at--) {
    disk.wipe();
    disk.failAt(at);
    await expect(openSqlite()).rejects.toMatchObject({ fault: "full" });
    expect((await onDisk()).plan.scale).toHaveLength(12);
  }
});

test("every possible points value comes back exactly", async () => {
  const plan = planOf({ scale: Array.from({ length: 10_001 }, (_, at) => [`L${at}`, at / 1000]) });
  expect((await (await openSqlite(plan)).list()).plan.scale).toEqual(plan.scale);
});

test("foreign keys are on", async () => {
  const repository = await openSqlite(JUNIOR);
  await expect(repository.write({ groups: { save: [], delete: ["major"] } })).rejects.toThrow(
    "FOREIGN KEY",
  );
});

describe("the frozen formats", () => {
  const text = readFileSync(fixturePath("released/backup-v1.json"), "utf8");
  const { groups, semesters, courses, scale, preferences } = JSON.parse(text);
  const plan = {
    groups: groups.map((group: object) => ({ isMenu: false, ...group })),
    semesters,
    scale,
    preferences: { ...UNUSED_PREFERENCES, ...preferences },
    courses: courses.map((course: object) => ({ isReplaced: false, alsoGroupIds: [], ...course })),
  };

  const install = (version: number) =>
    disk.put(FIRST, readFileSync(fixturePath(`released/database-v${version}.db`)));

  test("backup 1 opens whole", () => {
    expect(readBackup(text).plan).toEqual(plan);
  });

  test.each([1, 2])("database %i opens whole, with the plan that it kept", async (version) => {
    await install(version);
    const { store } = await relaunch();
    expect(await onDisk()).toEqual({
      plan,
      device: { appearance: "dark", changedSinceBackup: true, undoRestoreId: 1 },
      kept: [{ id: 1, replacedAt: 1799064000000, inBackup: true }],
    });
    expect(store.getState().plan).toEqual(plan);
    expect(await openKept(store, planBeforeRestore(store.getState())!)).toEqual({
      plan: casePlan("retakes"),
      damage: [],
    });
  });

  test("a plan that uses no optional key is written exactly as backup 1 was", async () => {
    await install(2);
    const { exportedAt } = JSON.parse(text);
    expect(writeBackup({ plan: (await onDisk()).plan, exportedAt })).toBe(text);
  });

  const everyKey = readFileSync(fixturePath("released/backup-v1-every-key.json"), "utf8");

  test("the backup with every optional key opens whole, and is written the same again", () => {
    for (const key of Object.keys(UNUSED)) expect(everyKey).toContain(`"${key}":`);
    expect(writeBackup(readBackup(everyKey))).toBe(everyKey);
  });

  test("database 3 opens whole, with its earlier plans", async () => {
    await install(3);
    const { store } = await relaunch();
    const { plan: opened, device, kept } = store.getState();
    expect(opened).toEqual(readBackup(everyKey).plan);
    expect(device).toEqual({ appearance: "dark", changedSinceBackup: true, undoRestoreId: 2 });
    expect(kept.map(({ inBackup }) => inBackup)).toEqual([true, false]);
    expect((await openKept(store, kept[0])).plan).toEqual(casePlan("retakes"));
    expect((await openKept(store, kept[1])).plan).toEqual(casePlan("two-of-nine"));
  });

  test("database 1 with any one page ruined is not migrated", async () => {
    await install(1);
    for (let page = disk.bytes(FIRST).length - 4096; page >= 0; page -= 4096) {
      await install(1);
      await overwrite(page);
      await expect(onDisk()).rejects.toMatchObject({ fault: "damaged" });
    }
    expect(commitsToFirst()).toEqual([]);
  });

  test("database 1 goes through a later migration whole, or not at all", async () => {
    await install(1);
    const migrations = MIGRATIONS as string[];
    const addColumn = "ALTER TABLE courses ADD COLUMN room TEXT;";
    try {
      migrations.push(`${addColumn} DELETE FROM courses; NOT SQL`);
      await expect(openSqlite()).rejects.toThrow("syntax error");
      migrations.splice(-1, 1, addColumn);
      expect((await onDisk()).plan).toEqual(plan);
      await expect(runSql("SELECT room FROM courses")).resolves.toBeUndefined();
    } finally {
      migrations.pop();
    }
  });
});

describe("a database that won't open", () => {
  beforeEach(() => openSqlite(JUNIOR));

  test.each([
    ["a newer version", "newer", () => runSql("PRAGMA user_version = 99")],
    ["a ruined header", "damaged", () => overwrite(0)],
    ["its end cut off", "damaged", () => disk.put(FIRST, disk.bytes(FIRST).slice(0, 20_000))],
    ["its version lost", "damaged", () => runSql("PRAGMA user_version = 0")],
    ["its version lowered", "damaged", () => runSql("PRAGMA user_version = 2")],
    ["a version below zero", "damaged", () => runSql("PRAGMA user_version = -1")],
    ["a table gone", "damaged", () => runSql("DROP TABLE courses")],
    ["its scale gone", "damaged", () => runSql("DELETE FROM scale")],
  ])("with %s is reported as %s, and left untouched", async (_, fault, spoil) => {
    await spoil();
    disk.log = [];
    await expect(onDisk()).rejects.toMatchObject({ fault });
    expect(commitsToFirst()).toEqual([]);
  });

  test("with any one page ruined never shows part of a plan", async () => {
    // A free page holds nothing to ruin.
    await runSql("VACUUM");
    const sound = disk.bytes(FIRST);
    for (let page = 0; page < sound.length; page += 4096) {
      await disk.put(FIRST, sound);
      await overwrite(page);
      await expect(onDisk()).rejects.toMatchObject({ fault: "damaged" });
    }
  });

  test("is succeeded by a new one each time, and never overwritten", async () => {
    await overwrite(0);
    disk.log = [];
    await startOver(casePlan("retakes"));
    await overwrite(0, "pennant-2.db");
    await expect(onDisk()).rejects.toMatchObject({ fault: "damaged" });
    await startOver(JUNIOR);
    expect((await onDisk()).plan).toEqual(JUNIOR);
    expect(commitsToFirst()).toEqual([]);
  });

  test("is not brought back by a successor that lost its version", async () => {
    await startOver(casePlan("retakes"));
    await disk.put("pennant-2.db", disk.bytes("pennant-2.db").fill(0, 60, 64));
    await expect(onDisk()).rejects.toMatchObject({ fault: "damaged" });
  });

  test("is still reported, and not shown as empty, after a failed attempt to start over", async () => {
    await overwrite(0);
    disk.failAt(6);
    await expect(startOver(JUNIOR)).rejects.toMatchObject({ fault: "full" });
    await expect(onDisk()).rejects.toMatchObject({ fault: "damaged" });
  });
});

test.each([
  ["Error code 14: unable to open database file", "full"],
  ["Error: sqlite3_open_v2", "full"],
  ["Error code 13: database or disk is full", "full"],
  ["RuntimeError: Aborted(both async and sync fetching of the wasm failed)", "notLoaded"],
])("“%s” is known as %s", (message, fault) => {
  expect(toStorageError(new Error(message)).fault).toBe(fault);
});
