import {useTranslation} from 'react-i18next';
import {
  conversionOf,
  type Dashboard,
} from '../../../../models/statistics/dashboard';
import {isAllIn} from '../../../../models/statistics/tally';
import {Fact} from '../../../components/Fact';
import {Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {amountTexts, spanText, toTenths} from '../figureText';
import {FigureCard} from './FigureCard';

const Note = ({text}: {text: string}) => (
  <Txt kind="caption" color="muted">
    {text}
  </Txt>
);

export function KeyFigures({
  dashboard: {span, currency, totals, paid},
}: {
  dashboard: Dashboard;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const conversion = conversionOf(totals);
  const counted = (name: 'requests' | 'fulfilled' | 'views') => ({
    label: t(`dashboard.figures.${name}`),
    value: format.number(totals[name] ?? 0),
    change: paid?.changes[name],
  });
  return (
    <>
      <Fact icon="calendar-outline" text={spanText(format, span)} />
      <FigureCard
        wide
        icon="cash-outline"
        label={t('dashboard.figures.sales')}
        value={amountTexts(format, totals.sales, currency).join('\n+ ')}
        change={paid?.changes.sales}>
        {!isAllIn(currency, totals.asPriced) && (
          <Note
            text={t('dashboard.asPriced', {
              amounts: amountTexts(format, totals.asPriced, currency).join(
                ' + ',
              ),
            })}
          />
        )}
        {!isAllIn(currency, totals.sales) && (
          <Note text={t('dashboard.otherCurrencies')} />
        )}
      </FigureCard>
      <Row gap={12}>
        <FigureCard icon="receipt-outline" {...counted('requests')} />
        <FigureCard icon="bag-check-outline" {...counted('fulfilled')} />
      </Row>
      {paid && (
        <>
          <Row gap={12}>
            <FigureCard icon="eye-outline" {...counted('views')} />
            <FigureCard
              icon="funnel-outline"
              label={t('dashboard.figures.conversion')}
              value={
                conversion === null
                  ? '—'
                  : `${format.number(toTenths(conversion))}%`
              }
              change={paid.changes.conversion}
              changeIn="points"
            />
          </Row>
          <Note
            text={[
              Object.values(paid.changes).some(change => change !== null) &&
                t('dashboard.comparedWith', {
                  span: spanText(format, paid.earlier),
                }),
              t('dashboard.conversionIs'),
              (conversion ?? 0) > 100 && t('dashboard.conversionOver'),
            ]
              .filter(Boolean)
              .join(' ')}
          />
        </>
      )}
    </>
  );
}
