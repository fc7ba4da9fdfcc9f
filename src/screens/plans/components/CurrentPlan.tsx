import {useTranslation} from 'react-i18next';
import {PRODUCT_LIMIT} from '../../../../models/plans/plan';
import {
  graceEndOf,
  type Subscription,
} from '../../../../models/plans/subscription';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {PlanBadge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Row} from '../../../components/layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useNow} from '../../../hooks/useNow';
import type {PlanShop} from '../usePlanShop';

function Term({
  subscription: {status, expiresAt, nextPlan},
}: {
  subscription: Subscription;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const date = format.date(expiresAt);
  const ahead = nextPlan
    ? t('plans.outcome.deferred', {plan: t(`common.plans.${nextPlan}`), date})
    : t(status === 'active' ? 'plans.renews' : 'plans.ends', {date});
  const text =
    expiresAt <= now
      ? t('plans.inGrace', {date: format.dateTime(graceEndOf(expiresAt))})
      : ahead;
  return <Fact icon="calendar-outline" text={text} />;
}

export function CurrentPlan({
  supplier: {plan},
  shop,
}: {
  supplier: Supplier;
  shop: PlanShop;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {productCount: count, subscription} = shop;
  const limit = PRODUCT_LIMIT[plan];
  const used = format.number(count ?? 0);
  const usage = limit
    ? t('priceLists.catalog.usage', {used, limit: format.number(limit)})
    : t('plans.unlimitedUsage', {count: count ?? 0, used});
  return (
    <Card>
      <Row spread>
        <Txt kind="label" color="muted" role="heading">
          {t('plans.yours')}
        </Txt>
        <PlanBadge plan={plan} />
      </Row>
      {count !== undefined && <Txt kind="heading">{usage}</Txt>}
      {count !== undefined && limit !== null && (
        <ProgressBar
          label={usage}
          share={count / limit}
          tone={count >= limit ? 'warning' : 'primary'}
        />
      )}
      {subscription && <Term subscription={subscription} />}
    </Card>
  );
}
