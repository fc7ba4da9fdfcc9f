import {useTranslation} from 'react-i18next';
import type {Offer} from '../../../models/listings/offer';
import {linkedTo, offerIn} from '../../../models/lists/prices';
import {addToListSchema} from '../../../models/lists/schemas';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useAccount} from '../../context/accountContext';
import type {ListView} from '../../features/lists/listViews';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useForm} from '../../hooks/useForm';
import {useListEdits} from '../../hooks/useLists';
import {useNow} from '../../hooks/useNow';
import {useMarketRates, useSupplier} from '../../hooks/useSuppliers';
import {useAppSelector} from '../../store';

export function useAddToList(
  offer: Offer,
  lists: ListView[],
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
    const view = lists.find(({id}) => id === listId);
    const currency = view?.list.currency ?? localCurrency;
    const priced = offerIn(currency, offer, rates, supplier);
    return {
      view,
      currency,
      conversion: priced.conversion,
      ...linkedTo(priced, now),
    };
  }

  const form = useForm({
    schema: addToListSchema,
    initial: {
      listId: (targetOf(lastUsedId).view ?? lists[0])?.id ?? '',
      name: '',
      quantity: '1',
      estPrice: '',
    },
    async save({name, quantity, ...typed}) {
      const {view, currency, link, estPrice} = targetOf(typed.listId);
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
        text: t('lists.addTo.done', {name: view?.list.name ?? name}),
        action: {
          label: t('lists.addTo.view'),
          onPress: () => navigate('ListDetail', {listId}),
        },
      });
    },
  });

  return {form, ...targetOf(form.values.listId)};
}
