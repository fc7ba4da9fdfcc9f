import {useTranslation} from 'react-i18next';
import type {Offer} from '../../../models/listings/offer';
import type {ShoppingList} from '../../../models/lists/list';
import {linkedTo, offerIn} from '../../../models/lists/prices';
import {addToListSchema} from '../../../models/lists/schemas';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useAccount} from '../../context/accountContext';
import {selectList} from '../../features/lists/listViews';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useForm} from '../../hooks/useForm';
import {useListEdits} from '../../hooks/useLists';
import {useNow} from '../../hooks/useNow';
import {useMarketRates, useSupplier} from '../../hooks/useSuppliers';
import {useAppSelector} from '../../store';

export function useAddToList(
  offer: Offer,
  lists: ShoppingList[],
  onAdded: () => void,
) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {navigate} = useAppNavigation();
  const {localCurrency} = useAccount();
  const {createList, addItems} = useListEdits();
  const now = useNow();
  const supplier = useSupplier(offer.supplierId).data;
  const rates = useMarketRates().data;
  const lastUsedId = useAppSelector(state => state.lists.lastAddedTo);

  function targetOf(listId: string | null) {
    const list = lists.find(({id}) => id === listId);
    const currency = list?.currency ?? localCurrency;
    const priced = offerIn(currency, offer, rates, supplier);
    return {
      list,
      currency,
      conversion: priced.conversion,
      ...linkedTo(priced, now),
    };
  }

  const form = useForm({
    schema: addToListSchema,
    initial: {
      listId: (targetOf(lastUsedId).list ?? lists[0])?.id ?? '',
      name: '',
      quantity: '1',
      estPrice: '',
    },
    async save({name, quantity, ...typed}) {
      const {list, currency, link, estPrice} = targetOf(typed.listId);
      const item = {
        label: offer.name,
        quantity,
        link,
        estPrice: estPrice ?? typed.estPrice,
      };
      const listId =
        typed.listId || createList({name, budget: null, currency}, [item]);
      if (typed.listId) {
        addItems(listId, [item]);
      }
      onAdded();
      toast({
        text: t('lists.addTo.done', {name: list?.name ?? name}),
        action: {
          label: t('lists.addTo.view'),
          onPress: () => navigate('ListDetail', {listId}),
        },
      });
    },
  });

  const view = useAppSelector(state => selectList(state, form.values.listId));
  return {form, view, ...targetOf(form.values.listId)};
}
