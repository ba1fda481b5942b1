import type { FilePicker, PickResult } from '../../services/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** What the user does in either picker. */
  result: PickResult = { status: 'cancelled' };

  async pickMedia(): Promise<PickResult> {
    return this.result;
  }

  async pickDocuments(): Promise<PickResult> {
    return this.result;
  }
}
