import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { FilePicker } from '../FilePicker';
import type { LocalFile } from '../LocalFile';
import { hasErrorCode } from './hasErrorCode';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

function convertAsset({ uri, fileName, type }: Asset): LocalFile {
  if (!uri) {
    throw new Error(`the photo library returned no uri for file ${fileName}`);
  }
  return { uri, name: fileName ?? 'Attachment', mimeType: type ?? UNKNOWN_MIME_TYPE };
}

/** Android returns a content:// URI that is readable only for a short time. */
async function copyDocument({ uri, name, type }: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = name ?? 'Attachment';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copy document ${fileName}: ${copy.copyError}`);
  }
  return { uri: copy.localUri, name: fileName, mimeType: type ?? UNKNOWN_MIME_TYPE };
}

export const deviceFilePicker: FilePicker = {
  async pickMedia({ kind, maxCount }) {
    const response = await launchImageLibrary({
      mediaType: kind,
      selectionLimit: maxCount,
      // Converts HEIC to JPEG, which the server can make thumbnails and PDFs from.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (response.errorCode) {
      throw new Error(`the photo library failed: ${response.errorMessage ?? response.errorCode}`);
    }
    return { status: 'picked', files: (response.assets ?? []).map(convertAsset) };
  },

  async pickDocuments({ type, allowMultiple }) {
    try {
      const documents = await pick({
        type: type === 'spreadsheet' ? [types.csv, types.xlsx].flat() : types.allFiles,
        allowMultiSelection: allowMultiple,
      });
      return { status: 'picked', files: await Promise.all(documents.map(copyDocument)) };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },
};
