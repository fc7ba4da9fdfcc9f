import {useTranslation} from 'react-i18next';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {SettingsGroup, SettingsRow} from '../../../components/Settings';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

/** Some set their rate every morning, so it is in view with its date. */
export function OwnRate({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {
    priceCurrency: from,
    localCurrency: to,
    customRate,
    customRateSetAt,
  } = supplier;
  if (!supplier.useCustomRate || !customRate || !customRateSetAt) {
    return null;
  }
  return (
    <SettingsGroup>
      <SettingsRow
        icon="swap-horizontal"
        label={t('common.rate.equation', {
          from,
          to,
          rate: format.rate(customRate),
        })}
        hint={t('suppliers.rate.setOn', {date: format.date(customRateSetAt)})}
        onPress={() => navigate('CurrencySettings')}
      />
    </SettingsGroup>
  );
}
