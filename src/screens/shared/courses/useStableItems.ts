import { useMemo, useState } from "react";

function isAlike<T extends object>(a: T, b: T): boolean {
  for (const field in a) if (a[field] !== b[field]) return false;
  return true;
}

function createReuser<T extends { key: string }>() {
  let known = new Map<string, T>();
  return (items: T[]) => {
    const last = known;
    known = new Map();
    return items.map((item) => {
      const earlier = last.get(item.key);
      const kept = earlier && isAlike(item, earlier) ? earlier : item;
      known.set(item.key, kept);
      return kept;
    });
  };
}

/** Keeps the last render's object for each unchanged item, so that only changed rows redraw. */
export function useStableItems<T extends { key: string }>(items: T[]): T[] {
  const [reuse] = useState(createReuser<T>);
  return useMemo(() => reuse(items), [reuse, items]);
}
