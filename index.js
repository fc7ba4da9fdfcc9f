import 'react-native-get-random-values';
import {authPersistence} from './native/authPersistence';
import {billing, media} from './native/publisher';
import {registerApp} from './native/registerApp';
import {firebaseOptions, links} from './native/releaseSettings';
import {connectBackend} from './src/services/backend.service';

registerApp({
  backend: connectBackend(firebaseOptions, authPersistence),
  billing,
  media,
  links,
});
