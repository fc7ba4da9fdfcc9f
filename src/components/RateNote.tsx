import {useTranslation} from 'react-i18next';
import {rateOf, type Conversion} from '../../models/money/conversion';
import {useFormat} from '../context/localeContext';
import {Fact} from './Fact';

interface Props {
  conversion: Conversion;
  from: string;
  to: string;
}

/** Which rate a price went through, whose it is and of what day. */
export function RateNote({conversion, from, to}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  if (conversion.source === 'none') {
    return null;
  }

  const parts: string[] = [];
  const rate = rateOf(conversion);
  parts.push(
    rate === null
      ? t('common.rate.missing', {from, to})
      : t('common.rate.equation', {from, to, rate: format.rate(rate)}),
  );
  if (conversion.source === 'market') {
    parts.push(t('common.rate.market', {date: format.day(conversion.date)}));
  }
  if (conversion.source === 'supplier') {
    parts.push(
      conversion.setAt
        ? t('common.rate.supplierSet', {date: format.date(conversion.setAt)})
        : t('common.rate.supplier'),
    );
  }

  return <Fact icon="swap-horizontal" text={parts.join(' · ')} />;
}
