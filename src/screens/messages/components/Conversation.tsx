import {useMemo, useRef, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GiftedChat, type IMessage} from 'react-native-gifted-chat';
import type {Pair} from '../../../../models/messages/message';
import type {Shown} from '../../../../models/messages/outbox';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Txt} from '../../../components/Txt';
import {useAccount} from '../../../context/accountContext';
import {themedStyles} from '../../../context/lookContext';
import {useClock} from '../useClock';
import {useConversation} from '../useConversation';
import {MessageBubble} from './MessageBubble';

// The header and its banners vary in height, so the view measures its own place.
const ABOVE_KEYBOARD = {
  behavior: 'padding',
  automaticOffset: true,
  keyboardVerticalOffset: 0,
} as const;

type ChatMessage = IMessage & {message: Shown};
type ListRef = NonNullable<
  ComponentProps<typeof GiftedChat<ChatMessage>>['messagesContainerRef']
>;

interface Props {
  pair: Pair;
  renderFoot(showLatest: () => void): ReactNode;
}

export function Conversation({pair, renderFoot}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const clock = useClock();
  const uid = useAccount().id;
  const list = useRef<ListRef['current']>(null);
  const conversation = useConversation(pair);
  const messages = useMemo(
    () =>
      conversation.data?.map(message => ({
        _id: message.id,
        text: message.body,
        createdAt: message.sentAt,
        user: {_id: message.senderId},
        message,
      })),
    [conversation.data],
  );

  return (
    <GiftedChat<ChatMessage>
      messages={messages}
      messagesContainerRef={list as ListRef}
      user={{_id: uid}}
      disableKeyboardProvider
      keyboardAvoidingViewProps={ABOVE_KEYBOARD}
      isDayAnimationEnabled={false}
      listProps={{
        tabIndex: 0,
        contentContainerStyle: styles.list,
        onEndReached: conversation.showMore,
        onEndReachedThreshold: 0.3,
      }}
      renderDay={({createdAt}) => (
        <Txt kind="label" color="muted" align="center" style={styles.day}>
          {clock.day(Number(createdAt))}
        </Txt>
      )}
      renderMessage={({currentMessage, position}) => (
        <MessageBubble
          message={currentMessage.message}
          isOwn={position === 'right'}
        />
      )}
      // Over the list and not in it, which is upside down.
      renderChatFooter={() => (
        <View style={styles.overList}>
          <Loaded from={conversation}>
            {shown =>
              shown.length === 0 && (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('messages.start')}
                  body={
                    uid === pair.buyerId ? t('messages.startBody') : undefined
                  }
                />
              )
            }
          </Loaded>
        </View>
      )}
      renderInputToolbar={() => (
        <View style={styles.foot}>
          {renderFoot(() => list.current?.scrollToOffset({offset: 0}))}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    list: {paddingVertical: 8},
    day: {paddingTop: 14, paddingBottom: 8},
    foot: {
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    overList: {
      pointerEvents: 'box-none',
      position: 'absolute',
      width: '100%',
      height: '100%',
      overflow: 'hidden',
    },
  }),
);
