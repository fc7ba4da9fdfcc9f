import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {getFirestore, setLogLevel, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function connectBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string,
): Backend {
  // The SDK logs a lost signal as an error. Here it is a state with a banner.
  setLogLevel('silent');
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, {persistence}),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}
