import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {AppRoutes} from '../../models/routes';
import {useInboxQuery} from '../features/messages/messagesApi';
import {CountBubble} from './CountBubble';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

/** Each costs two reads when the app opens. */
const THREADS_COUNTED = 40;

export function MessagesButton() {
  const {t} = useTranslation();
  const {navigate} = useNavigation<NavigationProp<AppRoutes>>();
  const {count} = useInboxQuery(THREADS_COUNTED, {
    selectFromResult: ({data = []}) => ({
      count: data.reduce((sum, row) => sum + row.unread, 0),
    }),
  });
  return (
    <Tappable
      aria-label={count > 0 ? t('messages.open', {count}) : t('messages.title')}
      onPress={() => navigate('Inbox')}
      style={styles.button}>
      <Icon name="chatbubbles-outline" size={24} color="onFill" />
      <CountBubble count={count} />
    </Tappable>
  );
}

const styles = StyleSheet.create({button: {padding: 10}});
