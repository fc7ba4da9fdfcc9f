import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {otherIdOf} from '../../../models/messages/message';
import {ActionMenu, type NamedAction} from '../../components/ActionMenu';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useAccount} from '../../context/accountContext';
import {selectRole} from '../../features/session/sessionSlice';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../store';
import {Conversation} from './components/Conversation';
import {MessageBox} from './components/MessageBox';
import {ReportSheet} from './components/ReportSheet';
import {useBlock} from './useBlock';
import {useMarkAsRead} from './useMarkAsRead';

export function ThreadScreen({route, navigation}: ScreenProps<'Thread'>) {
  const {t} = useTranslation();
  const {title, ...pair} = route.params;
  const otherId = otherIdOf(pair, useAccount().id);
  const isBuying =
    useAppSelector(selectRole) === 'buyer' && otherId === pair.supplierId;
  const block = useBlock(otherId, title);
  const [reporting, setReporting] = useState(false);
  useMarkAsRead(pair);

  const viewCatalog: NamedAction = {
    icon: 'storefront-outline',
    label: t('suppliers.viewCatalog'),
    onPress: () => navigation.navigate('Storefront', {supplierId: otherId}),
  };
  const actions: NamedAction[] = [
    ...(isBuying ? [viewCatalog] : []),
    {
      icon: 'flag-outline',
      label: t('messages.report.action'),
      onPress: () => setReporting(true),
    },
    {
      icon: 'ban',
      label: t(block.isOn ? 'messages.block.undo' : 'messages.block.action'),
      danger: !block.isOn,
      onPress: block.toggle,
    },
  ];

  return (
    <Screen
      title={title}
      actions={<ActionMenu actions={actions} color="onFill" />}>
      <Conversation
        pair={pair}
        renderFoot={showLatest =>
          block.isOn ? (
            <Notice
              tone="muted"
              text={t('messages.block.notice', {name: title})}
              action={{
                label: t('messages.block.undo'),
                busy: block.busy,
                onPress: block.toggle,
              }}
            />
          ) : (
            <MessageBox pair={pair} title={title} onSent={showLatest} />
          )
        }
      />
      {reporting && (
        <ReportSheet
          pair={pair}
          name={title}
          isBlocked={block.isOn}
          onClose={() => setReporting(false)}
        />
      )}
    </Screen>
  );
}
