import {existsSync} from 'node:fs';
import {findProgram, SetupProblem} from '../../dev/stack/prerequisites';

const ON_MAC = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    ON_MAC.find(existsSync);
  if (!path) {
    throw new SetupProblem(
      'Chromium is missing. Install it, or set CHROMIUM_PATH to it.',
    );
  }
  return path;
}

export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});
