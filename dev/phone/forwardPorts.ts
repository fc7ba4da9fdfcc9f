// The emulators listen on this computer's loopback only. This gives an Android
// phone or emulator the same addresses on its own.
import {execFileSync} from 'node:child_process';
import {devStack} from '../stack/settings';

const {auth, firestore, functions} = devStack.config.emulators;
const ports = [auth.port, firestore.port, functions.port, devStack.previewPort];

for (const port of ports) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
