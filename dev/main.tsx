/** The preview's counterpart of index.js: renders the app with the browser's stand-ins. */
import type { Session } from '../src/api/generated';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { getRuntime } from '../src/sync/runtime';
import { storeSession } from '../src/sync/session/sessionStorage';
import { PhoneSafeArea } from './PhoneSafeArea';
import { renderPage } from './renderPage';
import { createPreviewPhone } from './services/createPreviewPhone';

/** sessionStorage belongs to one tab and survives a reload, so each tab is a separate phone. */
function getPhoneName(): string {
  const phoneName = sessionStorage.getItem('phoneName') ?? crypto.randomUUID();
  sessionStorage.setItem('phoneName', phoneName);
  return phoneName;
}

const phone = createPreviewPhone(getPhoneName(), location.origin);
window.previewPhone = phone;
window.previewNavigation = navigationRef;

// End-to-end tests sign in through the API and pass the resulting session as `#session=<JSON>`.
const sessionJson = new URLSearchParams(location.hash.slice(1)).get('session');
if (sessionJson) {
  await storeSession(phone.services, location.origin, JSON.parse(sessionJson) as Session);
  history.replaceState(null, '', location.pathname);
}
// The runtime reads the stored session when it is created, so this follows `storeSession`.
window.previewStore = getRuntime(phone.services).store;

renderPage(
  <PhoneSafeArea>
    <App services={phone.services} />
  </PhoneSafeArea>,
);
