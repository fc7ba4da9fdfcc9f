import {useTranslation} from 'react-i18next';
import {MONEY_PLACES} from '../../../../models/money/decimal';
import {parseTypedNumber} from '../../../../models/money/typedNumber';
import {isPlanLimit} from '../../../../models/products/planLimit';
import type {Product} from '../../../../models/products/product';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {Row, Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Screen, Scroll} from '../../../components/Screen';
import {
  CategorySelect,
  CurrencySelect,
  UnitSelect,
} from '../../../components/selects';
import {SendButton} from '../../../components/SendButton';
import {TextField} from '../../../components/TextField';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useProductForm} from '../useProductForm';
import {BuyersSee} from './BuyersSee';
import {DeleteProductButton} from './DeleteProductButton';
import {PhotoFields} from './PhotoFields';

interface Props {
  title: string;
  product: Product | null;
  supplier: Supplier;
  onDeleted(): void;
}

export function ProductForm({title, product, supplier, onDeleted}: Props) {
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  const {navigate} = useAppNavigation();
  const {form, photos, discard} = useProductForm(product, supplier);
  const {currency, photoKeys} = form.values;
  const price = parseTypedNumber(
    form.values.price,
    decimalSign,
    MONEY_PLACES,
  ).value;
  const isPublished = product?.status === 'published';
  const needsUpgrade = isPlanLimit(form.refusal);

  const footer = (
    <>
      {needsUpgrade && form.failure && (
        <Notice
          tone="warning"
          text={form.failure}
          action={{
            label: t('products.upgrade.confirm'),
            onPress: () => navigate('Plans'),
          }}
        />
      )}
      <SendButton
        label={t(isPublished ? 'common.save' : 'products.publish')}
        busy={form.saving}
        failure={needsUpgrade ? null : (form.failure ?? form.blocked)}
        onPress={() => form.submit('published')}
        second={{
          label: t(isPublished ? 'products.saveAsDraft' : 'products.saveDraft'),
          onPress: () => form.submit('draft'),
        }}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Scroll>
        <PhotoFields
          {...photos}
          keys={photoKeys}
          onChange={keys => form.set({photoKeys: keys})}
        />
        <TextField {...form.field('name')} label={t('products.name')} />
        <Row top gap={12}>
          <TextField
            {...form.field('price')}
            grow
            label={t('products.price')}
            inputMode="decimal"
          />
          <CurrencySelect
            {...form.field('currency')}
            grow
            label={t('products.currency')}
          />
        </Row>
        <BuyersSee
          supplier={supplier}
          product={
            price && Number(price) > 0
              ? {price, currency, promotion: product?.promotion ?? null}
              : null
          }
        />
        <Column gap={6}>
          <Row top gap={12}>
            <TextField
              {...form.field('packSize')}
              grow
              label={t('products.packSize')}
              inputMode="decimal"
            />
            <UnitSelect
              {...form.field('unit')}
              grow
              label={t('products.unit')}
              onChange={unit =>
                form.set(({packSize}) => ({
                  unit,
                  packSize: unit && (packSize || '1'),
                }))
              }
            />
          </Row>
          <Txt kind="caption" color="muted">
            {t('products.packHint')}
          </Txt>
        </Column>
        <TextField
          {...form.field('stock')}
          label={t('products.stock')}
          hint={t('products.stockHint')}
          inputMode="numeric"
        />
        <CategorySelect
          {...form.field('category')}
          label={t('products.category')}
        />
        <TextField
          {...form.field('description')}
          label={t('products.description')}
          placeholder={t('common.optional')}
          multiline
        />
        <TextField
          {...form.field('code')}
          label={t('products.code')}
          hint={t('products.codeHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        {product && (
          <DeleteProductButton
            product={product}
            onDeleted={() => {
              discard();
              onDeleted();
            }}
          />
        )}
      </Scroll>
    </Screen>
  );
}
