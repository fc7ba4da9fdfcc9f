import {rmSync} from 'node:fs';
import {emulatedServer} from '../../dev/stack/emulatedServer';
import {startEmulators} from '../../dev/stack/emulators';
import {checkPrerequisites} from '../../dev/stack/prerequisites';
import {serveBuiltPreview} from '../../dev/stack/preview';
import {fetchRates} from '../../functions/rates/fetchRates';
import {findChromium} from '../support/chromium';
import {testStack} from './settings';

/** With TEST_EMULATORS=running it uses those of `npm run test:emulators`. */
export async function startTestStack({preview}) {
  const ownEmulators = process.env.TEST_EMULATORS !== 'running';
  if (preview) {
    findChromium();
  }
  if (ownEmulators) {
    await checkPrerequisites(testStack);
    rmSync(testStack.folder, {recursive: true, force: true});
  }
  await Promise.all([
    ownEmulators && startEmulators(testStack),
    preview && serveBuiltPreview(testStack),
  ]);
  if (preview) {
    await fetchRates(emulatedServer(testStack));
  }
}
