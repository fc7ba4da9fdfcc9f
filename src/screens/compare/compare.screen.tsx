import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {indexById, unique} from '../../../models/collections';
import {COMPARE_RANGE, compareOffers} from '../../../models/compare/compare';
import {quoteOffer, type Offer} from '../../../models/listings/offer';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {OldRateNote} from '../../components/OldRateNote';
import {Screen, Scroll} from '../../components/Screen';
import {useAccount} from '../../context/accountContext';
import {useFormat} from '../../context/localeContext';
import {
  removedFromCompare,
  type Compared,
} from '../../features/compare/compareSlice';
import {useShowTab} from '../../hooks/useAppNavigation';
import {useNow} from '../../hooks/useNow';
import {useOffers} from '../../hooks/useOffers';
import {useAppDispatch, useAppSelector} from '../../store';
import {GridSkeleton} from '../explore/skeleton';
import {CompareTable} from './components/CompareTable';

interface Props {
  compared: Compared[];
  offers: Offer[];
  /** From the last comparison, which may have been of other products. */
  isStored: boolean;
}

function Comparison({compared, offers, isStored}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showTab = useShowTab();
  const now = useNow();
  const onSale = indexById(offers);
  const quoted = compared
    .flatMap(({id}) => onSale[id] ?? [])
    .map(offer => ({offer, quote: quoteOffer(offer, now)}));
  const {basis, cheapest, saving} = compareOffers(
    quoted.map(({offer, quote}) => ({
      price: quote.local,
      pack: offer.pack,
      soldOut: offer.stock === 0,
    })),
  );
  const unit = t(basis === 'pack' ? 'compare.pack' : `common.units.${basis}`);
  const currency = useAccount().localCurrency;
  return (
    <Scroll>
      {compared
        .filter(({id}) => !onSale[id])
        .map(({id, name}) => (
          <Notice
            key={id}
            tone="warning"
            text={t(isStored ? 'compare.notSaved' : 'compare.gone', {name})}
            action={{
              label: t('compare.removeShort'),
              onPress: () => dispatch(removedFromCompare(id)),
            }}
          />
        ))}
      {cheapest.length > 0 && basis === 'pack' && (
        <Notice text={t('compare.unlike')} />
      )}
      {cheapest.length > 0 && (
        <Notice
          tone="success"
          text={
            saving
              ? t('compare.saving', {
                  unit,
                  amount: format.money(saving.amount, currency),
                  percent: format.number(saving.percent),
                })
              : t('compare.tie', {unit})
          }
        />
      )}
      <OldRateNote offers={quoted.map(({offer}) => offer)} now={now} />
      {quoted.length > 0 && (
        <CompareTable
          byUnit={basis !== 'pack'}
          contenders={quoted.map((each, position) => ({
            ...each,
            cheapest: cheapest.includes(position)
              ? t('compare.cheapest', {unit})
              : null,
          }))}
        />
      )}
      {quoted.length < COMPARE_RANGE.min && (
        <EmptyState
          icon="git-compare-outline"
          title={t('compare.empty')}
          body={t('compare.emptyBody')}
          action={{
            label: t('compare.explore'),
            onPress: () => showTab('Explore'),
          }}
        />
      )}
    </Scroll>
  );
}

export function CompareScreen() {
  const {t} = useTranslation();
  const compared = useAppSelector(state => state.compare.products);
  // Removed products stay in the query, so that removing needs no signal.
  const [opened] = useState(compared);
  const ids = unique([...opened, ...compared].map(({id}) => id));
  const offers = useOffers(ids, useAccount().localCurrency, {
    storeAs: 'compare',
    polls: true,
  });
  const awaitsMore =
    offers.isStored &&
    offers.loading &&
    !ids.every(id => offers.data?.some(each => each.id === id));
  return (
    <Screen title={t('compare.title')}>
      <Loaded
        from={awaitsMore ? {...offers, data: undefined} : offers}
        skeleton={<GridSkeleton />}>
        {loaded => (
          <Comparison
            compared={compared}
            offers={loaded}
            isStored={offers.isStored}
          />
        )}
      </Loaded>
    </Screen>
  );
}
