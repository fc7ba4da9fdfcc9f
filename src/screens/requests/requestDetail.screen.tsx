import {useTranslation} from 'react-i18next';
import {
  DELETED_PARTY,
  requestNumber,
  type OrderRequest,
} from '../../../models/requests/request';
import {isOpen, movesFor} from '../../../models/requests/transitions';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Loaded} from '../../components/Loaded';
import {Screen, Scroll} from '../../components/Screen';
import {Section} from '../../components/Settings';
import {Txt} from '../../components/Txt';
import {useFormat} from '../../context/localeContext';
import {selectRole} from '../../features/session/sessionSlice';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {useOutsideApps} from '../../hooks/useOutsideApps';
import {useRequest} from '../../hooks/useRequests';
import {useAppSelector} from '../../store';
import {PartyCard} from './components/PartyCard';
import {Receipt} from './components/Receipt';
import {RequestMoves} from './components/RequestMoves';
import {requestText} from './requestText';

const Remark = ({title, text}: {title: string; text: string | null}) =>
  !!text && (
    <Section title={title}>
      <Txt selectable>{text}</Txt>
    </Section>
  );

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<'RequestDetail'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {shareText} = useOutsideApps();
  const role = useAppSelector(selectRole);
  const {requestId} = route.params;
  const loadable = useRequest(requestId);
  const shown = loadable.data;

  function footerFor(request: OrderRequest) {
    const [main, second] = movesFor(request.status, role);
    if (main) {
      return (
        <RequestMoves
          key={main}
          request={request}
          main={main}
          second={second}
        />
      );
    }
    const canRepeat =
      role === 'buyer' &&
      !isOpen(request.status) &&
      request.supplierId !== DELETED_PARTY;
    return (
      canRepeat && (
        <Button
          icon="repeat"
          label={t('requests.again.title')}
          onPress={() => navigation.navigate('OrderAgain', {requestId})}
        />
      )
    );
  }

  return (
    <Screen
      title={t('requests.detail', {number: requestNumber(requestId)})}
      footer={shown && footerFor(shown)}
      actions={
        shown && (
          <IconButton
            icon="share-social-outline"
            color="onFill"
            label={t('common.share')}
            onPress={() => shareText(requestText(shown, t, format))}
          />
        )
      }>
      <Loaded from={loadable}>
        {request =>
          request ? (
            <Scroll>
              <PartyCard request={request} role={role} />
              <Remark title={t('requests.reason')} text={request.reason} />
              <Remark title={t('requests.note')} text={request.note} />
              <Receipt request={request} />
            </Scroll>
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('common.refusals.notFound')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
