import {useTranslation} from 'react-i18next';
import type {Dashboard, Figures} from '../../../models/statistics/dashboard';
import {useFormat} from '../../context/localeContext';

/** What there is to chart. Each currency is a measure of its own. */
export function useMeasures({totals, currency: local}: Dashboard) {
  const {t} = useTranslation();
  const format = useFormat();
  const sales = Object.keys({[local]: '0', ...totals.sales}).map(currency => ({
    label: t('dashboard.salesIn', {currency}),
    sizeOf: (figures: Figures) => Number(figures.sales[currency] ?? 0),
    textOf: (figures: Figures) =>
      format.money(figures.sales[currency] ?? 0, currency),
  }));
  const counts = (['requests', 'views'] as const).map(name => ({
    label: t(`dashboard.figures.${name}`),
    sizeOf: (figures: Figures) => figures[name] ?? 0,
    textOf: (figures: Figures) => format.number(figures[name] ?? 0),
  }));
  return [...sales, ...counts].filter(({sizeOf}) => sizeOf(totals) > 0);
}
