import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  PRODUCT_LIMIT,
  type PaidPlan,
  type Plan,
} from '../../../../models/plans/plan';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Bone} from '../../../components/Skeleton';
import {Txt} from '../../../components/Txt';
import {themedStyles, useLook} from '../../../context/lookContext';
import type {PlanShop} from '../usePlanShop';

const FACES = {
  free: {
    icon: 'storefront',
    fill: 'raised',
    ink: 'text',
    benefits: ['products', 'selling', 'basicDashboard'],
  },
  gold: {
    icon: 'star',
    fill: 'gold',
    ink: 'onPlan',
    benefits: ['products', 'promotions', 'views', 'history'],
  },
  diamond: {
    icon: 'diamond',
    fill: 'diamond',
    ink: 'onPlan',
    benefits: ['unlimited', 'placement', 'allOfGold'],
  },
} as const;

const offerOf = (shop: PlanShop, plan: Plan) =>
  shop.prices.data?.find(offer => offer.plan === plan);

function Price({plan, shop}: {plan: PaidPlan; shop: PlanShop}) {
  const {t} = useTranslation();
  const offer = offerOf(shop, plan);
  return offer ? (
    <Txt kind="heading" color="primary">
      {t(`plans.price.${offer.period}`, {price: offer.price})}
    </Txt>
  ) : (
    shop.prices.loading && <Bone width={120} height={18} />
  );
}

interface Props {
  plan: Plan;
  isCurrent: boolean;
  shop: PlanShop;
}

export function PlanCard({plan, isCurrent, shop}: Props) {
  const {t} = useTranslation();
  const {colors} = useLook();
  const styles = useStyles();
  const {icon, fill, ink, benefits} = FACES[plan];
  const name = t(`common.plans.${plan}`);
  const isTaken = isCurrent || plan === shop.subscription?.nextPlan;
  return (
    <Card style={[styles.card, isCurrent && styles.current]}>
      <Row gap={12}>
        <View style={[styles.emblem, {backgroundColor: colors[fill]}]}>
          <Icon name={icon} color={ink} size={24} />
        </View>
        <Column gap={2} grow>
          <Row spread wrap>
            <Txt kind="title" role="heading">
              {name}
            </Txt>
            {isCurrent && <Badge label={t('plans.current')} />}
          </Row>
          {plan === 'free' ? (
            <Txt color="muted">{t('plans.price.none')}</Txt>
          ) : (
            <Price plan={plan} shop={shop} />
          )}
        </Column>
      </Row>
      <Column gap={6}>
        {benefits.map(benefit => (
          <Row key={benefit} top>
            <Icon name="checkmark" color="success" />
            <Txt grow>
              {t(`plans.benefits.${benefit}`, {limit: PRODUCT_LIMIT[plan]})}
            </Txt>
          </Row>
        ))}
      </Column>
      {plan !== 'free' && !isTaken && offerOf(shop, plan) && (
        <Button
          label={t('plans.subscribe', {plan: name})}
          busy={shop.busy === plan}
          disabled={!shop.canBuy}
          onPress={() => shop.buy(plan)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    card: {gap: 14, borderRadius: 20},
    current: {borderColor: colors.primary},
    emblem: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 14,
    },
  }),
);
