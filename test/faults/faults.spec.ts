// Every fault in the middle of every write. Each must end done once or clearly
// not done, with the input kept.
import {expect, test} from '../e2e/fixtures';
import {fillStorage} from '../e2e/steps';
import {BUYERS_WRITES} from './buyersWrites';
import {SUPPLIERS_WRITES} from './suppliersWrites';
import {aWorld} from './world';

/** Long enough for a write that was left in a queue to land. */
const QUIET_MS = 2000;

const expectFailure = ({phone}) =>
  expect(phone.text(phone.t('common.refusals.offline')).first()).toBeVisible({
    timeout: 45_000,
  });

async function expectToStay({phone, result}, value) {
  await expect(phone.text(phone.t('common.unreachableBanner'))).toHaveCount(0);
  await phone.page.waitForTimeout(QUIET_MS);
  expect(await result()).toEqual(value);
}

async function sendOnce({phone, write, result}) {
  await write.send(phone);
  await expect.poll(result).toEqual(write.done);
}

/** As someone would who was told that it failed. */
async function repeatIfOffered(run) {
  const {phone, write} = run;
  await expectToStay(run, write.done);
  const offered = phone
    .button(write.button)
    .and(phone.page.locator(':enabled'));
  if (write.button && (await offered.count()) > 0) {
    await write.send(phone);
    await expectToStay(run, write.done);
  }
}

async function neverArrives(run) {
  await expectFailure(run);
  await run.phone.network.recover();
  await expectToStay(run, run.before);
  await run.write.kept?.(run.phone);
  await sendOnce(run);
}

async function arrivesAfterItsRetry(run) {
  await neverArrives(run);
  await run.phone.network.deliverLate(run.write.request);
  await expectToStay(run, run.write.done);
}

async function replyIsLost(run) {
  await expectFailure(run);
  run.phone.network.set('up');
  await repeatIfOffered(run);
}

async function reopen({phone}) {
  await phone.page.waitForTimeout(500);
  const app = phone.page.url();
  await phone.page.goto('about:blank');
  phone.network.set('up');
  await phone.page.goto(app);
}

async function restartsBeforeItArrives(run) {
  const {phone, write} = run;
  await reopen(run);
  await write.open(phone);
  await expectToStay(run, run.before);
  await (write.hasDraft ? write.kept : write.enter)?.(phone);
  await sendOnce(run);
}

async function restartsAfterItArrives(run) {
  const {phone, write, result} = run;
  await expect.poll(result).toEqual(write.done);
  await reopen(run);
  await phone.page.getByRole('tablist').waitFor();
  if (write.hasDraft && !write.onlyOnce) {
    await write.open(phone);
  }
  await repeatIfOffered(run);
}

async function storageIsFull(run) {
  await fillStorage(run.phone);
  await sendOnce(run);
  await expectToStay(run, run.write.done);
}

const meeting = (mode, follow) => async run => {
  const {phone, write} = run;
  await Promise.all([
    phone.network.setAt(write.request, mode),
    write.send(phone),
  ]);
  await follow(run);
};

const FAULTS = {
  'the network is cut': meeting('cut', neverArrives),
  'the server hangs, and takes it late': meeting('hang', arrivesAfterItsRetry),
  'the reply is lost': meeting('loseReplies', replyIsLost),
  'a restart before it arrives': meeting('hang', restartsBeforeItArrives),
  'a restart after it arrives': meeting('loseReplies', restartsAfterItArrives),
  'storage is full': storageIsFull,
};

for (const [role, writes] of [
  ['buyer', BUYERS_WRITES],
  ['supplier', SUPPLIERS_WRITES],
]) {
  for (const [name, steps] of Object.entries(writes)) {
    const write = {send: phone => phone.tap(steps.button), ...steps};
    for (const [fault, sendThrough] of Object.entries(FAULTS)) {
      test(`${name}: ${fault}`, async ({server, open}) => {
        const world = await aWorld(server);
        await write.arrange?.(world);
        const user = role === 'buyer' ? world.buyer : world.supplier.owner;
        const phone = await open({user, role});
        await write.open(phone);
        await write.enter?.(phone);

        const result = () => write.result(world);
        const before = await result();
        expect(before).not.toEqual(write.done);
        await sendThrough({phone, write, result, before});
      });
    }
  }
}
