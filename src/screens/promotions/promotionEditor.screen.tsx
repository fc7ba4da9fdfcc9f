import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isPaid} from '../../../models/plans/plan';
import {DISCOUNT_RANGE} from '../../../models/promotions/promotion';
import type {Supplier} from '../../../models/suppliers/supplier';
import {Chip} from '../../components/Chip';
import {Column, Row} from '../../components/layout';
import {LoadedScreen} from '../../components/LoadedScreen';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {TextField} from '../../components/TextField';
import {useFormat} from '../../context/localeContext';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {BuyersSee} from '../catalog/components/BuyersSee';
import {DayField} from './components/DayField';
import {OpenerField} from './components/OpenerField';
import {ProductChooser} from './components/ProductChooser';
import {PromotionsLocked} from './components/PromotionsLocked';
import {usePromotionForm} from './usePromotionForm';

const USUAL_DISCOUNTS = ['5', '10', '20', '30'];

function PromotionForm({
  supplier,
  productId,
}: {
  supplier: Supplier;
  productId?: string;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const {form, today, product, startOn} = usePromotionForm(productId);
  return (
    <Screen
      title={t('promotions.new')}
      footer={
        <SendButton
          label={t('promotions.save')}
          busy={form.saving}
          failure={form.failure ?? form.blocked}
          onPress={form.submit}
        />
      }>
      <Scroll>
        <OpenerField
          icon="search"
          label={t('promotions.product')}
          text={product ? format.withPack(product) : t('common.choose')}
          hint={
            product?.status === 'draft' ? t('promotions.onDraft') : undefined
          }
          error={form.field('productId').error}
          open={choosing}
          onToggle={setChoosing}
        />
        <Column gap={4}>
          <TextField
            {...form.field('discountPct')}
            label={t('promotions.discount')}
            placeholder={`${DISCOUNT_RANGE.min}–${DISCOUNT_RANGE.max}`}
            inputMode="numeric"
            suffix="%"
          />
          <Row wrap>
            {USUAL_DISCOUNTS.map(discountPct => (
              <Chip
                key={discountPct}
                label={`${discountPct}%`}
                chosen={form.values.discountPct === discountPct}
                onPress={() => form.set({discountPct})}
              />
            ))}
          </Row>
        </Column>
        <BuyersSee product={product ?? null} supplier={supplier} />
        <DayField
          {...form.field('firstDay')}
          label={t('promotions.firstDay')}
          earliest={today}
          onChange={startOn}
        />
        <DayField
          {...form.field('lastDay')}
          label={t('promotions.lastDay')}
          hint={t('promotions.daysHint')}
          earliest={form.values.firstDay}
        />
      </Scroll>
      {choosing && (
        <ProductChooser
          onChoose={id => {
            form.set({productId: id});
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export function PromotionEditorScreen({route}: ScreenProps<'PromotionEditor'>) {
  const title = useTranslation().t('promotions.new');
  return (
    <LoadedScreen title={title} from={useOwnBusiness()}>
      {supplier =>
        isPaid(supplier.plan) ? (
          <PromotionForm
            supplier={supplier}
            productId={route.params?.productId}
          />
        ) : (
          <Screen title={title}>
            <PromotionsLocked />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
