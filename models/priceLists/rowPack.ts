// How much a row's price buys, from its name, its pack cells and the price's header.
import type Big from 'big.js';
import {measured, unitNamed, type Amount} from '../products/pack';
import {foldText} from '../text';
import {isHeaderOf, quantityColumn, type Columns} from './columns';
import {
  isBulkUnit,
  isMultiple,
  isSmallUnit,
  namesCase,
  packIn,
  packOf,
} from './packs';

/** Containers of one product. Any other word may be a case of them. */
const SINGLE =
  /^(1?$|uni|pz|niu|c\/u|bot|bol|bag|lata|can$|frasco|jar|pote|sac|bidon|gal|envase|barra|rollo|sobre)/;

/** As in "Precio x Kg" or "Price per 100 g". */
function amountInHeader(header: string): Amount | null {
  const [unit, rival] = (foldText(header).match(/[a-z]{2,}/g) ?? []).flatMap(
    word => unitNamed(word) ?? [],
  );
  const amount = packIn(header) ?? (unit && !rival ? {size: '1', unit} : null);
  return isBulkUnit(amount?.unit) || isSmallUnit(amount?.unit) ? amount : null;
}

export function priceBasis(headers: string[], columns: Columns) {
  const header = headers[columns.price ?? -1] ?? '';
  const quantity = quantityColumn(headers, columns);
  const ofCases = headers.filter(
    each => namesCase(each) && !amountInHeader(each),
  );
  const hasCasePrice = ofCases.some(each => isHeaderOf('price', each));
  // Beside "Unid x Bulto", a plain "Precio" may be the case's.
  const mayBeCasePrice =
    !hasCasePrice &&
    !/\bun/i.test(header) &&
    ofCases.some(each => /^(un|cant|pz|qty)/i.test(each));
  return {
    per: amountInHeader(header),
    isCasePrice: namesCase(header) || mayBeCasePrice,
    hasCasePrice,
    hasUnreadQuantity:
      quantity !== undefined && !Object.values(columns).includes(quantity),
  };
}

export type PriceBasis = ReturnType<typeof priceBasis>;

interface PackCells {
  name: string;
  /** The pack size cell, if it is a bare number. */
  size?: Big;
  sizeText: string;
  unitText: string;
}

export interface RowPack {
  /** What the file states, which overrules a pack set by hand. */
  pack?: Amount;
  /** What a new product gets. */
  likelyPack: Amount | null;
  /** How the row is sold, where the file says so without an amount. */
  soldBy?: 'piece' | 'case' | 'other' | 'unclear';
}

const stated = (pack: Amount) => ({pack, likelyPack: pack});

function packInCells(
  {name, size, sizeText, unitText}: PackCells,
  {hasUnreadQuantity, hasCasePrice}: PriceBasis,
): RowPack {
  const word = unitText || sizeText;
  const unit = unitNamed(word);
  const written = packIn(sizeText) ?? packIn(unitText);
  const both = `${sizeText} ${unitText}`;
  const given = size && unit ? packOf(size, unit) : written;
  // "1 kg" sold by the case holds an unknown number of kilos.
  const isOneOfCase =
    written &&
    written.unit !== 'piece' &&
    !isMultiple(both) &&
    [name, sizeText, unitText].some(text => namesCase(text) && !packIn(text));
  if (given && !isOneOfCase) {
    return stated(given);
  }
  const named = packIn(name);
  const one = unit && !/\d/.test(sizeText) ? {size: '1', unit} : null;
  if (one && unit === 'dozen' && !named) {
    return stated(one);
  }
  if (isOneOfCase || namesCase(both) || size?.gt(1)) {
    return {likelyPack: null, soldBy: 'case'};
  }
  if (one && isBulkUnit(unit)) {
    // "Queso 3 kg" by the KG is priced for one kilo in some lists and for three in others.
    return hasUnreadQuantity || (named && !measured(named).eq(measured(one)))
      ? {likelyPack: null, soldBy: 'unclear'}
      : named
        ? {likelyPack: named, soldBy: 'other'}
        : stated(one);
  }
  return unit === 'piece'
    ? {likelyPack: named ?? one, soldBy: 'piece'}
    : {
        likelyPack: unit || SINGLE.test(foldText(word)) ? named : null,
        soldBy: word || hasCasePrice ? 'other' : undefined,
      };
}

export function readPack(cells: PackCells, basis: PriceBasis): RowPack {
  const {name, sizeText, unitText} = cells;
  if (basis.per) {
    return stated(basis.per);
  }
  if (basis.isCasePrice) {
    const whole = [sizeText, unitText, name].find(isMultiple) ?? '';
    return {likelyPack: packIn(whole), soldBy: 'case'};
  }
  // Beside a price for the case, whatever describes the case isn't what this price buys.
  return packInCells(
    basis.hasCasePrice
      ? {
          name:
            isMultiple(name) ||
            namesCase(name) ||
            packIn(name)?.unit === 'piece'
              ? ''
              : name,
          sizeText: '',
          unitText: unitNamed(unitText) && !namesCase(unitText) ? unitText : '',
        }
      : cells,
    basis,
  );
}
