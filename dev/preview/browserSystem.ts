import type {SystemActions} from '../../src/ports/system';

export const browserSystem: SystemActions = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  async openSettings() {
    throw new Error("A page can't open the browser's settings");
  },
};
