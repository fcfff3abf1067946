import { inOrder } from "../../src/domain/order";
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
  let kept: KeptPlan | null = null;
  let failing = false;

  function beginWrite() {
    if (!failing) return;
    failing = false;
    throw new StorageError("full", "Failed on demand");
  }

  const repository: PlanRepository = {
    list: async () => ({ plan: inOrder(plan), device, keptAt: kept?.replacedAt ?? null }),
    readKept: async () => kept,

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

    async replaceAll(newPlan, newDevice, newKept = kept) {
      beginWrite();
      [plan, device, kept] = [newPlan, newDevice, newKept];
    },
  };

  return {
    failNextWrite: () => void (failing = true),
    async open(firstPlan) {
      plan ??= firstPlan();
      return repository;
    },
    async startOver(newPlan) {
      await repository.replaceAll(newPlan, NEW_DEVICE, null);
      return repository;
    },
  };
}
