// Photographs every screen and checks each. Arguments pick variants by name.
import {chromium} from '@playwright/test';
import {withoutTriggers} from '../../dev/stack/emulators';
import {runCommand} from '../../dev/stack/lifetime';
import {testStack} from '../emulator/settings';
import {startTestStack} from '../emulator/start';
import {chromiumOptions} from '../support/chromium';
import {liveServer} from '../support/servers';
import {FOLDER, shoot, VARIANTS} from './shoot';
import {WORLDS} from './worlds';

const names =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VARIANTS);

runCommand(async () => {
  await startTestStack({preview: true});
  const server = liveServer();
  const worlds = {};
  await withoutTriggers(testStack, async () => {
    for (const [name, build] of Object.entries(WORLDS)) {
      worlds[name] = await build(server, testStack);
    }
  });

  const browser = await chromium.launch(chromiumOptions());
  const findings = [];
  for (const name of names) {
    console.log(`Touring ${name}…`);
    findings.push(
      ...(await shoot(name, {
        browser,
        server,
        stack: testStack,
        world: worlds[VARIANTS[name].world],
      })),
    );
  }
  console.log(
    [
      ...findings,
      `${findings.length} findings. The pictures are in ${FOLDER}.`,
    ].join('\n'),
  );
  return findings.length > 0 ? 1 : 0;
});
