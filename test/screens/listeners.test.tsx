import {screen, waitFor} from '@testing-library/react-native';
import {addList, itemFor} from '../support/lists';
import {addRequest} from '../support/market';
import {openTab, renderApp, tap} from '../support/renderApp';
import {liveServer} from '../support/servers';
import {aTown} from '../support/town';

const mockListeners = new Set();

jest.mock('firebase/firestore', () => {
  const real = jest.requireActual('firebase/firestore');
  function onSnapshot(...args) {
    const stop = real.onSnapshot(...args);
    mockListeners.add(stop);
    return () => {
      mockListeners.delete(stop);
      stop();
    };
  }
  return {...real, onSnapshot};
});

test('no listener outlives its screen or its user', async () => {
  const server = liveServer();
  const town = await aTown(server);
  const {supplier, product} = await town.shop({}, {});
  await addRequest(server, town.buyer, supplier);
  await addList(server, town.buyer, {name: 'Semana'}, [
    itemFor(product, supplier),
  ]);
  await renderApp({user: town.buyer});

  for (const [tab, card] of [
    ['Lists', /^Semana/],
    ['Explore', /Arroz extra/],
    ['Requests', /Test Wholesale/],
  ]) {
    await openTab(tab);
    await screen.findAllByRole('button', {name: card});
    const onTheTab = new Set(mockListeners);
    const added = () =>
      [...mockListeners].filter(each => !onTheTab.has(each)).length;
    await tap(card);
    await waitFor(() => expect(added()).toBeGreaterThan(0));
    await tap('Back');
    await waitFor(() => expect(added()).toBe(0));
  }

  await openTab('Profile');
  await tap('Sign out');
  await screen.findByText('Sign out?');
  await tap('Sign out');
  await waitFor(() => expect(mockListeners.size).toBe(0));
});
