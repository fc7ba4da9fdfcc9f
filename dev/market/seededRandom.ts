const MODULUS = 2_147_483_647;

/** The same numbers for the same seed, by the Park–Miller generator. */
export function seededRandom(seed: number) {
  let state = (seed * 7_919_993 + 1) % MODULUS;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (min: number, max: number) => min + next() * (max - min);
  const whole = (min: number, max: number) => Math.floor(between(min, max + 1));
  return {
    next,
    between,
    whole,
    pick: <Item>(items: readonly Item[]) =>
      items[whole(0, items.length - 1)] as Item,
    shuffled: <Item>(items: readonly Item[]) =>
      items
        .map(item => ({item, order: next()}))
        .sort((a, b) => a.order - b.order)
        .map(({item}) => item),
  };
}

export type Random = ReturnType<typeof seededRandom>;
