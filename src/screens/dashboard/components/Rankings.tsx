import {useTranslation} from 'react-i18next';
import type {Dashboard, Ranked} from '../../../../models/statistics/dashboard';
import {Column, Row} from '../../../components/layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {amountTexts} from '../figureText';
import {ReportCard} from './ReportCard';

interface Props {
  title: string;
  rows: (Ranked & {figure: string; detail?: string})[];
}

function Ranking({title, rows}: Props) {
  const {t} = useTranslation();
  const nameOf = ({name}: Ranked) => name ?? t('dashboard.deletedProduct');
  return (
    rows.length > 0 && (
      <ReportCard title={title}>
        {rows.map(row => (
          <Column key={row.id} gap={4}>
            <Row spread wrap gap={4}>
              <Txt kind="strong" numberOfLines={2}>
                {nameOf(row)}
              </Txt>
              <Txt kind="price" color="primary">
                {row.figure}
              </Txt>
            </Row>
            <ProgressBar label={nameOf(row)} share={row.share} />
            {!!row.detail && (
              <Txt kind="caption" color="muted">
                {row.detail}
              </Txt>
            )}
          </Column>
        ))}
      </ReportCard>
    )
  );
}

export function Rankings({
  dashboard: {topProducts, currency, paid},
}: {
  dashboard: Dashboard;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <Ranking
        title={t('dashboard.topProducts')}
        rows={topProducts.map(({packs, sales, ...product}) => ({
          ...product,
          figure: amountTexts(format, sales, currency).join(' + '),
          detail: t('dashboard.sold', {
            count: packs,
            total: format.number(packs),
          }),
        }))}
      />
      <Ranking
        title={t('dashboard.mostViewed')}
        rows={(paid?.mostViewed ?? []).map(({views, ...product}) => ({
          ...product,
          figure: format.number(views),
        }))}
      />
    </>
  );
}
