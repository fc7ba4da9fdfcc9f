import NetInfo from '@react-native-community/netinfo';
import {
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
} from 'firebase/firestore';
import {SECOND} from '../../models/time';
import type {Backend} from './backend.service';
import {collectionOf, readCount, users} from './documents.service';

const BLIP_MS = 4 * SECOND;

export function watchDeviceNetwork(listener: (connected: boolean) => void) {
  // Left on, NetInfo polls an address of Google's to test the internet.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return NetInfo.addEventListener(state =>
    listener(state.isConnected !== false),
  );
}

/**
 * Resolves once the server answers. A count is a request of its own, outside
 * the SDK's streams, which may be hung or waiting out a minute's back-off;
 * they are restarted as soon as it succeeds.
 */
export async function reconnect(backend: Backend) {
  await readCount(collectionOf(backend, 'rates'));
  await disableNetwork(backend.db);
  await enableNetwork(backend.db);
}

/** Reports when live data stops arriving, though no read or write has failed. */
export function watchServerSilence(
  backend: Backend,
  uid: string,
  onSilence: () => void,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = onSnapshot(
    doc(users(backend), uid),
    {includeMetadataChanges: true},
    ({metadata}) => {
      clearTimeout(timer);
      timer = metadata.fromCache ? setTimeout(onSilence, BLIP_MS) : undefined;
    },
    onSilence,
  );
  return () => {
    clearTimeout(timer);
    stop();
  };
}
