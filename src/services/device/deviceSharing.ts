import { viewDocument } from '@react-native-documents/viewer';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, Sharing } from '../Sharing';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const deviceSharing: Sharing = {
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),
  shareText: text => openShareSheet({ message: text }),
  async openFile({ uri, name, mimeType }) {
    await viewDocument({ uri, mimeType, headerTitle: name });
  },
};
