import {useTranslation} from 'react-i18next';
import {quotePrice, type Priced} from '../../../../models/money/quote';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {Card} from '../../../components/Card';
import {PriceTag} from '../../../components/PriceTag';
import {RateNote} from '../../../components/RateNote';
import {Txt} from '../../../components/Txt';
import {useNow} from '../../../hooks/useNow';
import {useMarketRates} from '../../../hooks/useSuppliers';

interface Props {
  /** Null while the typed price can't be read. */
  product: Priced | null;
  supplier: Supplier;
}

export function BuyersSee({product, supplier}: Props) {
  const {t} = useTranslation();
  const now = useNow();
  const rates = useMarketRates().data;
  if (!product || !rates) {
    return null;
  }
  const quote = quotePrice(product, supplier, {
    currency: supplier.localCurrency,
    rates,
    now,
  });
  return (
    <Card>
      <Txt kind="label" color="muted">
        {t('products.buyersSee')}
      </Txt>
      <PriceTag quote={quote} large />
      <RateNote
        conversion={quote.conversion}
        from={quote.currency}
        to={quote.localCurrency}
      />
    </Card>
  );
}
