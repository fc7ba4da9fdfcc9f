import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useAskToDiscard} from '../components/overlays/useAskToDiscard';

interface Guarded {
  unsaved: boolean;
  saving: boolean;
  dropDraft(): void;
}

/** Asks before the back button or gesture throws typed text away. */
export function useLeaveGuard({unsaved, saving, dropDraft}: Guarded) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  usePreventRemove(unsaved && !saving, async ({data}) => {
    if (await askToDiscard()) {
      dropDraft();
      navigation.dispatch(data.action);
    }
  });
}
