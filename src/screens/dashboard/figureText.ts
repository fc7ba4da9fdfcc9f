import type {Span} from '../../../models/statistics/periods';
import type {Amounts} from '../../../models/statistics/tally';
import type {Formatter} from '../../i18n/formatter';

/** Each currency on its own, the local one first. */
export const amountTexts = (
  format: Formatter,
  amounts: Amounts,
  local: string,
) =>
  Object.entries(Object.keys(amounts).length > 0 ? amounts : {[local]: '0'})
    .sort(([a], [b]) => Number(b === local) - Number(a === local))
    .map(([currency, amount]) => format.money(amount, currency));

export const spanText = (format: Formatter, {from, to}: Span) =>
  `${format.day(from)} – ${format.day(to)}`;

export const toTenths = (figure: number) => Number(figure.toFixed(1));
