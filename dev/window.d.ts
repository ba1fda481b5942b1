import type { navigationRef } from '../src/navigation/navigationRef';
import type { AppStore } from '../src/redux/store';
import type { PreviewPhone } from './services/createPreviewPhone';

declare global {
  /** Set by dev/main.tsx for the panel and the end-to-end tests. */
  interface Window {
    previewPhone: PreviewPhone;
    previewNavigation: typeof navigationRef;
    previewStore: AppStore;
  }
}
