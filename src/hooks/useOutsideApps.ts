import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useOverlays} from '../components/overlays/overlayContext';
import {useServices} from '../context/servicesContext';

/** Hands a link or a text to another app, and says so if none takes it. */
export function useOutsideApps() {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const {system} = useServices();
  const tellOfFailure = () =>
    toast({text: t('common.linkFailed'), tone: 'danger'});
  return {
    openLink: (url: string) => Linking.openURL(url).catch(tellOfFailure),
    openSettings: () => system.openSettings().catch(tellOfFailure),
    shareText: (text: string) =>
      system.shareText(text).then(outcome => {
        if (outcome === 'copied') {
          toast({text: t('common.copied')});
        }
      }, tellOfFailure),
  };
}
