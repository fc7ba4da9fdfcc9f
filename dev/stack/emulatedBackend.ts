import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {connectBackend} from '../../src/services/backend.service';
import {LOOPBACK, type StackSettings} from './settings';

export function emulatedBackend(
  {projectId, config: {emulators}}: StackSettings,
  persistence: Persistence,
  {host = LOOPBACK, name}: {host?: string; name?: string} = {},
) {
  const backend = connectBackend(
    {projectId, apiKey: 'emulator'},
    persistence,
    name,
  );
  connectAuthEmulator(backend.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.db, host, emulators.firestore.port);
  connectFunctionsEmulator(backend.functions, host, emulators.functions.port);
  return backend;
}
