import {Refusal} from '../refusal';
import {
  MAX_ITEMS_IN_ALL,
  MAX_LIST_ITEMS,
  MAX_LISTS,
  type ItemFields,
  type ListWithItems,
} from './list';
import {flawOfItem} from './schemas';

/** Throws unless `added` more items fit in `target`, which is null for a new list. */
export function checkRoom(
  lists: ListWithItems[],
  target: ListWithItems | null,
  added: number,
) {
  if (!target && lists.length >= MAX_LISTS) {
    throw new Refusal('lists.refusals.tooManyLists', {max: MAX_LISTS});
  }
  if ((target?.items.length ?? 0) + added > MAX_LIST_ITEMS) {
    throw new Refusal('lists.refusals.tooManyItems', {max: MAX_LIST_ITEMS});
  }
  if (
    lists.reduce((sum, {items}) => sum + items.length, added) > MAX_ITEMS_IN_ALL
  ) {
    throw new Refusal('lists.refusals.tooManyItemsInAll', {
      max: MAX_ITEMS_IN_ALL,
    });
  }
}

/** Throws now for what the server would refuse once there is a signal. */
export function checkItems(items: Partial<ItemFields>[]) {
  for (const item of items) {
    const flaw = flawOfItem(item);
    if (flaw) {
      throw new Refusal(flaw.code, flaw.params);
    }
  }
}
