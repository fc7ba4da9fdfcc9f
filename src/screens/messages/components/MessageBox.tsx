import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {v4 as randomId} from 'uuid';
import {
  MAX_BODY,
  threadIdOf,
  type Pair,
} from '../../../../models/messages/message';
import {reason} from '../../../../models/refusal';
import {BareInput} from '../../../components/BareInput';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useAccount} from '../../../context/accountContext';
import {useFormat} from '../../../context/localeContext';
import {themedStyles} from '../../../context/lookContext';
import {draftKept} from '../../../features/drafts/draftsSlice';
import {post} from '../../../features/messages/outbox';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppDispatch, useAppSelector} from '../../../store';

interface Props {
  pair: Pair;
  title: string;
  onSent(): void;
}

/** Each letter is stored as it is typed, so leaving or a restart loses nothing. */
export function MessageBox({pair, title, onSent}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const online = useIsOnline();
  const senderId = useAccount().id;
  const key = `message/${threadIdOf(pair)}`;
  const draft: {text?: string} | undefined = useAppSelector(
    state => state.drafts.byForm[key],
  );
  const text = draft?.text ?? '';
  const body = text.trim();
  const isTooLong = body.length > MAX_BODY;

  const keep = (typed: string) =>
    dispatch(draftKept({key, fields: typed ? {text: typed} : {}}));

  function send() {
    dispatch(post({...pair, id: randomId(), senderId, body, title}));
    keep('');
    onSent();
  }

  return (
    <Column gap={6}>
      <Row style={styles.row}>
        <View style={styles.box}>
          {/* Unseen, this makes the box as tall as its text on every platform. */}
          <Txt
            aria-hidden
            style={[styles.text, styles.sizer]}>{`${text} `}</Txt>
          <BareInput
            multiline
            aria-label={t('messages.write')}
            placeholder={t('messages.write')}
            value={text}
            onChangeText={keep}
            style={[styles.text, StyleSheet.absoluteFill]}
          />
        </View>
        <Tappable
          aria-label={t('messages.send')}
          disabled={!body || isTooLong || !online}
          onPress={send}
          style={styles.send}>
          <Icon name="send" color="onFill" />
        </Tappable>
      </Row>
      {isTooLong && (
        <Txt kind="caption" color="danger" role="alert">
          {format.reason(reason('common.refusals.tooLong', {max: MAX_BODY}))}
        </Txt>
      )}
      {!online && !!body && (
        <Txt kind="caption" color="muted">
          {t('messages.keptOffline')}
        </Txt>
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    row: {alignItems: 'flex-end'},
    box: {
      flex: 1,
      maxHeight: 140,
      overflow: 'hidden',
      borderRadius: 24,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.card,
    },
    text: {
      paddingHorizontal: 16,
      paddingTop: 12,
      paddingBottom: 12,
      fontSize: 16,
      lineHeight: 22,
      textAlignVertical: 'top',
    },
    sizer: {opacity: 0},
    send: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 24,
      backgroundColor: colors.primaryFill,
    },
  }),
);
