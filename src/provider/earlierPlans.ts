import { mendPlan, type Mended } from "../domain/backup/mendPlan";
import { readOutline } from "../domain/backup/readBackup";
import { workIn, writeBackup } from "../domain/backup/writeBackup";
import { isEmptyPlan } from "../domain/newPlan";
import type { KeptEntry, KeptPlan, Stored } from "../interfaces/repository";
import type { PlanKeeper } from "./planStore";

export const KEPT_PLANS = 10;

/** The plan that "Undo restore" goes back to, while it is on offer. */
export const planBeforeRestore = ({ kept, device }: Stored) =>
  kept.find((entry) => entry.id === device.undoRestoreId);

async function findKept(keeper: PlanKeeper, kept: readonly KeptEntry[], backupText: string) {
  const work = workIn(backupText);
  for (const entry of kept) {
    if (workIn(await keeper.readKept(entry.id)) === work) return entry;
  }
  return undefined;
}

/** Keeps a plan that is being replaced, unless it is empty. One that is kept already moves up. */
export async function keepCurrent(
  keeper: PlanKeeper,
  { plan, device, kept }: Stored,
): Promise<{ keep: KeptPlan[]; drop: number[] }> {
  if (isEmptyPlan(plan)) return { keep: [], drop: [] };
  const replacedAt = keeper.services.now();
  const backupText = writeBackup({ plan, exportedAt: replacedAt });
  const twin = await findKept(keeper, kept, backupText);
  const inBackup =
    !!twin?.inBackup || (plan.preferences.lastBackupAt !== null && !device.changedSinceBackup);
  return {
    keep: [{ id: (kept.at(-1)?.id ?? 0) + 1, replacedAt, inBackup, backupText }],
    drop: twin ? [twin.id] : [],
  };
}

/** A damaged value doesn't shut an earlier plan: it opens with a stand-in, and the damage named. */
export const openKept = async (keeper: PlanKeeper, { id }: KeptEntry): Promise<Mended> =>
  mendPlan(readOutline(await keeper.readKept(id)).plan);

/** Works out going back. The current plan takes the earlier one's place, so none has to make room. */
export async function prepareReturn(keeper: PlanKeeper, entry: KeptEntry) {
  const basis = await keeper.settled();
  const { plan, damage } = await openKept(keeper, entry);
  const { keep, drop } = await keepCurrent(keeper, basis);

  let { undoRestoreId } = basis.device;
  if (undoRestoreId === entry.id) undoRestoreId = null;
  else if (undoRestoreId === drop[0]) undoRestoreId = keep[0]?.id ?? null;
  const changedSinceBackup = !entry.inBackup || damage.length > 0;
  const device = { ...basis.device, changedSinceBackup, undoRestoreId };

  return {
    plan,
    damage,
    keepsCurrent: keep.length > 0,
    commit: () => keeper.replaceAll({ plan, device, keep, drop: [...drop, entry.id] }, basis),
  };
}
