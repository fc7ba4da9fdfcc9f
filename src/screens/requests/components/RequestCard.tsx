import {useTranslation} from 'react-i18next';
import type {Role} from '../../../../models/accounts/user';
import {
  otherParty,
  type OrderRequest,
} from '../../../../models/requests/request';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {StatusBadge} from './StatusBadge';

const LINES_SHOWN = 2;

export function RequestCard({
  request,
  role,
}: {
  request: OrderRequest;
  role: Role;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {lines, currency, totalOriginal} = request;
  const total =
    role === 'buyer'
      ? format.bothPrices(request, totalOriginal, request.totalLocal)
      : format.bothPrices(
          {currency, localCurrency: request.supplierCurrency},
          totalOriginal,
          request.totalSupplier,
        );
  return (
    <Card onPress={() => navigate('RequestDetail', {requestId: request.id})}>
      <Row top>
        <Txt kind="heading" numberOfLines={2} grow>
          {otherParty(request, role).name || t('requests.deletedParty')}
        </Txt>
        <StatusBadge status={request.status} />
      </Row>
      <Column gap={0}>
        {lines.slice(0, LINES_SHOWN).map(line => (
          <Txt
            key={line.productId}
            kind="caption"
            color="muted"
            numberOfLines={1}>
            {`${format.number(line.quantity)} × ${line.name}`}
          </Txt>
        ))}
        {lines.length > LINES_SHOWN && (
          <Txt kind="caption" color="muted">
            {t('requests.moreLines', {count: lines.length - LINES_SHOWN})}
          </Txt>
        )}
      </Column>
      <Row spread wrap gap={4}>
        <Txt kind="price" color="primary">
          {total}
        </Txt>
        <Txt kind="caption" color="muted">
          {format.date(request.createdAt)}
        </Txt>
      </Row>
    </Card>
  );
}
