export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Of two that are as common, the one seen first. */
export function commonest<T>(values: readonly T[]): T | undefined {
  const alike = [...groupBy(values, (value) => value).values()];
  return alike.reduce((most, some) => (some.length > most.length ? some : most), [])[0];
}

/** The part of the items that pass the test, from 0 to 1. */
export const shareOf = <T>(items: readonly T[], test: (item: T) => unknown) =>
  items.filter(test).length / Math.max(1, items.length);
