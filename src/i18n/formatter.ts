import type Big from 'big.js';
import type {TFunction} from 'i18next';
import type {Decimal} from '../../models/money/decimal';
import {
  editableNumber,
  formatMoney,
  formatNumber,
  formatRate,
} from '../../models/money/format';
import type {Quote} from '../../models/money/quote';
import {measureOf, unitPriceOf, type Amount} from '../../models/products/pack';
import type {Reason} from '../../models/refusal';
import {numberStyleOf, type Language} from '../../models/regions/regions';
import type {DraftLine} from '../../models/requests/draft';
import {namesAmount} from '../../models/search/words';
import type {Day, Instant} from '../../models/time';

type Currencies = Pick<Quote, 'currency' | 'localCurrency'>;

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

  /** "38.00 PEN (10.00 USD)", or the original alone if nothing was converted. */
  const bothPrices = (
    {currency, localCurrency}: Currencies,
    original: Decimal,
    local: Decimal | null,
  ) =>
    local === null || currency === localCurrency
      ? money(original, currency)
      : `${money(local, localCurrency)} (${money(original, currency)})`;
  const amount = ({size, unit}: Amount) =>
    `${number(size)} ${t(`common.units.${unit}`, {count: Number(size)})}`;
  const unitPrice = (packPrice: Decimal, currency: string, pack: Amount) =>
    t('common.price.per', {
      price: money(unitPriceOf(packPrice, pack), currency),
      unit: t(`common.units.${measureOf(pack.unit)}`),
    });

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
    bothPrices,
    linePrice: (currencies: Currencies, line: DraftLine) =>
      bothPrices(currencies, line.unitPrice, line.unitPriceLocal) +
      (line.pack ? ` / ${amount(line.pack)}` : ''),
    rate: (rate: Decimal) => formatRate(rate, style),
    editable: (value: Decimal | number | null) =>
      editableNumber(value, style.decimalSign),
    day: (day: Day) => days.format(Date.parse(day)),
    date: (instant: Instant) => dates.format(instant),
    dateTime: (instant: Instant) => moments.format(instant),
    amount,
    unitPrice,
    /** A product's name, and its pack unless the name already says it. */
    withPack: ({name, pack}: {name: string; pack: Amount | null}) =>
      pack && !namesAmount(name, pack) ? `${name} · ${amount(pack)}` : name,
    /** "5 kg · 4.20 PEN / kg", in the original currency where there is no rate. */
    packAndUnitPrice: (
      pack: Amount,
      {local, localCurrency, original, currency}: Quote,
    ) =>
      `${amount(pack)} · ${unitPrice(local ?? original, local ? localCurrency : currency, pack)}`,
    distance: (km: number) =>
      km < 0.995
        ? `${km < 0.1 ? '< 100' : Math.round(km * 100) * 10} m`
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
