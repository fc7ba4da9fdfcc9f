import Big from 'big.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BasketPlan} from '../../../../models/basket/plan';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {themedStyles} from '../../../context/lookContext';

interface Props {
  plan: BasketPlan;
  itemCount: number;
  currency: string;
  chosen: boolean;
  onPress(): void;
}

export function PlanOption({
  plan,
  itemCount,
  currency,
  chosen,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const saved = Big(plan.saving?.amount ?? 0);
  const found = t('basket.found', {
    found: itemCount - plan.missing.length,
    count: itemCount,
  });
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}>
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={chosen ? 'primary' : 'muted'}
      />
      <Column gap={4} grow>
        <Row spread wrap gap={2}>
          <Txt kind="heading">
            {t('basket.stops', {count: plan.stops.length})}
          </Txt>
          <Txt kind="price" color="primary">
            {format.money(plan.total, currency)}
          </Txt>
        </Row>
        <Txt
          kind="caption"
          color={plan.missing.length > 0 ? 'warning' : 'muted'}>
          {`${found} · ${format.distance(plan.km)}`}
        </Txt>
        {plan.saving && !saved.eq(0) && (
          <Badge
            tone={saved.gt(0) ? 'success' : 'warning'}
            label={t(saved.gt(0) ? 'basket.saves' : 'basket.costsMore', {
              count: plan.saving.items,
              amount: format.money(saved.abs(), currency),
            })}
          />
        )}
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      gap: 10,
      padding: 12,
      borderRadius: 16,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    chosen: {borderColor: colors.primary},
  }),
);
