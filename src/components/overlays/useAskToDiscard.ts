import {useTranslation} from 'react-i18next';
import {useOverlays} from './overlayContext';

export function useAskToDiscard() {
  const {t} = useTranslation();
  const {ask} = useOverlays();
  return () =>
    ask({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirm: t('common.discard.confirm'),
      cancel: t('common.discard.keep'),
      danger: true,
    });
}
