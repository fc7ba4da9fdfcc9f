import type Big from 'big.js';
import type {TFunction} from 'i18next';
import type {Decimal} from '../../models/money/decimal';
import {
  editableNumber,
  formatMoney,
  formatNumber,
  formatRate,
} from '../../models/money/format';
import {measureOf, unitPriceOf, type Amount} from '../../models/products/pack';
import type {Reason} from '../../models/refusal';
import {numberStyleOf, type Language} from '../../models/regions/regions';
import type {Day, Instant} from '../../models/time';

const DATE = {day: 'numeric', month: 'short', year: 'numeric'} as const;

/** Words come from the language, and separators from the country. */
export function createFormatter(
  t: TFunction,
  language: Language,
  country: string,
) {
  const style = numberStyleOf(country);
  const number = (value: Decimal | number) => formatNumber(value, style);
  const money = (amount: Big.BigSource, currency: string) =>
    formatMoney(amount, currency, style);

  const dates = new Intl.DateTimeFormat(language, DATE);
  const days = new Intl.DateTimeFormat(language, {...DATE, timeZone: 'UTC'});
  const moments = new Intl.DateTimeFormat(language, {
    ...DATE,
    hour: 'numeric',
    minute: '2-digit',
  });

  return {
    language,
    decimalSign: style.decimalSign,
    number,
    money,
    rate: (rate: Decimal) => formatRate(rate, style),
    editable: (value: Decimal | number | null) =>
      editableNumber(value, style.decimalSign),
    day: (day: Day) => days.format(Date.parse(day)),
    date: (instant: Instant) => dates.format(instant),
    dateTime: (instant: Instant) => moments.format(instant),
    amount: ({size, unit}: Amount) =>
      `${number(size)} ${t(`common.units.${unit}`, {count: Number(size)})}`,
    unitPrice: (packPrice: Decimal, currency: string, pack: Amount) =>
      t('common.price.per', {
        price: money(unitPriceOf(packPrice, pack), currency),
        unit: t(`common.units.${measureOf(pack.unit)}`),
      }),
    distance: (km: number) =>
      km < 0.995
        ? `${Math.round(km * 100) * 10} m`
        : `${number(km.toFixed(km < 100 ? 1 : 0))} km`,
    reason: ({code, params = {}}: Reason): string =>
      t(code, {
        replace: Object.fromEntries(
          Object.entries(params).map(([name, value]) => [
            name,
            typeof value === 'number' ? number(value) : value,
          ]),
        ),
      }),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
