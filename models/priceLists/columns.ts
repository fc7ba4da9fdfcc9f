import {unique} from '../collections';
import {unitNamed} from '../products/pack';
import {foldText} from '../text';
import {currenciesInHeader, isCurrencySign} from './currencySigns';
import {holdsMoney} from './numbers';
import {isBulkUnit, isSmallUnit, namesCase} from './packs';
import {oneLine, type TableRow} from './table';

/** In the order in which they get to pick a column. */
export const FIELDS = [
  'name',
  'price',
  'code',
  'stock',
  'currency',
  'category',
  'packSize',
  'unit',
  'variant',
  'description',
  'published',
] as const;

export type Field = (typeof FIELDS)[number];

/** The column that each field is read from, counted from 0. */
export type Columns = Partial<Record<Field, number>>;

const LONGEST_HEADER = 80;
const THING =
  '(productos?|products?|articulos?|articles?|items?|mercancia|mercaderia)';
const PRICE = '(precios?|prices?|preco|prec|pvp|p v p|tarifa)';
const OPTION = /^((option|opcion) ?\d (value|valor)|valor de propiedad \d)$/;

const ofThing = (words: string) =>
  new RegExp(`^(${THING} ?)?(${words})( ?(del? )?${THING})?$`);

/** For each field, the headers that mean it, the surest first. */
const HEADERS: Record<Field, RegExp[]> = {
  name: [
    ofThing('nombres?|name|nome|title|titulo'),
    /^(productos?|products?|produto|mercancia|mercaderia)( (o |or )?servic\w+)?$/,
    ofThing(
      'descripcion|description|descrip|desc|detalle|denominacion|concepto',
    ),
    new RegExp(`^${THING}$`),
    /^(nombre|descripcion) (comercial|cort[oa])$/,
  ],
  price: [
    /^(precios?|prec|pr?|valor) ?(de )?(venta|vta)|^(selling|retail|regular|variant) ?price|^(pvp|p v p)\b|^precio (al )?(publico|normal|regular|final)/,
    new RegExp(`^${PRICE}( [a-z]{1,3}| ?1)?$`),
    new RegExp(`^${PRICE}`),
    new RegExp(`(^|^unit|^list| )${PRICE}\\b`),
    /^(p ?u|p ?unit\w*|(valor|vr|vlr) unit\w*|valor|venta|importe|monto|bruto|con i(va|gv)|(al )?(detal|mayor))( [a-z]{1,3})?$/,
  ],
  code: [
    /^(variant |codigo )?sku$/,
    ofThing('codigo|cod|code|clave|ref|referencia|reference'),
    /^(codigo|cod) interno$|^(item|part) (no|number)$/,
    /^(variant )?bar ?code$|^(codigo|cod) (de )?barras?$|^(ean|upc|gtin) ?\d*$/,
  ],
  stock: [
    /^(en |in )?(stock|existencias?|exist|inventario|inventory)( (actual|disponible|total|qty|quantity))?$|^variant inventory qty$|on hand$/,
    /^(cantidad|cant|quantity|qty)( (disponible|available|en stock|in stock))?$|^saldo$/,
    /^(unidades )?disponibles?$|^(disponibilidad|available|availability)$/,
  ],
  currency: [/^(moneda|divisa|currency)( code)?$/],
  category: [
    ofThing('categorias?|category|categories'),
    ofThing(
      'rubro|familia|departamento|department|linea|grupo|seccion|tipo|type',
    ),
  ],
  packSize: [
    /^(pack size|pack|presentacion|contenido( neto)?|empaque|formato|tamano|size)$/,
  ],
  unit: [
    /^(unidad( de medida| medida| de venta)?|unit( of measure)?|unid|und|u ?m|uom|medida)$/,
  ],
  variant: [OPTION, /^(variante?|variacion|variation)( name)?$/],
  description: [
    ofThing('descripcion|description|body|body html'),
    /^(descripcion (larga|corta)|(long|short) description|detalles?|details|summary)$/,
  ],
  published: [/^(published|publicado|active|activo)$/],
};

/** Sums of money that are not what a buyer pays. */
const NOT_A_SELLING_PRICE =
  /cost|compra|purchase|buy|proveedor|supplier|compar|anterior|antes|\bold\b|previous|total|descuento|discount|margen|margin|\b(show|mostrar|fecha|date|tipo|type)\b|lista de precio|price list/;

