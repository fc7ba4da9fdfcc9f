import {foldText} from '../text';
import {currenciesInHeader, isCurrencySign} from './currencySigns';
import {HEADER_SEARCH_ROWS} from './limits';
import type {TableRow} from './table';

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
    new RegExp(`^${PRICE} (con (iva|igv)|tax incl)`),
    new RegExp(`^${PRICE}(?!.*(oferta|promo|rebaj))`),
    new RegExp(`(^|^unit|^list| )${PRICE}\\b`),
    /^(p ?u|p ?unit\w*|(valor|vr|vlr) unit\w*|valor|venta|importe|monto|(al )?(detal|mayor))( [a-z]{1,3})?$/,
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

/** A header such as "USD" or "Bs." is a price too, and the supplier's own currency wins. */
function priceRank(header: string, rank: number, currency: string) {
  if (NOT_A_SELLING_PRICE.test(foldText(header).replace(/\[.*?\]/g, ''))) {
    return Infinity;
  }
  const found = isCurrencySign(header) ? HEADERS.price.length : rank;
  return currenciesInHeader(header)?.includes(currency) ? found - 0.5 : found;
}

function rankOf(field: Field, header: string, currency: string) {
  const words = wordsOf(header);
  const index = HEADERS[field].findIndex(pattern => pattern.test(words));
  const rank = index < 0 ? Infinity : index;
  return field === 'price'
    ? priceRank(header.slice(0, LONGEST_HEADER), rank, currency)
    : rank;
}

/** `currency` is the one that the supplier prices in. */
export function suggestColumns(headers: string[], currency = '') {
  const columns: Columns = {};
  const free = new Map([...headers.entries()].filter(([, header]) => header));
  for (const field of FIELDS) {
    let best = Infinity;
    for (const [index, header] of free) {
      const rank = rankOf(field, header, currency);
      if (rank < best) {
        best = rank;
        columns[field] = index;
      }
    }
    free.delete(columns[field] ?? -1);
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

/** Zero for a row that can't be the header. One known column will do: the supplier picks the other. */
function headerScore({cells}: TableRow) {
  const filled = cells.filter(cell => cell !== '').map(String);
  const columns = filled.length < 2 ? {} : suggestColumns(filled);
  const known = Object.keys(columns).length;
  if (hasNameAndPrice(columns)) {
    return FIELDS.length + known;
  }
  const isAllWords = filled.every(cell => !/\d[.,]?\d|^\d+$/.test(cell));
  return isAllWords && (columns.name ?? columns.price) !== undefined
    ? known
    : 0;
}

/** The row that reads most like a header, under any titles. */
export function findHeader(rows: TableRow[]) {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(headerScore);
  const score = Math.max(0, ...scores);
  return {score, header: score > 0 ? rows[scores.indexOf(score)] : undefined};
}

/** The same for next week's file, so that a choice of columns can be remembered. */
export const layoutOf = (headers: string[]) =>
  headers.map(foldText).join('|').replace(/\|+$/, '');
