import {useTranslation} from 'react-i18next';
import type {InboxRow} from '../../../../models/messages/inbox';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useAccount} from '../../../context/accountContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useClock} from '../useClock';

export function InboxCard({row}: {row: InboxRow}) {
  const {t} = useTranslation();
  const clock = useClock();
  const {navigate} = useAppNavigation();
  const uid = useAccount().id;
  const {buyerId, supplierId, title, preview, unread} = row;
  return (
    <Card onPress={() => navigate('Thread', {buyerId, supplierId, title})}>
      <Row gap={12}>
        <IconTile
          name={uid === buyerId ? 'storefront-outline' : 'person-outline'}
          size={44}
        />
        <Column gap={2} grow>
          <Row>
            <Txt kind="strong" numberOfLines={1} grow>
              {title}
            </Txt>
            <Txt kind="caption" color="muted">
              {clock.timeOrDay(row.lastSentAt)}
            </Txt>
          </Row>
          <Row>
            <Txt
              kind="caption"
              color={unread > 0 ? 'text' : 'muted'}
              numberOfLines={1}
              grow>
              {row.lastSenderId === uid
                ? t('messages.ownPreview', {text: preview})
                : preview}
            </Txt>
            {row.hasUnsent && (
              <Badge tone="warning" label={t('messages.notSent')} />
            )}
            {unread > 0 && (
              <Badge
                label={t('messages.unread', {count: unread})}
                solid={{fill: 'primaryFill', ink: 'onFill'}}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
