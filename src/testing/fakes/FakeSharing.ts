import type { LocalFile } from '../../services/LocalFile';
import type { ShareResult, Sharing } from '../../services/Sharing';

export class FakeSharing implements Sharing {
  result: ShareResult = 'shared';
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedFiles: LocalFile[] = [];

  async shareFile(file: LocalFile): Promise<ShareResult> {
    this.sharedFiles.push(file);
    return this.result;
  }

  async shareText(text: string): Promise<ShareResult> {
    this.sharedTexts.push(text);
    return this.result;
  }

  async openFile(file: LocalFile): Promise<void> {
    this.openedFiles.push(file);
  }
}
