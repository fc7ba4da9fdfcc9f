import Big from 'big.js';
import type {Decimal} from '../money/decimal';
import {foldText} from '../text';

export const UNITS = [
  'kg',
  'g',
  'lb',
  'l',
  'ml',
  'm',
  'piece',
  'dozen',
] as const;

export type Unit = (typeof UNITS)[number];

/** The units by which prices compare. */
export type Measure = Extract<Unit, 'kg' | 'l' | 'm' | 'piece'>;

/** What one pack holds, or how much of something is wanted. */
export interface Amount {
  size: Decimal;
  unit: Unit;
}

const UNIT_TABLE: Record<
  Unit,
  {measure: Measure; worth: Decimal; spellings: string}
> = {
  kg: {
    measure: 'kg',
    worth: '1',
    spellings: 'kg kgs kl kilo kilos kilogramo kilogramos kilogram kilograms',
  },
  g: {
    measure: 'kg',
    worth: '0.001',
    spellings: 'g gr grs gramo gramos gram grams',
  },
  lb: {
    measure: 'kg',
    worth: '0.45359237',
    spellings: 'lb lbs libra libras pound pounds',
  },
  l: {
    measure: 'l',
    worth: '1',
    spellings: 'l lt lts ltr litro litros liter liters litre litres',
  },
  ml: {measure: 'l', worth: '0.001', spellings: 'ml cc mililitro mililitros'},
  m: {
    measure: 'm',
    worth: '1',
    spellings: 'm mt mts metro metros meter meters metre metres',
  },
  piece: {
    measure: 'piece',
    worth: '1',
    spellings:
      'u un und unds unid ud uds unidad unidades pza pzas pieza piezas pc pcs piece pieces unit units ea each',
  },
  dozen: {
    measure: 'piece',
    worth: '12',
    spellings: 'doc docena docenas dz doz dozen dozens',
  },
};

const UNIT_BY_SPELLING = new Map(
  UNITS.flatMap(unit =>
    UNIT_TABLE[unit].spellings.split(' ').map(word => [word, unit] as const),
  ),
);

/** The unit that a word such as "Kilos" or "Lt." names, in English or Spanish. */
export const unitNamed = (word: string) =>
  UNIT_BY_SPELLING.get(foldText(word).replace(/\.$/, '')) ?? null;

export const beginsUnit = (start: string) =>
  [...UNIT_BY_SPELLING.keys()].some(word => word.startsWith(start));

export const samePack = (a: Amount | null, b: Amount | null) =>
  a?.size === b?.size && a?.unit === b?.unit;

export const measureOf = (unit: Unit) => UNIT_TABLE[unit].measure;

/** The amount in kilograms, litres, metres or pieces. */
export const measured = ({size, unit}: Amount) =>
  Big(size).times(UNIT_TABLE[unit].worth);

/** Unrounded, since offers are ranked before their prices are rounded. */
export const unitPriceOf = (packPrice: Decimal, pack: Amount) =>
  Big(packPrice).div(measured(pack));

/** The fewest whole packs that hold the amount; null if their measures differ. */
export const packsCovering = (needed: Amount, pack: Amount | null) =>
  pack && measureOf(pack.unit) === measureOf(needed.unit)
    ? measured(needed).div(measured(pack)).round(0, Big.roundUp).toNumber()
    : null;
