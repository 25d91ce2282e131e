import type { SystemServices } from '@odomark/frontend/src/device/system';
import { showNotice } from './notice';

export const browserSystem: SystemServices = {
  openSettings: async () => showNotice('A phone opens Settings here. Change permissions in the dev panel.'),
  async openPage(url) {
    window.open(url, '_blank', 'noopener');
  },
  clearCaches: async () => undefined,
};
