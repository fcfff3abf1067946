import { TABLE_NAMES, type Plan } from "../../src/domain/records";
import {
  NEW_DEVICE,
  StorageError,
  type KeptPlan,
  type PlanRepository,
  type PlanStorage,
} from "../../src/interfaces/repository";

/** The repository in memory. `failNextWrite` makes it throw as a full disk does. */
export function memoryStorage(): PlanStorage & { failNextWrite(): void } {
  let plan: Plan;
  let device = NEW_DEVICE;
  let kept: KeptPlan[] = [];
  let failing = false;

  function beginWrite() {
    if (!failing) return;
    failing = false;
    throw new StorageError("full", "Failed on demand");
  }

  const repository: PlanRepository = {
    list: async () => ({ plan, device, kept: kept.map(({ backupText: _, ...entry }) => entry) }),
    readKept: async (id) => kept.find((one) => one.id === id)?.backupText ?? "",

    async write(changes, newDevice = device) {
      beginWrite();
      for (const table of TABLE_NAMES) {
        const rows = new Map(
          [...plan[table], ...(changes[table]?.save ?? [])].map((row) => [row.id, row]),
        );
        changes[table]?.delete.forEach((id) => rows.delete(id));
        plan = { ...plan, [table]: [...rows.values()] };
      }
      plan = { ...plan, preferences: changes.preferences ?? plan.preferences };
      device = newDevice;
    },

    async replaceAll({ keep = [], drop = [], ...next }) {
      beginWrite();
      ({ plan, device } = next);
      kept = [...kept.filter(({ id }) => !drop.includes(id)), ...keep];
    },
  };

  return {
    failNextWrite: () => void (failing = true),
    async open(firstPlan) {
      plan ??= firstPlan();
      return repository;
    },
    async startOver(contents) {
      await repository.replaceAll({ ...contents, drop: kept.map(({ id }) => id) });
      return repository;
    },
  };
}
