import {Linking, Share} from 'react-native';
import type {SystemActions} from '../src/ports/system';

export const deviceSystem: SystemActions = {
  async shareText(message) {
    const {action} = await Share.share({message});
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  openSettings: () => Linking.openSettings(),
};
