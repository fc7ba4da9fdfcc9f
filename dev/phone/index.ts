// The entry of debug builds: the phone's own parts, on the emulators.
import 'react-native-get-random-values';
import {authPersistence} from '../../native/authPersistence';
import {registerApp} from '../../native/registerApp';
import {addBillingMenu} from '../billing/billingMenu';
import {localBilling} from '../billing/localBilling';
import {servedMedia} from '../preview/servedMedia';
import {emulatedBackend} from '../stack/emulatedBackend';
import {devStack, previewUrlOf} from '../stack/settings';
import {documentsMedia} from './documentsMedia';

addBillingMenu();

registerApp({
  backend: emulatedBackend(devStack, authPersistence),
  billing: localBilling,
  media: documentsMedia(servedMedia(previewUrlOf(devStack))),
  links: {terms: null, privacy: null},
});
