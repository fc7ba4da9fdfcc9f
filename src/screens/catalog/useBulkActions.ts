import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../models/products/product';
import {useOverlays} from '../../components/overlays/overlayContext';
import {
  usePublishProductsMutation,
  useRemoveProductsMutation,
  useUnpublishProductsMutation,
} from '../../features/products/productsApi';
import {useCounted} from '../../hooks/useCounted';
import {useIsOnline} from '../../hooks/useIsOnline';
import {usePlanAttempt} from './useUpgradePrompt';

type Verb = 'publish' | 'unpublish' | 'remove';

/** The props of the buttons that act on the selected products. */
export function useBulkActions(products: Product[], onDone: () => void) {
  const {t} = useTranslation();
  const counted = useCounted();
  const {ask} = useOverlays();
  const attempt = usePlanAttempt();
  const [publish] = usePublishProductsMutation();
  const [unpublish] = useUnpublishProductsMutation();
  const [remove] = useRemoveProductsMutation();
  const [running, setRunning] = useState<Verb | null>(null);
  const blocked = !useIsOnline() || running !== null || products.length === 0;

  const confirmRemoval = () =>
    ask({
      title: t('priceLists.bulk.removeTitle', counted(products.length)),
      body: t('priceLists.bulk.removeBody'),
      confirm: t('common.delete'),
      danger: true,
    });

  function buttonFor(verb: Verb, due: Product[]) {
    async function onPress() {
      if (verb === 'remove' && !(await confirmRemoval())) {
        return;
      }
      setRunning(verb);
      const work = {publish, unpublish, remove}[verb](due.map(({id}) => id));
      const done = await attempt(
        work.unwrap(),
        t(`priceLists.bulk.done.${verb}`, counted(due.length)),
      );
      setRunning(null);
      if (done) {
        onDone();
      }
    }
    return {
      label: t(`priceLists.bulk.${verb}`),
      busy: running === verb,
      disabled: blocked || due.length === 0,
      onPress,
    };
  }

  return {
    blocked,
    publish: buttonFor(
      'publish',
      products.filter(({status}) => status === 'draft'),
    ),
    unpublish: buttonFor(
      'unpublish',
      products.filter(({status}) => status === 'published'),
    ),
    remove: buttonFor('remove', products),
  };
}
