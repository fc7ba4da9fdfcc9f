import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import {
  deleteApp as deleteAdminApp,
  getApps as getAdminApps,
} from 'firebase-admin/app';
import {emulatedServer} from '../../dev/stack/emulatedServer';
import {addressOf, LOOPBACK} from '../../dev/stack/settings';
import {runAction} from '../../functions/runAction';
import {noteProject} from '../emulator/indexes';
import {testStack} from '../emulator/settings';

/** The project that the preview uses, in which triggers fire by themselves. */
export const liveServer = () => ({
  ...emulatedServer(testStack),
  projectId: testStack.projectId,
});

/** An empty project of its own, in which a test fires the triggers it wants. */
export function isolatedServer(overrides = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  noteProject(projectId);
  return {
    ...emulatedServer({...testStack, projectId}),
    projectId,
    ...overrides,
  };
}

/** Calls an action in this process, through the same gate as the callable. */
export const act = (server, user, action, input = {}) =>
  runAction(
    server,
    user && {id: user.id, signedInAt: user.signedInAt ?? server.now()},
    action,
    input,
  );

const withRules = new Map();

async function loadRules(projectId) {
  const content = readFileSync(
    process.env.RULES_FILE ?? 'firestore.rules',
    'utf8',
  );
  const reply = await fetch(
    `http://${addressOf(testStack, 'firestore')}/emulator/v1/projects/${projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({rules: {files: [{content}]}}),
    },
  );
  if (!reply.ok) {
    throw new Error(`The rules don't compile: ${await reply.text()}`);
  }
}

/** The app's Firestore for `user` (null is signed out), under the real rules. */
export async function backendOf({projectId}, user) {
  if (!withRules.has(projectId)) {
    withRules.set(projectId, loadRules(projectId));
  }
  await withRules.get(projectId);
  setLogLevel('silent');
  const db = getFirestore(initializeApp({projectId}, randomUUID()));
  connectFirestoreEmulator(
    db,
    LOOPBACK,
    testStack.config.emulators.firestore.port,
    user ? {mockUserToken: {sub: user.id}} : {},
  );
  return {db};
}

export const closeConnections = () =>
  Promise.all([
    ...getApps().map(deleteApp),
    ...getAdminApps().map(deleteAdminApp),
  ]);

/** The reason for which `work` was refused. It fails the test if it wasn't. */
export const refusalOf = work =>
  work.then(
    () => Promise.reject(new Error('It was not refused')),
    error => error.reason ?? Promise.reject(error),
  );
