import type { FilePicker, ShareSheet } from '@odomark/frontend/src/device/sharing';
import { chooseFiles } from './chooseFiles';
import { showNotice } from './notice';

export const browserShareSheet: ShareSheet = {
  async shareFile({ name, mimeType, content }) {
    const file = new Blob([typeof content === 'string' ? content : content.slice()], { type: mimeType });
    Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: name }).click();
  },
  shareText: async (text) => showNotice(`Shared: ${text}`),
};

export const browserFilePicker: FilePicker = {
  pick: async () => (await chooseFiles({}))[0] ?? null,
};
