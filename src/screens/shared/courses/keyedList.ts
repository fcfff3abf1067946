import { useShallow } from "zustand/react/shallow";
import type { Plan } from "../../../domain/records";
import type { Statistics } from "../../../domain/statistics/statistics";
import type { PlanState } from "../../../provider/planStore";
import { usePlan } from "../../../provider/usePlan";

/**
 * A list that is given only its keys, while each row reads its own item.
 * An edit then redraws the rows that it changed, and the list only if their order changed.
 */
export function keyedList<Item extends { key: string }>(
  build: (plan: Plan, statistics: Statistics) => Item[],
) {
  let last: { plan: Plan; keys: string[]; items: Map<string, Item> } | undefined;

  function listOf({ plan, statistics }: PlanState) {
    if (last?.plan === plan) return last;
    const items = new Map<string, Item>();
    for (const item of build(plan, statistics)) items.set(item.key, item);
    const [known, keys] = [last?.keys, [...items.keys()]];
    const sameOrder = known?.length === keys.length && known.every((key, at) => key === keys[at]);
    return (last = { plan, items, keys: sameOrder ? known : keys });
  }

  return {
    itemsIn: (state: PlanState) => [...listOf(state).items.values()],
    useKeys: () => usePlan((state) => listOf(state).keys),
    useItem: (key: string) => usePlan(useShallow((state) => listOf(state).items.get(key))),
  };
}

export const ownKey = (key: string) => key;
