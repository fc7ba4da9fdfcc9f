/** Why a row is left out. */
export type Problem =
  | 'noName'
  | 'noPrice'
  | 'priceUnreadable'
  | 'priceOutOfRange'
  | 'currencyUnknown'
  | 'currencyConflict'
  | 'nameTooLong'
  | 'codeTooLong'
  | 'extraCells'
  | 'repeatsRow'
  | 'matchesSeveral';

/** What the supplier should know of how a row was read. */
export type Note =
  | 'priceRounded'
  | 'stockAdjusted'
  | 'stockUnreadable'
  | 'codeDamaged'
  | 'codeRepeated'
  | 'descriptionCut'
  | 'packUnclear'
  | 'staysPublished'
  | 'totalSkipped';

export interface Remark<Cause extends Problem | Note = Problem | Note> {
  row: number;
  name: string;
  cause: Cause;
  /** What the message quotes. */
  value: string;
}

const LONGEST_QUOTE = 60;

export const remarkOn = <Cause extends Problem | Note>(
  {row, name}: Pick<Remark, 'row' | 'name'>,
  cause: Cause,
  value: string | number = '',
): Remark<Cause> => ({
  row,
  name: name.slice(0, LONGEST_QUOTE),
  cause,
  value: String(value).slice(0, LONGEST_QUOTE),
});
