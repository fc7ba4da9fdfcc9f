import {useTranslation} from 'react-i18next';
import type {Role} from '../../../../models/accounts/user';
import {
  DELETED_PARTY,
  otherParty,
  type OrderRequest,
} from '../../../../models/requests/request';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSupplier} from '../../../hooks/useSuppliers';
import {ContactButtons} from '../../storefront/components/ContactButtons';
import {StatusBadge} from './StatusBadge';

/** Who the request is with, where it stands, and the ways to reach them. */
export function PartyCard({
  request,
  role,
}: {
  request: OrderRequest;
  role: Role;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {buyerId, supplierId, status} = request;
  const other = otherParty(request, role);
  const exists = other.id !== DELETED_PARTY;
  const supplier = useSupplier(
    exists && role === 'buyer' ? supplierId : undefined,
  ).data;
  return (
    <Card>
      <StatusBadge status={status} />
      <Txt kind="title">{other.name || t('requests.deletedParty')}</Txt>
      <Fact
        icon="paper-plane-outline"
        text={t('requests.sentOn', {date: format.dateTime(request.createdAt)})}
      />
      {status !== 'pending' && (
        <Fact
          icon="flag-outline"
          text={t('requests.changedOn', {
            status: t(`requests.status.${status}`),
            date: format.dateTime(request.updatedAt),
          })}
        />
      )}
      {supplier && <ContactButtons supplier={supplier} withCatalog />}
      {!supplier && exists && (
        <Button
          small
          look="tinted"
          icon="chatbubble"
          label={t('suppliers.message')}
          onPress={() =>
            navigate('Thread', {buyerId, supplierId, title: other.name})
          }
        />
      )}
    </Card>
  );
}
