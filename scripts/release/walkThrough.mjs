// Jest and Vite resolve and compile modules in their own ways, so only running
// Metro's bundle shows that the code which ships starts at all.
import assert from 'node:assert/strict';
import {setTimeout as sleep} from 'node:timers/promises';
import {startBundle} from './startBundle.mjs';

const PAUSE_MS = 250;
const MOST_PAUSES = 120;

const USER = {
  id: 'owner',
  email: 'owner@example.com',
  displayName: 'Bodega',
  country: 'PE',
  city: {name: 'Lima', region: 'Lima', lat: -12.04, lng: -77.03},
  localCurrency: 'PEN',
  language: 'es',
  roles: ['buyer', 'supplier'],
  createdAt: 0,
};

const signedInAs = role => ({
  'persist:session': JSON.stringify({
    uid: JSON.stringify(USER.id),
    user: JSON.stringify(USER),
    role: JSON.stringify(role),
  }),
  'firebase:authUser': JSON.stringify({
    uid: USER.id,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: {refreshToken: 'unused'},
  }),
});

async function findViews({views, errors}, matches, what) {
  for (let pauses = 0; pauses < MOST_PAUSES; pauses++) {
    await sleep(PAUSE_MS);
    assert(errors.length === 0, errors[0]);
    const found = views().filter(({props}) => matches(props));
    if (found.length > 0) {
      return found;
    }
  }
  const shown = views().flatMap(({props}) => props.text ?? []);
  assert.fail(`In place of ${what}, the bundle shows: ${shown.join(' | ')}`);
}

const isTab = props => props.role === 'tab';

/** Opens the sign-in screen and each role's tabs. Throws the app's first error. */
export async function walkThrough(file) {
  const newPhone = startBundle(file);
  await findViews(newPhone, props => props.secureTextEntry, 'the sign-in form');
  newPhone.stop();

  for (const role of USER.roles) {
    const phone = startBundle(file, signedInAs(role));
    for (const tab of await findViews(phone, isTab, `the ${role}'s tabs`)) {
      const name = tab.props.accessibilityLabel;
      phone.tap(tab);
      await findViews(
        phone,
        props =>
          props.accessibilityLabel === name &&
          props.accessibilityState?.selected,
        `the tab ${name}`,
      );
    }
    phone.stop();
  }
}
