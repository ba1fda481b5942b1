import type { LocalFile } from '../../src/services/LocalFile';
import type { Sharing } from '../../src/services/Sharing';
import { createLocalFile } from './blobFiles';

function downloadFile({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Whatever leaves the app becomes a download, which Playwright reads from its `download` event. */
export const previewSharing: Sharing = {
  async shareFile(file) {
    downloadFile(file);
    return 'shared';
  },
  async shareText(text) {
    downloadFile(createLocalFile(new Blob([text]), 'shared.txt'));
    return 'shared';
  },
  async openFile(file) {
    downloadFile(file);
  },
};
