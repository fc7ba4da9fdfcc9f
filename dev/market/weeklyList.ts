import {v4 as uuid} from 'uuid';
import type {Server} from '../../functions/core/server';
import {documentsOfList} from '../../models/lists/documents';
import {BLANK_ITEM} from '../../models/lists/list';
import type {Unit} from '../../models/products/pack';

/** What the restaurant needs, and what it expects to pay for all of that. */
const NEEDS: [label: string, size: string, unit: Unit, estimate: string][] = [
  ['Arroz', '25', 'kg', '120.00'],
  ['Aceite', '10', 'l', '95.00'],
  ['Pollo', '20', 'kg', '215.00'],
  ['Papa', '30', 'kg', '84.00'],
  ['Cebolla', '15', 'kg', '48.00'],
  ['Tomate', '10', 'kg', '42.00'],
  ['Limón', '8', 'kg', '44.00'],
  ['Ají amarillo', '3', 'kg', '20.00'],
  ['Huevos', '90', 'piece', '57.00'],
  ['Leche', '12', 'l', '70.00'],
  ['Azúcar', '10', 'kg', '43.00'],
  ['Sal', '2', 'kg', '4.60'],
];

export async function addWeeklyList(server: Server, buyerId: string) {
  const list = {
    id: uuid(),
    name: 'Compra de la semana',
    budget: '900.00',
    currency: 'PEN',
    position: 1,
  };
  const items = NEEDS.map(([label, size, unit, estPrice], index) => ({
    ...BLANK_ITEM,
    id: uuid(),
    listId: list.id,
    position: index + 1,
    label,
    wanted: {size, unit},
    estPrice,
  }));
  await Promise.all(
    documentsOfList(buyerId, {list, items}, server.now()).map(({path, data}) =>
      server.db.doc(path).set(data),
    ),
  );
}
