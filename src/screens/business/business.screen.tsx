import {useTranslation} from 'react-i18next';
import type {Supplier} from '../../../models/suppliers/supplier';
import {Card, Divider} from '../../components/Card';
import {Loaded} from '../../components/Loaded';
import {Screen, Scroll} from '../../components/Screen';
import {SettingsGroup, SettingsRow} from '../../components/Settings';
import {Toggle} from '../../components/Toggle';
import {useFormat} from '../../context/localeContext';
import {useEditBusinessMutation} from '../../features/suppliers/suppliersApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAttempt} from '../../hooks/useAttempt';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {SupplierFacts} from '../storefront/components/SupplierFacts';

function Overview({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const online = useIsOnline();
  const attempt = useAttempt();
  const [editBusiness, {isLoading}] = useEditBusinessMutation();
  const pair = {from: supplier.priceCurrency, to: supplier.localCurrency};
  const marketHint =
    pair.from === pair.to ? pair.from : t('suppliers.rate.usingMarket', pair);
  const rateHint =
    supplier.useCustomRate && supplier.customRate
      ? `${t('suppliers.rate.own')}: ${t('common.rate.equation', {...pair, rate: format.rate(supplier.customRate)})}`
      : marketHint;
  return (
    <Scroll>
      <Card>
        <SupplierFacts supplier={supplier} />
        <Divider />
        <Toggle
          label={t('suppliers.visible')}
          hint={t(online ? 'suppliers.visibleHint' : 'common.needsConnection')}
          value={supplier.published}
          disabled={!online || isLoading}
          onChange={published => attempt(editBusiness({published}).unwrap())}
        />
      </Card>
      <SettingsGroup>
        <SettingsRow
          icon="swap-horizontal"
          label={t('suppliers.rate.title')}
          hint={rateHint}
          onPress={() => navigate('CurrencySettings')}
        />
        <SettingsRow
          icon="create-outline"
          label={t('suppliers.setup.editTitle')}
          onPress={() => navigate('BusinessSetup')}
        />
        <SettingsRow
          icon="megaphone-outline"
          label={t('suppliers.promotions')}
          hint={t('suppliers.promotionsHint')}
          onPress={() => navigate('Promotions')}
        />
        <SettingsRow
          icon="diamond-outline"
          label={t('suppliers.plans')}
          onPress={() => navigate('Plans')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="cloud-upload-outline"
          label={t('suppliers.import')}
          hint={t('suppliers.importHint')}
          onPress={() => navigate('ImportPriceList')}
        />
        <SettingsRow
          icon="download-outline"
          label={t('suppliers.export')}
          hint={t('suppliers.exportHint')}
          onPress={() => navigate('Export')}
        />
      </SettingsGroup>
    </Scroll>
  );
}

export function BusinessScreen() {
  const {t} = useTranslation();
  const business = useOwnBusiness();
  return (
    <Screen title={t('common.tabs.Business')}>
      <Loaded from={business}>
        {supplier => <Overview supplier={supplier} />}
      </Loaded>
    </Screen>
  );
}
