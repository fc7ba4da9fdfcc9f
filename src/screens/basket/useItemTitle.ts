import type {ListItem} from '../../../models/lists/list';
import {amountNeeded} from '../../../models/lists/quantity';
import {useFormat} from '../../context/localeContext';

/** An item as the buyer wrote it, with how much of it they need. */
export function useItemTitle() {
  const format = useFormat();
  return (item: ListItem) => {
    const needed = amountNeeded(item);
    return `${item.label} · ${needed ? format.amount(needed) : `× ${format.number(item.quantity)}`}`;
  };
}
