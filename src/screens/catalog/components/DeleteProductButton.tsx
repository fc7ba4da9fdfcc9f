import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products/product';
import {Button} from '../../../components/Button';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {useRemoveProductsMutation} from '../../../features/products/productsApi';
import {useAttempt} from '../../../hooks/useAttempt';
import {useIsOnline} from '../../../hooks/useIsOnline';

export function DeleteProductButton({
  product,
  onDeleted,
}: {
  product: Product;
  onDeleted(): void;
}) {
  const {t} = useTranslation();
  const {ask} = useOverlays();
  const attempt = useAttempt();
  const online = useIsOnline();
  const [removeProducts, {isLoading}] = useRemoveProductsMutation();

  async function remove() {
    const confirmed = await ask({
      title: t('products.deleteTitle', {name: product.name}),
      body: t('products.deleteBody'),
      confirm: t('common.delete'),
      danger: true,
    });
    if (
      confirmed &&
      (await attempt(
        removeProducts([product.id]).unwrap(),
        t('products.deleted'),
      ))
    ) {
      onDeleted();
    }
  }

  return (
    <Button
      look="plain"
      tone="danger"
      icon="trash-outline"
      label={t('products.delete')}
      busy={isLoading}
      disabled={!online}
      onPress={remove}
    />
  );
}