/** Tills add the shop's name or a hint in brackets. */
const wordsOf = (header: string) =>
  foldText(header.slice(0, LONGEST_HEADER))
    .replace(/\[.*?\]|\(.*?\)/g, ' ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const TAX = '(iva|igv|itbis|impuestos?|tax|vat)';
const UNTAXED = new RegExp(
  `(\\b(sin|s/|mas|no inc\\w*|ex\\w*|before)|\\+)\\W*${TAX}(?! inc)|${TAX} (ex|no)|\\bneto?\\b|^valor (de )?(v|unit)`,
);
const TAXED = new RegExp(
  `\\b(con|c/|inc\\w*|with)\\W*${TAX}|${TAX} inc|bruto|gross`,
);
/** The rank of any header that starts with "Precio". */
const ANY_PRICE = 2;

/** Lower is surer. A header such as "USD" or "Bs." is a price too. */
function rankOf(field: Field, header: string) {
  if (field === 'price') {
    const text = foldText(header.slice(0, LONGEST_HEADER));
    if (NOT_A_SELLING_PRICE.test(text.replace(/\[.*?\]/g, ''))) {
      return Infinity;
    }
    if (isCurrencySign(text.replace(/\bref\b|[()]/g, ''))) {
      return 1.25;
    }
  }
  const words = wordsOf(header);
  const index = HEADERS[field].findIndex(pattern => pattern.test(words));
  return index < 0 ? Infinity : index;
}

export const isHeaderOf = (field: Field, text: string) =>
  rankOf(field, text) < Infinity;

/** The best price is the usual one for a single product, with tax, in the supplier's currency. */
function priceRanks(headers: string[], currency: string) {
  const codesIn = (header: string) => currenciesInHeader(header, currency);
  const hasOwn = headers.some(
    header =>
      isHeaderOf('price', header) && codesIn(header)?.includes(currency),
  );
  return headers.map(foldText).map(header => {
    const codes = codesIn(header);
    let rank = rankOf('price', header) - (codes?.[0] === currency ? 1.5 : 0);
    if (UNTAXED.test(header)) {
      rank = Math.max(rank, ANY_PRICE) + 0.5;
    } else if (TAXED.test(header)) {
      rank -= 4;
    }
    const isForeign = hasOwn && codes?.includes(currency) === false;
    const isSpecial = namesCase(header) || /oferta|promo|rebaj/.test(header);
    return rank + (isSpecial ? 10 : 0) + (isForeign ? 20 : 0);
  });
}

/** A "Cantidad" beside the unit, which is the stock in some lists and the pack size in others. */
export const quantityColumn = (headers: string[], {unit, packSize}: Columns) =>
  unit === undefined || packSize !== undefined
    ? undefined
    : [unit - 1, unit + 1].find(index =>
        /^(cantidad|cant|quantity|qty)$/.test(wordsOf(headers[index] ?? '')),
      );

/** `currency` is the one that the supplier prices in. `rows` settle what a header leaves open. */
export function suggestColumns(
  written: string[],
  currency = '',
  rows: TableRow[] = [],
) {
  const valuesAt = (index = -1) =>
    rows.map(({cells}) => oneLine(cells[index] ?? ''));
  const headers = written
    .map((header, index) => {
      const words = wordsOf(header);
      // A "Ref" that follows the name and holds cents is Venezuela's dollar price, not a code.
      if (
        /^ref\b/.test(words) &&
        written.slice(0, index).some(each => isHeaderOf('name', each)) &&
        holdsMoney(valuesAt(index))
      ) {
        return `precio ${header}`;
      }
      // With nothing to multiply by, the "Total" of a price and its tax is the taxed price.
      return /^(iva|igv|tax|vat)\b/i.test(written[index - 1] ?? '') &&
        isHeaderOf('price', written[index - 2] ?? '') &&
        !written.some(each => isHeaderOf('stock', each))
        ? header.replace(/total/i, 'precio con iva')
        : header;
    })
    .map(header => header.slice(0, LONGEST_HEADER));
  const prices = priceRanks(headers, currency);
  const columns: Columns = {};
  const free = new Map([...headers.entries()].filter(([, header]) => header));
  for (const field of FIELDS) {
    let best = Infinity;
    for (const [index, header] of free) {
      const rank =
        field === 'price' ? (prices[index] ?? best) : rankOf(field, header);
      if (rank < best) {
        best = rank;
        columns[field] = index;
      }
    }
    free.delete(columns[field] ?? -1);
  }

  const quantity = quantityColumn(headers, columns);
  if (quantity !== undefined) {
    const units = unique(valuesAt(columns.unit)).map(unitNamed);
    if (units.some(isSmallUnit)) {
      return withColumn(columns, 'packSize', quantity);
    }
    if (units.some(isBulkUnit) && columns.stock === quantity) {
      delete columns.stock;
    }
  }
  return columns;
}

export const hasNameAndPrice = ({name, price}: Columns) =>
  name !== undefined && price !== undefined;

/** Gives a column to a field, taking it from any other. Without one, the field is not read. */
export const withColumn = (
  columns: Columns,
  field: Field,
  index?: number,
): Columns => ({
  ...Object.fromEntries(
    Object.entries(columns).filter(([, taken]) => taken !== index),
  ),
  [field]: index,
});

/** The columns that tell a variant from its siblings, and the one that names their parent. */
export function variantColumns(headers: string[], {variant}: Columns) {
  const words = headers.map(wordsOf);
  return {
    options: words.flatMap((each, index) =>
      variant !== undefined && (index === variant || OPTION.test(each))
        ? index
        : [],
    ),
    handle: words.findIndex(each =>
      /^((url )?handle|identificador de url)$/.test(each),
    ),
  };
}

/** The same for next week's file, so that a choice of columns can be remembered. */
export const layoutOf = (headers: string[]) =>
  headers.map(foldText).join('|').replace(/\|+$/, '');
