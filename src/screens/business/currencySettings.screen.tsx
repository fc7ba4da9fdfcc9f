import {useTranslation} from 'react-i18next';
import {
  convert,
  findConversion,
  type MarketRates,
} from '../../../models/money/conversion';
import type {Supplier} from '../../../models/suppliers/supplier';
import {Card} from '../../components/Card';
import {Fact} from '../../components/Fact';
import {LoadedScreen} from '../../components/LoadedScreen';
import {Notice} from '../../components/Notice';
import {RateNote} from '../../components/RateNote';
import {Screen, Scroll} from '../../components/Screen';
import {CurrencySelect} from '../../components/selects';
import {SendButton} from '../../components/SendButton';
import {Section} from '../../components/Settings';
import {TextField} from '../../components/TextField';
import {Toggle} from '../../components/Toggle';
import {Txt} from '../../components/Txt';
import {useFormat} from '../../context/localeContext';
import {bothLoaded} from '../../hooks/useLoadable';
import {useMarketRates, useOwnBusiness} from '../../hooks/useSuppliers';
import {useRateForm} from './useRateForm';

const EXAMPLE_PRICE = '10';
const NO_RATE = {customRate: '', useCustomRate: false};

function RateForm({supplier, rates}: {supplier: Supplier; rates: MarketRates}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {form, gap} = useRateForm(supplier, rates);
  const {priceCurrency: from, localCurrency: to} = form.values;
  const market = findConversion(from, to, rates, null);
  const example =
    form.valid &&
    convert(
      EXAMPLE_PRICE,
      findConversion(from, to, rates, {...supplier, ...form.valid}),
    );
  return (
    <Screen
      title={t('suppliers.rate.title')}
      footer={<SendButton label={t('common.save')} {...form.sending} />}>
      <Scroll>
        <CurrencySelect
          value={from}
          label={t('suppliers.priceCurrency')}
          hint={t('suppliers.priceCurrencyHint')}
          onChange={priceCurrency => form.set({priceCurrency, ...NO_RATE})}
        />
        <CurrencySelect
          value={to}
          label={t('suppliers.localCurrency')}
          onChange={localCurrency => form.set({localCurrency, ...NO_RATE})}
        />
        {from === to ? (
          <Notice text={t('suppliers.rate.same')} />
        ) : (
          <>
            <Section title={t('suppliers.rate.market')}>
              {market.source === 'missing' ? (
                <Notice
                  tone="warning"
                  text={t('suppliers.rate.noMarket', {from, to})}
                />
              ) : (
                <RateNote conversion={market} from={from} to={to} />
              )}
            </Section>
            <TextField
              {...form.field('customRate')}
              onChange={customRate =>
                form.set({customRate, useCustomRate: customRate.trim() !== ''})
              }
              label={t('suppliers.rate.own')}
              hint={t('suppliers.rate.ownHint', {from, to})}
              inputMode="decimal"
              suffix={to}
            />
            <Toggle
              {...form.field('useCustomRate')}
              label={t('suppliers.rate.use')}
              hint={t('suppliers.rate.useHint', {from, to})}
            />
            {!!example && (
              <Card>
                <Txt kind="caption" color="muted">
                  {t('suppliers.rate.example', {
                    price: format.money(EXAMPLE_PRICE, from),
                  })}
                </Txt>
                <Txt kind="figure" color="primary">
                  {format.money(example, to)}
                </Txt>
                {gap && form.values.useCustomRate && (
                  <Fact icon="analytics-outline" text={gap.text} />
                )}
                {supplier.customRateSetAt !== null && !form.unsaved && (
                  <Fact
                    icon="calendar-outline"
                    text={t('suppliers.rate.setOn', {
                      date: format.date(supplier.customRateSetAt),
                    })}
                  />
                )}
              </Card>
            )}
          </>
        )}
      </Scroll>
    </Screen>
  );
}

export function CurrencySettingsScreen() {
  const {t} = useTranslation();
  const settings = bothLoaded(useOwnBusiness(), useMarketRates());
  return (
    <LoadedScreen title={t('suppliers.rate.title')} from={settings}>
      {([supplier, rates]) => <RateForm supplier={supplier} rates={rates} />}
    </LoadedScreen>
  );
}
