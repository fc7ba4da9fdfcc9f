import {useTranslation} from 'react-i18next';
import type {Offer} from '../../../../models/listings/offer';
import type {ShoppingList} from '../../../../models/lists/list';
import {listedPacks} from '../../../../models/lists/review';
import {Button} from '../../../components/Button';
import {Loaded} from '../../../components/Loaded';
import {Notice} from '../../../components/Notice';
import {RateNote} from '../../../components/RateNote';
import {SelectField} from '../../../components/SelectField';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useLists} from '../../../hooks/useLists';
import {totalText} from '../listText';
import {useAddToList} from '../useAddToList';
import {PacksField} from './PacksField';

interface Props {
  offer: Offer;
  onClose(): void;
}

function AddForm({offer, lists, onClose}: Props & {lists: ShoppingList[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {form, view, currency, conversion, link, estPrice} = useAddToList(
    offer,
    lists,
    onClose,
  );
  const already = listedPacks(view?.items ?? [], link);
  const total =
    form.valid &&
    totalText(
      {...form.valid, estPrice: estPrice ?? form.valid.estPrice},
      currency,
      t,
      format,
    );
  return (
    <Sheet
      title={t('lists.addTo.title')}
      onClose={onClose}
      unsaved={form.values.name !== '' || form.values.estPrice !== ''}
      footer={<Button label={t('lists.addTo.add')} onPress={form.submit} />}>
      <Txt color="muted">{`${offer.name} · ${offer.supplierName}`}</Txt>
      {lists.length > 0 && (
        <SelectField
          label={t('lists.addTo.list')}
          hint={
            already === '0'
              ? undefined
              : t('lists.addTo.already', {packs: format.number(already)})
          }
          value={form.values.listId}
          // An estimate typed for one list's currency is none for another's.
          onChange={listId => form.set({listId, estPrice: ''})}
          options={[
            ...lists.map(list => ({
              value: list.id,
              label: `${list.name} · ${list.currency}`,
            })),
            {value: '', label: t('lists.addTo.newList')},
          ]}
        />
      )}
      {form.values.listId === '' && (
        <TextField
          {...form.field('name')}
          label={t('lists.addTo.name')}
          placeholder={t('lists.namePlaceholder')}
        />
      )}
      <PacksField {...form.field('quantity')} pack={offer.pack} />
      {estPrice === null && (
        <TextField
          {...form.field('estPrice')}
          label={t('lists.addTo.estimate')}
          hint={t('lists.addTo.noRate', {from: offer.currency, to: currency})}
          inputMode="decimal"
          suffix={currency}
        />
      )}
      {!!total && (
        <Txt kind="heading" color="primary">
          {total}
        </Txt>
      )}
      {estPrice !== null && (
        <RateNote conversion={conversion} from={offer.currency} to={currency} />
      )}
      {!!form.failure && <Notice tone="danger" text={form.failure} />}
    </Sheet>
  );
}

export function AddToListSheet(props: Props) {
  const {t} = useTranslation();
  const lists = useLists();
  return lists.data ? (
    <AddForm {...props} lists={lists.data} />
  ) : (
    <Sheet title={t('lists.addTo.title')} onClose={props.onClose}>
      <Loaded from={lists}>{() => null}</Loaded>
    </Sheet>
  );
}
