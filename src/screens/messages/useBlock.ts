import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../components/overlays/overlayContext';
import {
  useBlockQuery,
  useSetBlockMutation,
} from '../../features/messages/messagesApi';
import {useAttempt} from '../../hooks/useAttempt';
import {useIsOnline} from '../../hooks/useIsOnline';

export function useBlock(otherId: string, name: string) {
  const {t} = useTranslation();
  const {ask, toast} = useOverlays();
  const attempt = useAttempt();
  const online = useIsOnline();
  const isOn = !!useBlockQuery(otherId).currentData?.length;
  const [setBlock, {isLoading: busy}] = useSetBlockMutation();

  const confirm = () =>
    ask({
      title: t('messages.block.title', {name}),
      body: t('messages.block.body'),
      confirm: t('messages.block.action'),
      danger: true,
    });

  async function toggle() {
    if (!online) {
      toast({text: t('common.needsConnection'), tone: 'warning'});
    } else if (isOn || (await confirm())) {
      await attempt(setBlock({otherId, blocked: !isOn}).unwrap());
    }
  }

  return {isOn, busy, toggle};
}
