import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Keyboard, Modal, Platform} from 'react-native';
import {OverlayProvider} from '../../src/components/overlays/overlayContext';
import {Sheet} from '../../src/components/Sheet';
import {createTranslator} from '../../src/i18n/i18n';

const translator = createTranslator('en');
const press = key =>
  fireEvent.press(screen.getByRole('button', {name: translator.t(key)}));

test("a sheet's question puts the keyboard away, and on iOS is no second modal", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={translator}>
      <OverlayProvider>
        <Sheet title="Note" unsaved onClose={onClose} />
      </OverlayProvider>
    </I18nextProvider>,
  );

  press('common.close');
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );

  press('common.discard.confirm');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});
