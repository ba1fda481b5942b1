import { useToast } from '../../components/ui/useToast';
import { MEGABYTE } from '../../domain/attachments';
import type { LocalFile } from '../../services/LocalFile';
import { useServices } from '../../services/ServicesContext';
import { FILE_TOO_LARGE_MESSAGE } from './importMessages';

const MAX_FILE_SIZE_BYTES = 10 * MEGABYTE;

/** Returns a function that opens the file browser. An oversized file is refused before its upload. */
export function usePickSpreadsheet(onPick: (file: LocalFile) => void): () => Promise<void> {
  const { filePicker, fileStorage } = useServices();
  const showToast = useToast();

  return async () => {
    try {
      const result = await filePicker.pickDocuments({ type: 'spreadsheet', allowMultiple: false });
      const [file] = result.status === 'picked' ? result.files : [];
      if (!file) {
        return;
      }
      if ((await fileStorage.getSizeBytes(file.uri)) > MAX_FILE_SIZE_BYTES) {
        showToast(FILE_TOO_LARGE_MESSAGE, { tone: 'danger' });
      } else {
        onPick(file);
      }
    } catch {
      showToast('Could not open that file. Save it to this phone and try again.', {
        tone: 'danger',
      });
    }
  };
}
