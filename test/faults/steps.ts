// A write says how to `open` its screen, `enter` its input and `send` it, which
// `request` carries it, and what its `result` on the server is when `done`.
import {expect} from '../e2e/fixtures';

export const COMMIT = /:commit/;

export const via =
  (tab, ...buttons) =>
  async phone => {
    await phone.tab(tab);
    for (const button of buttons) {
      await phone.tap(button);
    }
  };

export const typing = (label, text, enterTheRest) => ({
  hasDraft: true,
  async enter(phone) {
    await phone.fill(label, text);
    await enterTheRest?.(phone);
  },
  kept: phone => expect(phone.field(label)).toHaveValue(text),
});

export const confirmed = (button, answer = button) => ({
  button,
  async send(phone) {
    await phone.tap(button);
    await phone.confirm(answer);
  },
});
