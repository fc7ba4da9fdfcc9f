import type {ItemEdit, ListItem} from './list';

type Placed = Pick<ListItem, 'id' | 'position'>;

export const byPosition = (a: Placed, b: Placed) =>
  a.position - b.position || (a.id < b.id ? -1 : 1);

/** The id adds a fraction, so what two phones append doesn't share a place. */
export const positionAfter = (last: number, id: string) =>
  Math.floor(last) + 1 + (parseInt(id.slice(0, 4), 16) || 0) / 0x10000;

/**
 * Moving an item changes its position alone. Only when its new neighbours have
 * no number left between them is the whole list numbered again.
 */
export function editsToMove(
  items: Placed[],
  id: string,
  places: number,
): ItemEdit[] {
  const from = items.findIndex(item => item.id === id);
  const others = items.filter(item => item.id !== id);
  const index = Math.max(0, Math.min(from + places, others.length));
  if (from < 0 || index === from) {
    return [];
  }
  const above = others[index - 1]?.position;
  const below = others[index]?.position;
  const low = above ?? (below ?? 0) - 2;
  const high = below ?? low + 2;
  const position = (low + high) / 2;
  return low < position && position < high
    ? [{id, position}]
    : [...others.slice(0, index), {id}, ...others.slice(index)].map(
        (item, place) => ({id: item.id, position: place}),
      );
}
