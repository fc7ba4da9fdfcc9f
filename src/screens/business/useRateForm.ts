import {useTranslation} from 'react-i18next';
import {
  findConversion,
  rateOf,
  type MarketRates,
} from '../../../models/money/conversion';
import {
  gapPercent,
  isUnusualGap,
  rateChoiceSchema,
  type RateChoice,
} from '../../../models/suppliers/customRate';
import type {Supplier} from '../../../models/suppliers/supplier';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useFormat} from '../../context/localeContext';
import {useSaveRateChoiceMutation} from '../../features/suppliers/suppliersApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {NOT_SAVED, useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';

export function useRateForm(supplier: Supplier, rates: MarketRates) {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask, toast} = useOverlays();
  const navigation = useAppNavigation();
  const [saveRateChoice] = useSaveRateChoiceMutation();

  function gapOf({priceCurrency, localCurrency, customRate}: RateChoice) {
    const market = rateOf(
      findConversion(priceCurrency, localCurrency, rates, null),
    );
    if (!market || !customRate) {
      return null;
    }
    const percent = gapPercent(customRate, market);
    return {
      isUnusual: isUnusualGap(percent),
      figures: t('suppliers.rate.checkBody', {
        own: format.rate(customRate),
        market: format.rate(market),
      }),
      text:
        percent === 0
          ? ''
          : t(percent > 0 ? 'suppliers.rate.above' : 'suppliers.rate.below', {
              percent: format.number(Math.abs(percent)),
            }),
    };
  }

  async function save(choice: RateChoice) {
    const gap = choice.useCustomRate ? gapOf(choice) : null;
    const confirmed =
      !gap?.isUnusual ||
      (await ask({
        title: t('suppliers.rate.checkTitle'),
        body: `${gap.figures} ${gap.text}`,
        confirm: t('suppliers.rate.checkConfirm'),
        cancel: t('suppliers.rate.checkCancel'),
      }));
    if (!confirmed) {
      return NOT_SAVED;
    }
    await saveRateChoice(choice).unwrap();
    toast({text: t('common.saved')});
    navigation.goBack();
  }

  const {priceCurrency, localCurrency, useCustomRate} = supplier;
  const form = useForm({
    schema: rateChoiceSchema,
    initial: {
      priceCurrency,
      localCurrency,
      useCustomRate,
      customRate: format.editable(supplier.customRate),
    },
    draftKey: 'rate',
    save,
  });
  useLeaveGuard(form);
  return {form, gap: form.valid && gapOf(form.valid)};
}
