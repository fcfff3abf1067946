import { newPlan } from "../../src/domain/newPlan";
import type { Plan } from "../../src/domain/records";
import { createPlanStore } from "../../src/provider/planStore";
import { sqliteStorage } from "../../src/services/database/sqliteStorage";
import { disk } from "../doubles/expoSqlite";
import { fakeServices } from "../fakes";
import { counter, NOW } from "./plans";

export const openSqlite = (firstPlan = newPlan(counter("e"))) =>
  sqliteStorage.open(() => firstPlan);

/** What a restart would find. */
export const onDisk = async () => (await openSqlite()).list();

/** A store on a new, real database that holds `plan`, with files in memory. */
export async function openStore(plan?: Plan) {
  disk.wipe();
  let time = NOW;
  const services = { ...fakeServices(), storage: sqliteStorage, now: () => ++time };
  return { store: await createPlanStore(services, await openSqlite(plan)), files: services.files };
}
