import type {ChangeOutcome} from '../products/bulk';
import type {Import, Period, SheetWords} from './schemas';
import type {Table} from './table';

export interface ImportOutcome extends ChangeOutcome {
  added: number;
}

type FileContent = {base64: string};

export interface PriceListActions {
  readPriceList: {input: FileContent; result: [Table, ...Table[]]};
  importProducts: {input: Import; result: ImportOutcome};
  exportTemplate: {input: {words: SheetWords}; result: FileContent};
  exportCatalog: {input: {words: SheetWords}; result: FileContent};
  exportRequests: {
    input: {words: SheetWords; period: Period};
    result: FileContent;
  };
}

export type PriceListRefusal =
  | 'fileTooLarge'
  | 'unpacksTooLarge'
  | 'tooManyRows'
  | 'tooManyCells'
  | 'tooMuchText'
  | 'emptyFile'
  | 'pdf'
  | 'oldExcel'
  | 'notASpreadsheet'
  | 'unreadable'
  | 'brokenQuotes'
  | 'noHeader'
  | 'noProducts'
  | 'needsStock'
  | 'superseded'
  | 'nothingToExport'
  | 'noRequests'
  | 'tooManyRequests'
  | 'notSaved';
