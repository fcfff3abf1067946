import { announce } from "../../components/access/announce";
import type { Edit } from "../../domain/edits/edit";
import { planAfter } from "../../domain/forecast";
import type { Plan } from "../../domain/records";
import type { PlanStore } from "../../provider/planStore";
import { runEdit } from "../editing/runEdit";

/** Saves a move. Its notice says where the row went, and offers Undo. */
export function runMove(store: PlanStore, move: Edit, placeIn: (plan: Plan) => string): void {
  const { plan } = store.getState();
  const after = planAfter(plan, move);
  if (after === plan) announce(placeIn(plan));
  else void runEdit(store, move, placeIn(after));
}
