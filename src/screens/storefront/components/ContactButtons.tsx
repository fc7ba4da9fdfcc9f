import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import type {Supplier} from '../../../../models/suppliers/supplier';
import {Button, type ButtonProps} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {useAccount} from '../../../context/accountContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useOutsideApps} from '../../../hooks/useOutsideApps';

interface Props {
  supplier: Pick<Supplier, 'id' | 'name' | 'lat' | 'lng'> & {phone?: string};
  withCatalog?: boolean;
  /** Runs before another screen opens, so that a sheet can close. */
  onLeave?(): void;
}

const Contact = (props: ButtonProps) => (
  <Button small grow look="tinted" {...props} />
);

export function ContactButtons({supplier, withCatalog, onLeave}: Props) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {openLink} = useOutsideApps();
  const buyerId = useAccount().id;
  const {id: supplierId, name, phone, lat, lng} = supplier;
  const directions =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  return (
    <Row wrap>
      <Contact
        icon="call"
        label={t('suppliers.call')}
        disabled={!phone}
        onPress={() => openLink(`tel:${phone}`)}
      />
      <Contact
        icon="chatbubble"
        label={t('suppliers.message')}
        disabled={supplierId === buyerId}
        onPress={() => {
          onLeave?.();
          navigate('Thread', {buyerId, supplierId, title: name});
        }}
      />
      <Contact
        icon="navigate"
        label={t('suppliers.directions')}
        onPress={() => openLink(directions)}
      />
      {withCatalog && (
        <Contact
          icon="storefront"
          label={t('suppliers.viewCatalog')}
          onPress={() => {
            onLeave?.();
            navigate('Storefront', {supplierId});
          }}
        />
      )}
    </Row>
  );
}
