import { newPlan } from "../../src/domain/newPlan";
import { inOrder } from "../../src/domain/order";
import type { Plan } from "../../src/domain/records";
import { startLaunch, type FlawedPlanError } from "../../src/provider/launch";
import type { PlanKeeper, PlanStore } from "../../src/provider/planStore";
import { prepareRestore } from "../../src/provider/restoring";
import { sqliteStorage } from "../../src/services/database/sqliteStorage";
import { disk, openDatabaseAsync } from "../doubles/expoSqlite";
import { fakeServices } from "../fakes";
import { counter, NOW } from "./plans";

export const openSqlite = (firstPlan = newPlan(counter("e"))) =>
  sqliteStorage.open(() => firstPlan);

/** What a restart would find. */
export async function onDisk() {
  const stored = await (await openSqlite()).list();
  return { ...stored, plan: inOrder(stored.plan) };
}

/** Starts the app on what the disk holds. It gives a store, or the error that it stopped at. */
export async function relaunch() {
  let time = NOW;
  const services = { ...fakeServices(), storage: sqliteStorage, now: () => ++time };
  const launch = startLaunch(services);
  const state = await new Promise<object>((resolve) => launch.state.subscribe(resolve));
  return {
    ...(state as { store: PlanStore; error?: FlawedPlanError }),
    launch,
    files: services.files,
  };
}

export const runSql = async (sql: string) =>
  (await openDatabaseAsync("pennant-1.db")).execAsync(sql);

export const restore = async (keeper: PlanKeeper, plan: Plan) =>
  (await prepareRestore(keeper, plan)).commit();

/** A store on a new, real database that holds `plan`, with files in memory. */
export async function openStore(plan?: Plan) {
  disk.wipe();
  await openSqlite(plan);
  const { error, ...opened } = await relaunch();
  if (error) throw error;
  return opened;
}
