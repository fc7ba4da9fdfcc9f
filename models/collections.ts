export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export const unique = <Item>(items: readonly Item[]) => [...new Set(items)];

export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export const indexById = <Item extends {id: string}>(
  items: readonly Item[],
): Partial<Record<string, Item>> =>
  Object.fromEntries(items.map(item => [item.id, item]));

/** The fields of `after` that differ from `before`, so a save spares the rest. */
export const changedFields = <Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[key as keyof Fields]),
    ),
  ) as Partial<Fields>;
