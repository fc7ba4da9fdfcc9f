import {useTranslation} from 'react-i18next';
import {promotionSchema} from '../../../models/promotions/schemas';
import {addDays, MINUTE, utcDayOf, type Day} from '../../../models/time';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useProductQuery} from '../../features/products/productsApi';
import {useCreatePromotionMutation} from '../../features/promotions/promotionsApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useNow} from '../../hooks/useNow';

const USUAL_DAYS = 7;

export function usePromotionForm(productId = '') {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const navigation = useAppNavigation();
  const now = useNow();
  const today = utcDayOf(now - new Date(now).getTimezoneOffset() * MINUTE);
  const [createPromotion] = useCreatePromotionMutation();
  const form = useForm({
    schema: promotionSchema,
    initial: {
      productId,
      discountPct: '',
      firstDay: today,
      lastDay: addDays(today, USUAL_DAYS - 1),
    },
    draftKey: `promotion/${productId}`,
    keepsWhole: true,
    async save(promotion) {
      await createPromotion(promotion).unwrap();
      toast({text: t('promotions.saved')});
      navigation.goBack();
    },
  });
  useLeaveGuard(form);

  const chosenId = form.values.productId;
  const product = useProductQuery(chosenId, {skip: !chosenId}).currentData;
  const discountPct = form.valid?.discountPct;
  const always = discountPct
    ? {discountPct, startsAt: 0, endsAt: Infinity}
    : null;
  return {
    form,
    today,
    /** The chosen product as it would be with the discount. */
    product: product && {...product, promotion: always},
    startOn: (firstDay: Day) =>
      form.set(({lastDay}) => ({
        firstDay,
        lastDay: lastDay < firstDay ? firstDay : lastDay,
      })),
  };
}
