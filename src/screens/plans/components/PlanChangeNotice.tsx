import {useTranslation} from 'react-i18next';
import type {Plan} from '../../../../models/plans/plan';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../context/localeContext';
import {useDismissPlanChangeMutation} from '../../../features/plans/plansApi';
import {useAttempt} from '../../../hooks/useAttempt';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePlanStanding} from '../../../hooks/usePlanStanding';

export function PlanChangeNotice({plan}: {plan: Plan}) {
  const {t} = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const online = useIsOnline();
  const standing = usePlanStanding();
  const [dismiss, {isLoading}] = useDismissPlanChangeMutation();
  const change = standing.data?.change;
  if (!change) {
    return null;
  }

  const effects = (['unpublished', 'promotionsEnded'] as const)
    .filter(effect => change[effect] > 0)
    .map(effect =>
      t(`plans.change.${effect}`, {
        count: change[effect],
        total: format.number(change[effect]),
      }),
    );
  const cause = t(
    change.to === plan ? 'plans.change.now' : 'plans.change.earlier',
    {
      from: t(`common.plans.${change.from}`),
      to: t(`common.plans.${change.to}`),
    },
  );
  return (
    // Back on a better plan, only what it didn't undo is still news.
    (change.to === plan || effects.length > 0) && (
      <Notice
        tone="warning"
        text={[cause, ...effects].join(' ')}
        action={{
          label: t('plans.change.dismiss'),
          busy: isLoading || standing.loading,
          disabled: !online,
          onPress: () => attempt(dismiss().unwrap()),
        }}
      />
    )
  );
}
