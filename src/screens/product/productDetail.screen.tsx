import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '../../../models/listings/offer';
import type {Instant} from '../../../models/time';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Row} from '../../components/layout';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Bone, Skeleton} from '../../components/Skeleton';
import {Txt} from '../../components/Txt';
import {useAccount} from '../../context/accountContext';
import {useShowTab, type ScreenProps} from '../../hooks/useAppNavigation';
import {useCountView} from '../../hooks/useCountView';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNow} from '../../hooks/useNow';
import {useLiveOffer} from '../../hooks/useOffers';
import {CompareTray} from '../compare/components/CompareTray';
import {AddToListSheet} from '../lists/components/AddToListSheet';
import {OfferDetails} from './components/OfferDetails';
import {OrderSheet} from './components/OrderSheet';

const skeleton = (
  <Skeleton>
    <Bone height={300} />
    <Bone width="70%" height={22} />
    <Bone width="45%" height={30} />
  </Skeleton>
);

function OfferActions({offer, now}: {offer: Offer; now: Instant}) {
  const {t} = useTranslation();
  const online = useIsOnline();
  const isOwn = useAccount().id === offer.supplierId;
  const [sheet, setSheet] = useState<'list' | 'order' | null>(null);
  const close = () => setSheet(null);
  return (
    <>
      <Row wrap>
        <Button
          grow
          look="tinted"
          label={t('explore.product.addToList')}
          onPress={() => setSheet('list')}
        />
        <Button
          grow
          label={t('explore.product.request')}
          disabled={!online || isOwn || offer.stock === 0}
          onPress={() => setSheet('order')}
        />
      </Row>
      {(isOwn || !online) && (
        <Txt kind="caption" color="muted" align="center">
          {t(isOwn ? 'explore.product.own' : 'explore.product.offline')}
        </Txt>
      )}
      {sheet === 'list' && <AddToListSheet offer={offer} onClose={close} />}
      {sheet === 'order' && (
        <OrderSheet offer={offer} now={now} onClose={close} />
      )}
    </>
  );
}

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>) {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const now = useNow();
  const live = useLiveOffer(route.params.productId);
  useCountView(route.params.productId);
  return (
    <Screen
      title={t('explore.product.title')}
      footer={live.data && <OfferActions offer={live.data} now={now} />}>
      <Loaded from={live} skeleton={skeleton}>
        {offer =>
          offer ? (
            <OfferDetails offer={offer} now={now} />
          ) : (
            <EmptyState
              icon="pricetag-outline"
              title={t('explore.product.gone')}
              action={{
                label: t('explore.product.findOthers'),
                onPress: () => showTab('Explore'),
              }}
            />
          )
        }
      </Loaded>
      <CompareTray />
    </Screen>
  );
}
