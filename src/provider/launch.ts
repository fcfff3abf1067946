import { createStore, type StoreApi } from "zustand/vanilla";
import { mendPlan } from "../domain/backup/mendPlan";
import { newPlan } from "../domain/newPlan";
import type { PlanRepository, Replacement, Stored } from "../interfaces/repository";
import type { Services } from "../interfaces/services";
import { createPlanStore, type PlanKeeper, type PlanStore } from "./planStore";

type LaunchState =
  { stage: "opening" } | { stage: "open"; store: PlanStore } | { stage: "failed"; error: unknown };

export interface Launch {
  services: Services;
  state: StoreApi<LaunchState>;
  /** Puts `contents` in a new database and opens that, for when the old one is damaged. */
  startOver(contents: Replacement): Promise<void>;
}

/** The stored plan can be read, but breaks the rules. No figure is shown until it is mended. */
export class FlawedPlanError extends Error {
  readonly stored: Stored;
  /** It writes to a new database, which takes over the earlier plans. */
  readonly keeper: PlanKeeper;

  constructor(stored: Stored, keeper: PlanKeeper) {
    super("The stored plan is flawed");
    this.stored = stored;
    this.keeper = keeper;
  }
}

/** Starts opening the database at once, so that the wait overlaps React's own start. */
export function startLaunch(services: Services): Launch {
  const state = createStore<LaunchState>(() => ({ stage: "opening" }));
  const startOver = (contents: Replacement) => services.storage.startOver(contents).then(adopt);

  const successorOf = ({ readKept }: PlanRepository, stored: Stored): PlanKeeper => ({
    services,
    settled: async () => stored,
    readKept,
    async replaceAll({ plan, device, keep = [], drop = [] }) {
      const carried = [];
      for (const entry of stored.kept.filter(({ id }) => !drop.includes(id))) {
        carried.push({ ...entry, backupText: await readKept(entry.id) });
      }
      await startOver({ plan, device, keep: [...carried, ...keep] });
    },
  });

  async function adopt(repository: PlanRepository): Promise<void> {
    const { isUnsound, ...stored } = await repository.list();
    const { plan, damage } = mendPlan(stored.plan);
    const successor = successorOf(repository, stored);
    if (damage.length > 0) throw new FlawedPlanError(stored, successor);
    if (isUnsound) return successor.replaceAll({ plan, device: stored.device }, stored);
    const store = createPlanStore(services, repository, { ...stored, plan });
    state.setState({ stage: "open", store }, true);
  }

  services.storage
    .open(() => newPlan(services.newId))
    .then(adopt)
    .catch((error: unknown) => state.setState({ stage: "failed", error }, true));

  return { services, state, startOver };
}
