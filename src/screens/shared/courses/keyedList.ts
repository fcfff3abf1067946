import { useShallow } from "zustand/react/shallow";
import type { Plan } from "../../../domain/records";
import type { Statistics } from "../../../domain/statistics/statistics";
import type { PlanState } from "../../../provider/planStore";
import { usePlan } from "../../../provider/usePlan";
import type { Rows } from "./listRows";

/**
 * A list that is given only its keys, while each row reads its own item.
 * An edit then redraws the rows that it changed, and the list only if their order changed.
 */
export function keyedList<Heading>(build: (plan: Plan, statistics: Statistics) => Rows<Heading>) {
  let last: (Rows<Heading> & { plan: Plan }) | undefined;

  function rowsIn({ plan, statistics }: PlanState): Rows<Heading> {
    if (last?.plan === plan) return last;
    const [known, { keys, itemAt }] = [last?.keys, build(plan, statistics)];
    const sameOrder = known?.length === keys.length && known.every((key, at) => key === keys[at]);
    last = { plan, itemAt, keys: sameOrder ? known : keys };
    return last;
  }

  const itemOf = ({ keys, itemAt }: Rows<Heading>, key: string) => itemAt(keys.indexOf(key));

  return {
    rowsIn,
    useKeys: () => usePlan((state) => rowsIn(state).keys),
    useItem: (key: string) => usePlan(useShallow((state) => itemOf(rowsIn(state), key))),
  };
}

export const ownKey = (key: string) => key;
