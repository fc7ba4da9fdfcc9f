/** Used for both products and businesses. */
export const CATEGORIES = [
  'produce',
  'meat',
  'seafood',
  'dairy',
  'bakery',
  'pantry',
  'drinks',
  'cleaning',
  'packaging',
  'hardware',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
