import {initializeApp, type App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Server, ServerServices} from './server';

export const connectServer = (
  services: ServerServices,
  app: App = initializeApp(),
): Server => ({
  ...services,
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
});
