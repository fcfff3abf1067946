import { useShallow } from "zustand/react/shallow";
import type { Plan } from "../../domain/records";
import type { Statistics } from "../../domain/statistics/statistics";
import type { PlanState } from "../../provider/planStore";
import { usePlan } from "../../provider/usePlan";
import type { Rows } from "./listRows";

/**
 * A list that is given only its keys, while each row reads its own item.
 * An edit then redraws the rows that it changed, and the list only if their order changed.
 */
export function keyedList<Heading>(build: (plan: Plan, statistics: Statistics) => Rows<Heading>) {
  let last: (Rows<Heading> & { plan: Plan }) | undefined;

  return function rowsIn({
    plan,
    statistics,
  }: Pick<PlanState, "plan" | "statistics">): Rows<Heading> {
    if (last?.plan === plan) return last;
    const [known, { keys, itemAt }] = [last?.keys, build(plan, statistics)];
    const sameOrder = known?.length === keys.length && known.every((key, at) => key === keys[at]);
    last = { plan, itemAt, keys: sameOrder ? known : keys };
    return last;
  };
}

export const useKeys = (rowsIn: (state: PlanState) => Rows) =>
  usePlan((state) => rowsIn(state).keys);

export function useItem<Heading>(rowsIn: (state: PlanState) => Rows<Heading>, key: string) {
  return usePlan(
    useShallow((state) => {
      const { keys, itemAt } = rowsIn(state);
      return itemAt(keys.indexOf(key));
    }),
  );
}

export const ownKey = (key: string) => key;
