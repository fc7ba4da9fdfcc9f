import {MAX_EXPORTED_ROWS} from '../../models/priceLists/limits';
import type {SheetWords} from '../../models/priceLists/schemas';
import type {Product} from '../../models/products/product';
import {Refusal} from '../../models/refusal';
import type {Caller} from '../core/area';
import type {Server} from '../core/server';
import {catalogOf} from '../products/catalogLock';
import {CATALOG_SHEET} from './sheet';
import {money, sheetOf, text, workbookOf, type SheetColumn} from './workbook';

const columnsIn = ({
  labels,
  units,
  categories,
}: SheetWords): SheetColumn<Product>[] => [
  [labels.code, 16, ({code}) => text(code)],
  [labels.name, 44, ({name}) => text(name)],
  [labels.price, 14, ({price}) => money(price)],
  [labels.currency, 10, ({currency}) => text(currency)],
  [labels.stock, 10, ({stock}) => stock],
  [labels.packSize, 14, ({pack}) => pack && Number(pack.size)],
  [labels.unit, 10, ({pack}) => pack && text(units[pack.unit])],
  [labels.category, 24, ({category}) => text(categories[category])],
  [
    labels.published,
    12,
    ({status}) => text(status === 'published' ? labels.yes : labels.no),
  ],
  [labels.description, 60, ({description}) => text(description)],
];

const TEMPLATE_ROWS = 3000;

/** Its code cells are blank text, or a spreadsheet would drop the zeros typed in them. */
export function exportTemplate(
  _server: Server,
  _caller: Caller,
  {words}: {words: SheetWords},
) {
  const sheet = sheetOf(words.labels.products, columnsIn(words), []);
  const blanks = Array.from({length: TEMPLATE_ROWS}, () => [text('')]);
  return workbookOf({...sheet, data: [...sheet.data, ...blanks]});
}

export async function exportCatalog(
  server: Server,
  caller: Caller,
  {words}: {words: SheetWords},
) {
  const catalog = catalogOf(server, caller.id);
  const {count} = (await catalog.count().get()).data();
  if (count > MAX_EXPORTED_ROWS) {
    throw new Refusal('common.refusals.tooMany', {max: MAX_EXPORTED_ROWS});
  }
  const {docs} = await catalog.orderBy('createdAt', 'desc').get();
  if (docs.length === 0) {
    throw new Refusal('priceLists.refusals.nothingToExport');
  }
  return workbookOf(
    sheetOf(
      CATALOG_SHEET,
      columnsIn(words),
      docs.map(each => each.data()),
    ),
  );
}
