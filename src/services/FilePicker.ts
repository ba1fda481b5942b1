import type { LocalFile } from './LocalFile';

/** Picked files are temporary copies. */
export type PickResult =
  { status: 'picked'; files: LocalFile[] } | { status: 'cancelled' } | { status: 'denied' };

/** Both methods reject when the picker fails. */
export interface FilePicker {
  /** Opens the photo library. Photos are returned as JPEG or PNG. */
  pickMedia(options: { kind: 'photo' | 'video'; maxCount: number }): Promise<PickResult>;
  /** Opens the system's file browser. `spreadsheet` offers only CSV and xlsx files. */
  pickDocuments(options: {
    type: 'any' | 'spreadsheet';
    allowMultiple: boolean;
  }): Promise<PickResult>;
}
