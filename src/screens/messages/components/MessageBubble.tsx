import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {previewOf} from '../../../../models/messages/message';
import {
  isOutgoing,
  type Outgoing,
  type Shown,
} from '../../../../models/messages/outbox';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {themedStyles} from '../../../context/lookContext';
import {dropOutgoing, post} from '../../../features/messages/outbox';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppDispatch} from '../../../store';
import {useClock} from '../useClock';

function Refused({message}: {message: Outgoing}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {ask} = useOverlays();

  async function discard() {
    const question = {
      title: t('messages.deleteUnsent'),
      body: previewOf(message.body),
      confirm: t('common.delete'),
      danger: true,
    };
    if (await ask(question)) {
      dispatch(dropOutgoing(message.id));
    }
  }

  return (
    message.refusal && (
      <>
        <Txt kind="caption" color="danger" align="right" role="alert">
          {format.reason(message.refusal)}
        </Txt>
        <Row wrap>
          <Button
            small
            look="plain"
            tone="danger"
            label={t('common.delete')}
            onPress={discard}
          />
          <Button
            small
            look="tinted"
            label={t('common.retry')}
            onPress={() => dispatch(post(message))}
          />
        </Row>
      </>
    )
  );
}

export function MessageBubble({
  message,
  isOwn,
}: {
  message: Shown;
  isOwn: boolean;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const clock = useClock();
  const progress = useIsOnline() ? 'sending' : 'waiting';
  const unsent = isOutgoing(message);
  const isFilled = isOwn && !unsent;
  return (
    <Column gap={4} style={[styles.line, isOwn && styles.own]}>
      <Column
        gap={2}
        style={[
          styles.bubble,
          isOwn ? styles.tailRight : styles.tailLeft,
          isFilled && styles.filled,
          unsent && styles.unsent,
        ]}>
        <Txt selectable color={isFilled ? 'onFill' : 'text'}>
          {message.body}
        </Txt>
        <Row gap={3} style={styles.status}>
          <Txt color={isFilled ? 'onFill' : 'muted'} style={styles.time}>
            {unsent
              ? t(`messages.${message.refusal ? 'notSent' : progress}`)
              : clock.time(message.sentAt)}
          </Txt>
          {isFilled && <Icon name="checkmark" size={13} color="onFill" />}
        </Row>
      </Column>
      {unsent && <Refused message={message} />}
    </Column>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    line: {
      alignItems: 'flex-start',
      paddingVertical: 3,
      paddingLeft: 12,
      paddingRight: 56,
    },
    own: {alignItems: 'flex-end', paddingLeft: 56, paddingRight: 12},
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 12,
      paddingTop: 8,
      paddingBottom: 6,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tailLeft: {borderBottomLeftRadius: 4},
    tailRight: {borderBottomRightRadius: 4},
    filled: {
      borderColor: colors.primaryFill,
      backgroundColor: colors.primaryFill,
    },
    unsent: {borderStyle: 'dashed', borderColor: colors.primary},
    status: {justifyContent: 'flex-end'},
    time: {fontSize: 11, lineHeight: 14},
  }),
);
