import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changeOf} from '../../../models/products/bulk';
import type {Product} from '../../../models/products/product';
import {
  planRepricing,
  repricingSchema,
  type Direction,
} from '../../../models/products/repricing';
import {useOverlays} from '../../components/overlays/overlayContext';
import {
  repricingConfirmed,
  repricingSent,
} from '../../features/priceLists/priceListsSlice';
import {useChangeProductsMutation} from '../../features/products/productsApi';
import {useCounted} from '../../hooks/useCounted';
import {useForm} from '../../hooks/useForm';
import {useAppStore} from '../../store';

export function useRepricing(selected: Product[], onDone: () => void) {
  const {t} = useTranslation();
  const counted = useCounted();
  const {toast} = useOverlays();
  const store = useAppStore();
  const [changeProducts] = useChangeProductsMutation();
  // Held still, so that a retry sends the same prices again.
  const [products] = useState(selected);
  const [unconfirmed] = useState(
    store.getState().priceLists.unconfirmedRepricing,
  );

  const form = useForm({
    schema: repricingSchema,
    initial: {direction: 'raise' as Direction, percent: ''},
    async save(): Promise<void> {
      if (!plan) {
        return;
      }
      store.dispatch(repricingSent(plan.sent));
      const {changed, skipped} = await changeProducts(
        plan.repriced.map(({product, price}) => changeOf(product, {price})),
      ).unwrap();
      store.dispatch(repricingConfirmed(products.map(({id}) => id)));
      const done = t(
        'priceLists.reprice.done',
        counted(changed + plan.doneBefore),
      );
      toast(
        skipped > 0
          ? {
              text: `${done}. ${t('priceLists.skipped', counted(skipped))}`,
              tone: 'warning',
            }
          : {text: done},
      );
      onDone();
    },
  });
  const percent =
    form.valid &&
    (form.valid.direction === 'lower' ? '-' : '') + form.valid.percent;
  const plan = useMemo(
    () =>
      percent
        ? planRepricing(products, percent, unconfirmed, Date.now())
        : null,
    [products, percent, unconfirmed],
  );
  return {form, plan};
}
