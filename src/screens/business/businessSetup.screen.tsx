import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Business} from '../../../models/suppliers/business';
import type {Supplier} from '../../../models/suppliers/supplier';
import {LoadedScreen} from '../../components/LoadedScreen';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useAccount} from '../../context/accountContext';
import {roleChosen} from '../../features/session/sessionSlice';
import {
  useEditBusinessMutation,
  useOpenBusinessMutation,
} from '../../features/suppliers/suppliersApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useChanges} from '../../hooks/useChanges';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {useAppDispatch} from '../../store';
import {BusinessForm} from './components/BusinessForm';

function NewBusiness() {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const dispatch = useAppDispatch();
  const {country, localCurrency} = useAccount();
  const [openBusiness] = useOpenBusinessMutation();
  return (
    <BusinessForm
      isNew
      initial={{
        name: '',
        category: '',
        country,
        phone: '',
        address: '',
        position: null,
        hours: '',
        priceCurrency: localCurrency,
        localCurrency,
      }}
      onSave={async business => {
        await openBusiness(business).unwrap();
        toast({text: t('suppliers.setup.opened')});
        dispatch(roleChosen('supplier'));
      }}
    />
  );
}

function KnownBusiness({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const navigation = useAppNavigation();
  const changesOf = useChanges<Business>();
  const [editBusiness] = useEditBusinessMutation();
  const {
    name,
    category,
    country,
    phone,
    address,
    lat,
    lng,
    hours,
    priceCurrency,
    localCurrency,
  } = supplier;
  const [opened] = useState<Business>({
    name,
    category,
    country,
    phone,
    address,
    position: {lat, lng},
    hours,
    priceCurrency,
    localCurrency,
  });
  return (
    <BusinessForm
      initial={opened}
      hasOwnRate={supplier.customRate !== null}
      onSave={async business => {
        await editBusiness(changesOf(opened, business)).unwrap();
        toast({text: t('common.saved')});
        navigation.goBack();
      }}
    />
  );
}

export function BusinessSetupScreen() {
  const {t} = useTranslation();
  const business = useOwnBusiness();
  const [isNew] = useState(!useAccount().roles.includes('supplier'));
  return isNew ? (
    <NewBusiness />
  ) : (
    <LoadedScreen title={t('suppliers.setup.editTitle')} from={business}>
      {supplier => <KnownBusiness supplier={supplier} />}
    </LoadedScreen>
  );
}
