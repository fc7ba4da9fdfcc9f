import {useTranslation} from 'react-i18next';
import type {ListTotals} from '../../../../models/lists/totals';
import {ProgressBar} from '../../../components/ProgressBar';

export function BudgetProgress({totals}: {totals: ListTotals}) {
  const {t} = useTranslation();
  return totals.remaining === null ? (
    <ProgressBar
      label={t('lists.bought')}
      share={totals.progress}
      tone="success"
    />
  ) : (
    <ProgressBar
      label={t('lists.budgetUsed')}
      share={totals.progress}
      tone={totals.overBudget ? 'danger' : 'primary'}
    />
  );
}
