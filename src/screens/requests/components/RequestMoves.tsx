import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isReason} from '../../../../models/refusal';
import type {OrderRequest} from '../../../../models/requests/request';
import {
  isLostRace,
  shortProductOf,
  type Move,
} from '../../../../models/requests/transitions';
import type {ButtonProps} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {SendButton} from '../../../components/SendButton';
import {useFormat} from '../../../context/localeContext';
import {useMoveRequestMutation} from '../../../features/requests/requestsApi';
import {RestockSheet} from '../../catalog/components/RestockSheet';
import {RejectSheet} from './RejectSheet';

interface Props {
  request: OrderRequest;
  main: Move;
  second: Move | undefined;
}

export function RequestMoves({request: {id}, main, second}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask, toast} = useOverlays();
  const [moveRequest, {isLoading, error, reset}] = useMoveRequestMutation();
  const [sheet, setSheet] = useState<'reject' | 'restock' | null>(null);
  const refusal = isReason(error) && sheet !== 'reject' ? error : null;
  const short = refusal && shortProductOf(refusal);

  async function make(move: Move, reason?: string) {
    await moveRequest({id, move, reason}).unwrap();
    toast({text: t(`requests.moved.${move}`)});
  }

  const confirmsCancel = () =>
    ask({
      title: t('requests.cancelTitle'),
      body: t('requests.cancelBody'),
      confirm: t('requests.move.cancel'),
      cancel: t('requests.cancelKeep'),
      danger: true,
    });

  async function start(move: Move) {
    if (move === 'reject') {
      setSheet('reject');
    } else if (move !== 'cancel' || (await confirmsCancel())) {
      // Losing a race takes these buttons away, and their message with them.
      make(move).catch(
        failure =>
          isLostRace(failure) &&
          toast({text: format.reason(failure), tone: 'danger'}),
      );
    }
  }

  function closeSheet() {
    reset();
    setSheet(null);
  }

  const buttonFor = (move: Move): ButtonProps => ({
    label: t(`requests.move.${move}`),
    onPress: () => start(move),
    ...((move === 'reject' || move === 'cancel') && {
      look: 'tinted',
      tone: 'danger',
    }),
  });

  return (
    <>
      {refusal && (
        <Notice
          tone="danger"
          text={format.reason(refusal)}
          action={
            short
              ? {
                  label: t('products.restock.title'),
                  onPress: () => setSheet('restock'),
                }
              : undefined
          }
        />
      )}
      <SendButton
        {...buttonFor(main)}
        second={second && buttonFor(second)}
        busy={isLoading}
      />
      {sheet === 'reject' && (
        <RejectSheet
          requestId={id}
          onReject={reason => make('reject', reason)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'restock' && short && (
        <RestockSheet product={short} onClose={closeSheet} />
      )}
    </>
  );
}
