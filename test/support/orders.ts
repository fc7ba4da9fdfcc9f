import {freezeRequest} from '../../models/requests/freeze';
import {newId, ratesOf} from './samples';

/** The input of `sendRequest`, at the prices that a buyer would see now. */
export function anOrder(
  supplier,
  wanted,
  {localCurrency = 'PEN', rates = ratesOf(), ...fields} = {},
) {
  const asked = {
    id: newId(),
    note: '',
    localCurrency,
    lines: wanted.map(([{id}, quantity]) => ({productId: id, quantity})),
    ...fields,
  };
  const products = Object.fromEntries(
    wanted.map(([product]) => [product.id, product]),
  );
  const {currency, lines} = freezeRequest(asked, {
    buyer: {},
    supplier,
    products,
    rates,
    now: Date.now(),
  });
  return {...asked, supplierId: supplier.id, currency, lines};
}
