import type { SystemLinks } from '../../services/SystemLinks';

export class FakeSystemLinks implements SystemLinks {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
