import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products/product';
import {Toggle} from '../../../components/Toggle';
import {
  useEditProductMutation,
  usePublishProductsMutation,
} from '../../../features/products/productsApi';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {usePlanAttempt} from '../useUpgradePrompt';

export function PublishedToggle({product}: {product: Product}) {
  const {t} = useTranslation();
  const online = useIsOnline();
  const attempt = usePlanAttempt();
  const [publish, publishing] = usePublishProductsMutation();
  const [edit, editing] = useEditProductMutation();
  const {id, name, stock, status, updatedAt} = product;
  // The switch moves at once, and follows the product again when that changes.
  const [wanted, setWanted] = useState<{on: boolean; updatedAt: number}>();

  async function change(on: boolean) {
    setWanted({on, updatedAt});
    const work = on
      ? publish([id])
      : edit({id, seenStock: stock, changes: {status: 'draft'}});
    if (!(await attempt(work.unwrap()))) {
      setWanted(undefined);
    }
  }

  return (
    <Toggle
      bare
      label={t('priceLists.catalog.published', {name})}
      value={
        wanted?.updatedAt === updatedAt ? wanted.on : status === 'published'
      }
      disabled={!online || publishing.isLoading || editing.isLoading}
      onChange={change}
    />
  );
}
