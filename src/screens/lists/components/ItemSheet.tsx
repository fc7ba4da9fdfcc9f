import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changedFields} from '../../../../models/collections';
import type {ListItem} from '../../../../models/lists/list';
import {byHand} from '../../../../models/lists/quantity';
import {fieldsOfForm, itemFormSchema} from '../../../../models/lists/schemas';
import type {Unit} from '../../../../models/products/pack';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {UnitSelect} from '../../../components/selects';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useForm} from '../../../hooks/useForm';
import {useListEdits} from '../../../hooks/useLists';
import {priceLabel, totalText} from '../listText';
import {PacksField} from './PacksField';

interface Props {
  item: ListItem;
  currency: string;
  requestId: string | undefined;
  /** Opens with the keypad on the price. */
  atPrice: boolean;
  onDelete(): void;
  onClose(): void;
}

export function ItemSheet({
  item,
  currency,
  requestId,
  atPrice,
  onDelete,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {editItems} = useListEdits();
  // Only what is changed here is saved, so another phone's edit meanwhile stands.
  const [opened] = useState(item);
  const {id, link} = item;
  const form = useForm({
    schema: itemFormSchema,
    initial: {
      label: item.label,
      quantity: format.editable(item.quantity),
      estPrice: format.editable(item.estPrice),
      packSize: format.editable(item.wanted?.size ?? null),
      unit: (item.wanted?.unit ?? '') as Unit | '',
    },
    async save(typed) {
      editItems(item.listId, [
        {id, ...byHand(item, changedFields(opened, fieldsOfForm(typed)))},
      ]);
      onClose();
    },
  });
  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };
  return (
    <Sheet
      title={opened.label}
      onClose={onClose}
      unsaved={form.unsaved}
      footer={
        <Row>
          <Button
            look="tinted"
            tone="danger"
            label={t('common.delete')}
            onPress={leaveFor(onDelete)}
          />
          <Button grow label={t('common.save')} onPress={form.submit} />
        </Row>
      }>
      {!!form.failure && <Notice tone="danger" text={form.failure} />}
      <TextField
        {...form.field('estPrice')}
        label={priceLabel(
          {...item, ...(form.valid && fieldsOfForm(form.valid))},
          t,
          format,
        )}
        hint={
          form.valid ? totalText(form.valid, currency, t, format) : undefined
        }
        placeholder={t('common.optional')}
        inputMode="decimal"
        suffix={currency}
        autoFocus={atPrice}
        selectTextOnFocus
        onSubmitEditing={() => form.submit()}
      />
      <PacksField {...form.field('quantity')} pack={link?.pack} />
      <TextField {...form.field('label')} label={t('lists.name')} />
      <Row top gap={12}>
        <TextField
          {...form.field('packSize')}
          grow
          label={t(
            link || (form.valid ?? item).quantity === '1'
              ? 'lists.item.wanted'
              : 'lists.item.each',
          )}
          placeholder={t('common.optional')}
          inputMode="decimal"
        />
        <UnitSelect {...form.field('unit')} grow label={t('lists.item.unit')} />
      </Row>
      {link && (
        <Row wrap>
          <Button
            small
            grow
            look="tinted"
            icon="pricetag-outline"
            label={t('lists.item.viewProduct')}
            disabled={form.unsaved}
            onPress={leaveFor(() =>
              navigate('ProductDetail', {productId: link.productId}),
            )}
          />
          {!!requestId && (
            <Button
              small
              grow
              look="tinted"
              icon="receipt-outline"
              label={t('lists.item.viewRequest')}
              disabled={form.unsaved}
              onPress={leaveFor(() => navigate('RequestDetail', {requestId}))}
            />
          )}
        </Row>
      )}
    </Sheet>
  );
}
