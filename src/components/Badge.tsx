import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Plan} from '../../models/plans/plan';
import {stockLevelOf} from '../../models/products/product';
import {useFormat} from '../context/localeContext';
import {useLook} from '../context/lookContext';
import {tint, type ColorName, type Tone} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A fill in place of the tint, for use over a photo. */
  solid?: {fill: ColorName; ink: ColorName};
}

export function Badge({label, icon, tone = 'primary', solid}: Props) {
  const {colors} = useLook();
  const ink = solid?.ink ?? tone;
  const backgroundColor = solid ? colors[solid.fill] : tint(colors[tone]);
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Txt kind="badge" color={ink}>
        {label}
      </Txt>
    </View>
  );
}

export function PlanBadge({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const label = t(`common.plans.${plan}`);
  return plan === 'free' ? (
    <Badge label={label} tone="muted" />
  ) : (
    <Badge
      label={label}
      icon={plan === 'gold' ? 'star' : 'diamond'}
      solid={{fill: plan, ink: 'onPlan'}}
    />
  );
}

const STOCK_TONES = {
  out: 'danger',
  low: 'warning',
  available: 'success',
} as const;

export function StockBadge({stock}: {stock: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const level = stockLevelOf(stock);
  return (
    <Badge
      tone={STOCK_TONES[level]}
      label={t(`common.stock.${level}`, {
        count: stock,
        stock: format.number(stock),
      })}
    />
  );
}

export const DiscountBadge = ({percent}: {percent: number}) => (
  <Badge label={`−${percent}%`} solid={{fill: 'dangerFill', ink: 'onFill'}} />
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
  },
});
