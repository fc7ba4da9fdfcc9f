import {schedules} from '../functions/areas';
import {users} from '../functions/core/collections';
import {fillMarket} from './market/fillMarket';
import {TEST_LOGINS, TEST_PASSWORD} from './market/logins';
import {emulatedServer} from './stack/emulatedServer';
import {startEmulators, withoutTriggers} from './stack/emulators';
import {runCommand} from './stack/lifetime';
import {checkPrerequisites} from './stack/prerequisites';
import {serveLivePreview} from './stack/preview';
import {devStack, previewUrlOf} from './stack/settings';

runCommand(async () => {
  await checkPrerequisites(devStack);
  console.log('Starting the emulators and the preview…');
  await Promise.all([
    startEmulators(devStack, {keepData: true}),
    serveLivePreview(devStack),
  ]);

  const server = emulatedServer(devStack);
  if ((await users(server).limit(1).get()).empty) {
    console.log('Filling the sample market…');
    await withoutTriggers(devStack, () => fillMarket(server, devStack));
  }
  // The emulator never fires a schedule.
  for (const [, {run}] of schedules) {
    await run(server);
  }

  console.log(`\nCaserito is running at ${previewUrlOf(devStack)}\n`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const {email, about} of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(26)}${about}`);
  }
  console.log(
    `\nCtrl-C stops everything. The data is kept in ${devStack.folder}.`,
  );
});
