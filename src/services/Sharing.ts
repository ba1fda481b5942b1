import type { LocalFile } from './LocalFile';

export type ShareResult = 'shared' | 'cancelled';

export interface Sharing {
  shareFile(file: LocalFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Shows the file in the system's viewer. Rejects when no installed app can open it. */
  openFile(file: LocalFile): Promise<void>;
}
