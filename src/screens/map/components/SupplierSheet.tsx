import {useTranslation} from 'react-i18next';
import type {Point} from '../../../../models/geo/point';
import type {NearbyPin} from '../../../../models/map/tiles';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Bone} from '../../../components/Skeleton';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSupplier} from '../../../hooks/useSuppliers';
import {ContactButtons} from '../../storefront/components/ContactButtons';
import {SupplierFacts} from '../../storefront/components/SupplierFacts';
import {PinFacts} from './PinFacts';

interface Props {
  pin: NearbyPin;
  origin: Point;
  onClose(): void;
}

/** It opens on what the pin knows, so Directions works with no signal. */
export function SupplierSheet({pin, origin, onClose}: Props) {
  const {t} = useTranslation();
  const {data: supplier, failure} = useSupplier(pin.id);
  const isComing = useIsOnline() && !failure;
  return (
    <Sheet title={t('suppliers.storefront')} onClose={onClose}>
      <Column>
        {supplier ? (
          <SupplierFacts supplier={supplier} origin={origin} />
        ) : (
          <PinFacts pin={pin} />
        )}
        {supplier === undefined &&
          (isComing ? (
            (['70%', '55%', '45%'] as const).map(width => (
              <Bone key={width} width={width} height={18} />
            ))
          ) : (
            <Notice tone="muted" text={t('map.detailsLater')} />
          ))}
      </Column>
      {supplier === null ? (
        <Notice tone="warning" text={t('suppliers.gone')} />
      ) : (
        <ContactButtons
          supplier={supplier ?? pin}
          withCatalog
          onLeave={onClose}
        />
      )}
    </Sheet>
  );
}
