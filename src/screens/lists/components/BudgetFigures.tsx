import {useTranslation} from 'react-i18next';
import type {Decimal} from '../../../../models/money/decimal';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import type {ListView} from '../../../features/lists/listViews';
import type {ColorName} from '../../../theme/theme';
import {BudgetProgress} from './BudgetProgress';

export function BudgetFigures({view: {list, totals}}: {view: ListView}) {
  const {t} = useTranslation();
  const format = useFormat();

  function figure(
    name: 'planned' | 'bought' | 'remaining',
    amount: Decimal,
    color: ColorName,
  ) {
    const [label, money] = [
      t(`lists.${name}`),
      format.money(amount, list.currency),
    ];
    return (
      <Column gap={0} accessible role="group" aria-label={`${label} ${money}`}>
        <Txt kind="label" color="muted" maxFontSizeMultiplier={1.3}>
          {label}
        </Txt>
        <Txt kind="name" color={color} maxFontSizeMultiplier={1.3}>
          {money}
        </Txt>
      </Column>
    );
  }

  return (
    <>
      <Row spread wrap gap={6}>
        {figure('planned', totals.planned, 'primary')}
        {figure('bought', totals.bought, 'text')}
        {totals.remaining !== null &&
          figure(
            'remaining',
            totals.remaining,
            totals.overBudget ? 'danger' : 'success',
          )}
      </Row>
      <Row>
        <Column grow>
          <BudgetProgress totals={totals} />
        </Column>
        {totals.overBudget && (
          <Txt
            kind="badge"
            color="danger"
            role="alert"
            maxFontSizeMultiplier={1.3}>
            {t('lists.overBudget')}
          </Txt>
        )}
      </Row>
    </>
  );
}
