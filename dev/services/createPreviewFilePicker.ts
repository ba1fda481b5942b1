import type { FilePicker, PickResult } from '../../src/services/FilePicker';
import { createLocalFile } from './blobFiles';
import type { PhoneSwitch } from './phoneSwitches';

/** Opens the browser's file chooser, which Playwright drives through its `filechooser` event. */
function chooseFiles(accept: string, multiple: boolean): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  input.hidden = true;
  document.body.append(input);
  return new Promise<PickResult>(resolve => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = Array.from(input.files ?? [], file => createLocalFile(file, file.name));
      resolve({ status: 'picked', files });
    };
    input.click();
  }).finally(() => input.remove());
}

export function createPreviewFilePicker(photoLibraryPermission: PhoneSwitch): FilePicker {
  return {
    pickMedia: async ({ kind, maxCount }) =>
      photoLibraryPermission.getValue()
        ? chooseFiles(kind === 'photo' ? 'image/jpeg,image/png' : 'video/*', maxCount > 1)
        : { status: 'denied' },
    pickDocuments: ({ type, allowMultiple }) =>
      chooseFiles(type === 'spreadsheet' ? '.csv,.xlsx' : '', allowMultiple),
  };
}
