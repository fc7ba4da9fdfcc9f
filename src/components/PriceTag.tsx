import {useTranslation} from 'react-i18next';
import type {Quote} from '../../models/money/quote';
import {useFormat} from '../context/localeContext';
import {Column} from './layout';
import {Txt} from './Txt';

/** The buyer's price, with the original under it and any undiscounted price struck. */
export function PriceTag({quote, large}: {quote: Quote; large?: boolean}) {
  const {t} = useTranslation();
  const format = useFormat();
  const shown = ({original, local}: Pick<Quote, 'original' | 'local'>) =>
    local === null
      ? format.money(original, quote.currency)
      : format.money(local, quote.localCurrency);
  const converted = quote.local !== null && quote.conversion.source !== 'none';
  const small = large ? 'body' : 'caption';
  return (
    <Column gap={0}>
      <Txt kind={large ? 'display' : 'price'} color="primary">
        {shown(quote)}
      </Txt>
      {quote.undiscounted && (
        <Txt kind={small} color="muted">
          {t('common.price.was')}{' '}
          <Txt kind={small} color="muted" struck>
            {shown(quote.undiscounted)}
          </Txt>
        </Txt>
      )}
      {converted && (
        <Txt kind={small} color="muted">
          {format.money(quote.original, quote.currency)}
        </Txt>
      )}
    </Column>
  );
}
