import { createStore, type StoreApi } from "zustand/vanilla";
import { changesBetween, incidentals, workDiffers } from "../domain/changes";
import { isRefusal, type Edit } from "../domain/edits/edit";
import { withPreferences } from "../domain/edits/preferences";
import type { Plan } from "../domain/records";
import { computeStatistics, type Statistics } from "../domain/statistics/statistics";
import type { Appearance, PlanRepository, Replacement, Stored } from "../interfaces/repository";
import type { Services } from "../interfaces/services";
import { OvertakenError, RefusedError } from "./errors";
import { createWriteQueue } from "./writeQueue";

export interface PlanState extends Stored {
  statistics: Statistics;
  /** Goes up with each change to the student's work, which ends any offer to undo. */
  revision: number;
}

/** What a restore needs of the place that holds the plan. */
export interface PlanKeeper {
  services: Services;
  /** What is stored, once the writes that are under way have ended. */
  settled(): Promise<Stored>;
  readKept(id: number): Promise<string>;
  /** Refused unless `basis`, from which the replacement was worked out, is still what is stored. */
  replaceAll(replacement: Replacement, basis: Stored): Promise<void>;
}

/** Takes an edit back. It is refused once the plan has changed again. */
export type Undo = () => Promise<void>;

/** Actions reject with RefusedError or StorageError, and then the state is as it was. */
export interface PlanStore extends Pick<StoreApi<PlanState>, "getState" | "subscribe">, PlanKeeper {
  edit(edit: Edit): Promise<Undo>;
  setAppearance(appearance: Appearance): Promise<void>;
  /** Records that `saved`, the plan as it stood at `savedAt`, is safe in a backup. */
  markBackedUp(saved: Plan, savedAt: number): Promise<void>;
}

export function createPlanStore(
  services: Services,
  repository: PlanRepository,
  stored: Stored,
): PlanStore {
  const derive = (plan: Plan) => ({ plan, statistics: computeStatistics(plan) });
  const { getState, setState, subscribe } = createStore<PlanState>(() => ({
    ...stored,
    ...derive(stored.plan),
    revision: 0,
  }));
  const enqueue = createWriteQueue();

  /** The state takes the plan only after the transaction commits. */
  async function commit(plan: Plan, knownMark?: boolean) {
    const before = getState();
    const changes = changesBetween(before.plan, plan);
    const changed = workDiffers(before.plan, plan, changes);
    const changedSinceBackup = knownMark ?? (before.device.changedSinceBackup || changed);
    const device =
      changedSinceBackup === before.device.changedSinceBackup
        ? undefined
        : { ...before.device, changedSinceBackup };
    await repository.write(changes, device);
    setState({
      ...(changed ? { ...derive(plan), revision: before.revision + 1 } : { plan }),
      device: device ?? before.device,
    });
  }

  const undoTo = (before: PlanState, revision: number) => () =>
    enqueue(async () => {
      const now = getState();
      if (now.revision !== revision) throw new RefusedError({ refused: "undoExpired" });
      // A backup made since the edit holds the edit, so taking it back is a change.
      const backedUpSince =
        now.plan.preferences.lastBackupAt !== before.plan.preferences.lastBackupAt;
      await commit(
        withPreferences(before.plan, incidentals(now.plan)),
        backedUpSince || before.device.changedSinceBackup,
      );
    });

  return {
    services,
    getState,
    subscribe,

    edit: (edit) =>
      enqueue(async () => {
        const before = getState();
        const next = edit(before.plan, { now: services.now(), newId: services.newId });
        if (isRefusal(next)) throw new RefusedError(next);
        await commit(next);
        return undoTo(before, getState().revision);
      }),

    setAppearance: (appearance) =>
      enqueue(async () => {
        const device = { ...getState().device, appearance };
        await repository.write({}, device);
        setState({ device });
      }),

    markBackedUp: (saved, savedAt) =>
      enqueue(() => {
        const { plan } = getState();
        const changedMeanwhile = workDiffers(saved, plan);
        return commit(withPreferences(plan, { lastBackupAt: savedAt }), changedMeanwhile);
      }),

    replaceAll: (replacement, basis) =>
      enqueue(async () => {
        const current = getState();
        if (current !== basis) throw new OvertakenError();
        await repository.replaceAll(replacement);
        const { plan, device, keep = [], drop = [] } = replacement;
        const kept = [...current.kept.filter(({ id }) => !drop.includes(id)), ...keep].map(
          ({ id, replacedAt, inBackup }) => ({ id, replacedAt, inBackup }),
        );
        setState({ ...derive(plan), device, kept, revision: current.revision + 1 });
      }),

    settled: () => enqueue(async () => getState()),
    readKept: (id) => enqueue(() => repository.readKept(id)),
  };
}
