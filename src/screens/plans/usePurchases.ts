import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaidPlan} from '../../../models/plans/plan';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {buyPlan, restorePurchases} from '../../features/plans/purchases';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppDispatch} from '../../store';

export function usePurchases() {
  const {t} = useTranslation();
  const format = useFormat();
  const {toast} = useOverlays();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [busy, setBusy] = useState<PaidPlan | 'restore' | null>(null);
  const nameOf = (plan: PaidPlan) => t(`common.plans.${plan}`);

  async function buy(wanted: PaidPlan, accountToken: string) {
    const bought = await dispatch(buyPlan(wanted, accountToken));
    const plan = nameOf(wanted);
    if (!bought) {
      toast({text: t('plans.outcome.cancelled'), tone: 'muted'});
    } else if (bought.status === 'expired') {
      toast({text: t('plans.outcome.expired'), tone: 'warning'});
    } else if (bought.plan === wanted) {
      toast({text: t('plans.outcome.started', {plan})});
    } else {
      toast({
        text: t('plans.outcome.deferred', {
          plan,
          date: format.date(bought.expiresAt),
        }),
      });
    }
  }

  async function restore() {
    const restored = await dispatch(restorePurchases());
    toast(
      restored
        ? {text: t('plans.outcome.restored', {plan: nameOf(restored.plan)})}
        : {text: t('plans.outcome.nothingToRestore'), tone: 'muted'},
    );
  }

  async function run(name: typeof busy, work: Promise<void>) {
    setBusy(name);
    await attempt(work);
    setBusy(null);
  }

  return {
    busy,
    buy: (plan: PaidPlan, accountToken: string) =>
      run(plan, buy(plan, accountToken)),
    restore: () => run('restore', restore()),
  };
}
