import { createStore, type StoreApi } from "zustand/vanilla";
import { newPlan } from "../domain/newPlan";
import type { Plan } from "../domain/records";
import type { PlanRepository } from "../interfaces/repository";
import type { Services } from "../interfaces/services";
import { createPlanStore, type PlanStore } from "./planStore";

type LaunchState =
  { stage: "opening" } | { stage: "open"; store: PlanStore } | { stage: "failed"; error: unknown };

export interface Launch {
  services: Services;
  state: StoreApi<LaunchState>;
  /** Puts `plan` in a new database, for when the old one is damaged. */
  startOver(plan: Plan): Promise<void>;
}

/** Starts opening the database at once, so that the wait overlaps React's own start. */
export function startLaunch(services: Services): Launch {
  const state = createStore<LaunchState>(() => ({ stage: "opening" }));

  async function adopt(repository: PlanRepository) {
    state.setState({ stage: "open", store: await createPlanStore(services, repository) }, true);
  }

  services.storage
    .open(() => newPlan(services.newId))
    .then(adopt)
    .catch((error: unknown) => state.setState({ stage: "failed", error }, true));

  return { services, state, startOver: (plan) => services.storage.startOver(plan).then(adopt) };
}
