import {randomUUID} from 'node:crypto';
import {resolve} from 'node:path';
import {initializeApp} from 'firebase-admin/app';
import {connectLocally} from '../functions/connectLocally';
import type {LocalPlaces} from '../functions/localServerServices';
import {addressOf, previewUrlOf, type StackSettings} from './settings';

export const LOCAL_ONLY = {
  METADATA_SERVER_DETECTION: 'none',
  NO_PROXY: '127.0.0.1,localhost',
};

export const localPlacesOf = (stack: StackSettings): LocalPlaces => ({
  RATE_FEED_URL: `${previewUrlOf(stack)}/rates.json`,
  MEDIA_FOLDER: resolve(stack.folder, 'media'),
});

/** The server's code, run in this process against the emulators. */
export function emulatedServer(stack: StackSettings) {
  Object.assign(process.env, LOCAL_ONLY, {
    FIRESTORE_EMULATOR_HOST: addressOf(stack, 'firestore'),
    FIREBASE_AUTH_EMULATOR_HOST: addressOf(stack, 'auth'),
  });
  return connectLocally(
    localPlacesOf(stack),
    initializeApp({projectId: stack.projectId}, randomUUID()),
  );
}
